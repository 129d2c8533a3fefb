// Keyboard shortcuts, by `KeyboardEvent.key` in lower case. Phones have none.
export type KeyActions = Record<string, (() => void) | undefined>;

export interface KeyOptions {
    enabled?: boolean;
    /** The keys belong to a sheet. A screen's own keys rest while a sheet is open. */
    inSheet?: boolean;
}

export function useKeys(_actions: KeyActions, _options?: KeyOptions): void {}
