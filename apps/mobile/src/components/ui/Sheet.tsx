// A titled, modal sheet. Its content exists only while it is open.
import { Actionsheet } from '@gluestack-ui/themed/build/components/Actionsheet';
import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';

interface SheetProps {
    open: boolean;
    title: string;
    onClose: () => void;
    /** Sits between the title and the content, and does not scroll. */
    pinned?: ReactNode;
    /** Sits under the content, and does not scroll. */
    footer?: ReactNode;
    /** The content draws its own heading and close button. */
    bare?: boolean;
    children: ReactNode;
}

export function Sheet(props: SheetProps) {
    return props.open ? <OpenSheet {...props} /> : null;
}

/** In a browser the modal is a dialog, and gluestack passes it no label. */
function nameDialog(node: unknown, title: string): void {
    if (Platform.OS === 'web' && node instanceof HTMLElement) {
        node.closest('[aria-modal]')?.setAttribute('aria-label', title);
    }
}

function OpenSheet({ title, onClose, pinned, footer, bare, children }: SheetProps) {
    return (
        <Actionsheet isOpen useRNModal onClose={onClose}>
            <View ref={(node) => nameDialog(node, title)} />
            <SheetFrame open onClose={onClose}>
                {bare ? (
                    children
                ) : (
                    <>
                        <View className="flex-row items-center pl-4 pr-2">
                            <Text role="heading" aria-level={2} variant="headword" className="flex-1">
                                {title}
                            </Text>
                            <IconButton name="close" color="muted" label="Close" onPress={onClose} />
                        </View>
                        {pinned && <View className="px-4 pb-2">{pinned}</View>}
                        <ScrollView keyboardShouldPersistTaps="handled">
                            <View className="gap-4 px-4 pb-4 pt-1">{children}</View>
                        </ScrollView>
                        {footer && <View className="gap-2.5 border-t border-border px-4 py-3">{footer}</View>}
                    </>
                )}
            </SheetFrame>
        </Actionsheet>
    );
}
