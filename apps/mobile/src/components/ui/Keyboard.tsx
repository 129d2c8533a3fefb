// Keeps content clear of the phone's keyboard.
import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export function AboveKeyboard({ children }: { children: ReactNode }) {
    return <KeyboardStickyView>{children}</KeyboardStickyView>;
}
