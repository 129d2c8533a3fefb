import { Icon } from '@/components/ui/Icon';
import type { IconProps } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/Touchable';
import { classNames } from '@/utils/class-names';

interface IconButtonProps extends IconProps {
    label: string;
    onPress: () => void;
    disabled?: boolean;
    className?: string;
}

export function IconButton({ label, onPress, disabled, className, ...icon }: IconButtonProps) {
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            disabled={disabled}
            className={classNames('min-h-11 min-w-11 items-center justify-center rounded-full', className)}
        >
            <Icon {...icon} />
        </Touchable>
    );
}
