// A browser moves the page clear of its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';

export const useKeyboardHeight = () => 0;
