import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { progressProps } from '@/components/ui/ProgressBar';
import { useColors } from '@/context/theme-context';

interface ProgressRingProps {
    label: string;
    share: number;
    size?: number;
    children?: ReactNode;
}

export function ProgressRing({ label, share, size = 72, children }: ProgressRingProps) {
    const colors = useColors();
    const done = Math.min(1, share);
    const stroke = size / 12;
    const circle = { cx: size / 2, cy: size / 2, r: (size - stroke) / 2, strokeWidth: stroke, fill: 'none' };
    const length = 2 * Math.PI * circle.r;
    return (
        <View
            {...progressProps(label, done)}
            className="items-center justify-center"
            style={{ width: size, height: size }}
        >
            <Svg width={size} height={size} style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
                <Circle {...circle} stroke={colors.border} />
                <Circle
                    {...circle}
                    stroke={colors.link}
                    strokeLinecap={done > 0 ? 'round' : 'butt'}
                    strokeDasharray={`${length * done} ${length}`}
                />
            </Svg>
            {children}
        </View>
    );
}
