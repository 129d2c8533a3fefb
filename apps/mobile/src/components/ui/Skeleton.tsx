import { View } from 'react-native';

/** A block in the shape of content that is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }) {
    return <View aria-hidden className={`rounded-badge bg-border opacity-60 ${className}`} />;
}
