// Anything that can be tapped: it has a role, dims while pressed, and fades when disabled.
import { Pressable, type PressableProps } from 'react-native';

import { classNames } from '@/utils/class-names';

export function Touchable({ className, ...props }: PressableProps) {
    return (
        <Pressable
            role="button"
            className={classNames(props.disabled ? 'opacity-40' : 'active:opacity-60', className)}
            {...props}
        />
    );
}
