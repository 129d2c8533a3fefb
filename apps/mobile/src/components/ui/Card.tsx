import { View, type ViewProps } from 'react-native';

import { classNames } from '@/utils/class-names';

export function Card({ className, ...props }: ViewProps) {
    return <View className={classNames('rounded-card bg-card p-3.5', className)} {...props} />;
}
