// Asks before something that cannot be undone. (`Alert` does nothing in a browser.)
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ConfirmSheetProps {
    open: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    busy?: boolean;
    error?: string | null;
    onConfirm: () => void;
    onClose: () => void;
}

export function ConfirmSheet({
    open,
    title,
    message,
    confirmLabel,
    busy,
    error,
    onConfirm,
    onClose,
}: ConfirmSheetProps) {
    return (
        <Sheet open={open} title={title} onClose={onClose}>
            <Text>{message}</Text>
            {error ? <Notice kind="error" message={error} /> : null}
            <View className="flex-row gap-2.5">
                <Button grow kind="secondary" label="Cancel" onPress={onClose} />
                <Button grow kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
            </View>
        </Sheet>
    );
}
