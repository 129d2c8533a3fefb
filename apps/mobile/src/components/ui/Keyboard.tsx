// Keeps content clear of the phone's keyboard.
import type { ReactNode } from 'react';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export function useKeyboardHeight(): number {
    return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}

export function AboveKeyboard({ children }: { children: ReactNode }) {
    return <KeyboardStickyView>{children}</KeyboardStickyView>;
}
