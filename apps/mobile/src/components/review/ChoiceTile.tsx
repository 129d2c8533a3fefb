// A checkbox or radio button drawn as a tile.
import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { classNames } from '@/utils/class-names';

interface ChoiceTileProps {
    role: 'checkbox' | 'radio';
    label: string;
    chosen: boolean;
    onPress: () => void;
    className: string;
    children: ReactNode;
}

export function ChoiceTile({ role, label, chosen, onPress, className, children }: ChoiceTileProps) {
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={chosen}
            onPress={onPress}
            className={classNames(
                'gap-1 rounded-card border',
                chosen ? 'border-link bg-card' : 'border-border',
                className,
            )}
        >
            {children}
        </Touchable>
    );
}
