// Only iOS offers Apple sign-in.
import type { AppleButtonProps } from './AppleButton.ios';

export function AppleButton(_props: AppleButtonProps) {
    return null;
}
