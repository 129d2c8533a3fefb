import { View } from 'react-native';

export function progressProps(label: string, share: number) {
    return {
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(share * 100),
    } as const;
}

export function ProgressBar({ label, share }: { label: string; share: number }) {
    const done = Math.min(1, share);
    return (
        <View {...progressProps(label, done)} className="h-1.5 overflow-hidden rounded-full bg-border">
            <View className="h-full rounded-full bg-accent" style={{ width: `${done * 100}%` }} />
        </View>
    );
}
