// A value that components can watch, for state that changes too often or too briefly to belong in the store.
import { useSyncExternalStore } from 'react';

export interface Signal<Value> {
    get: () => Value;
    set: (value: Value) => void;
    subscribe: (listener: () => void) => () => void;
}

export function createSignal<Value>(initial: Value): Signal<Value> {
    let current = initial;
    const listeners = new Set<() => void>();
    return {
        get: () => current,
        set(value) {
            if (value !== current) {
                current = value;
                listeners.forEach((listener) => listener());
            }
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}

export function useSignal<Value>(signal: Signal<Value>): Value {
    return useSyncExternalStore(signal.subscribe, signal.get);
}

/** Renders again only when the picked part changes. */
export function useSignalPart<Value, Part>(signal: Signal<Value>, pick: (value: Value) => Part): Part {
    return useSyncExternalStore(signal.subscribe, () => pick(signal.get()));
}
