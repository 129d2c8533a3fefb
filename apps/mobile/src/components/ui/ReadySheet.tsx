// A sheet that stays mounted while closed, so that opening it costs no more than changing its text.
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { SheetFrame } from '@/components/ui/SheetFrame';
import { afterPaint } from '@/utils/after-paint';
import { classNames } from '@/utils/class-names';

interface ReadySheetProps {
    open: boolean;
    label: string;
    onClose: () => void;
    children: ReactNode;
}

export function ReadySheet({ open, label, onClose, children }: ReadySheetProps) {
    const dialog = useRef<View>(null);

    useEffect(() => {
        if (!open || Platform.OS !== 'web') {
            return;
        }
        const opener = document.activeElement;
        const cancel = afterPaint(() => dialog.current?.focus());
        return () => {
            cancel();
            (opener as HTMLElement | null)?.focus({ preventScroll: true });
        };
    }, [open]);

    useEffect(() => {
        if (!open || Platform.OS !== 'android') {
            return;
        }
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => listener.remove();
    }, [open, onClose]);

    return (
        <View
            ref={dialog}
            role="dialog"
            aria-label={label}
            aria-modal={open}
            aria-hidden={!open}
            tabIndex={-1}
            pointerEvents={open ? 'auto' : 'none'}
            onAccessibilityEscape={onClose}
            className={classNames(
                'absolute inset-0 web:outline-none web:contain-strict',
                !open && 'opacity-0 web:invisible',
            )}
        >
            <SheetFrame open={open} onClose={onClose}>
                {children}
            </SheetFrame>
        </View>
    );
}
