// Keyboard shortcuts for the screen in front, by `KeyboardEvent.key` in lower case.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { KeyActions, KeyOptions } from './use-keys';

let tabbedTo: EventTarget | null = null;
document.addEventListener('keyup', (event) => {
    if (event.key === 'Tab') {
        tabbedTo = event.target;
    }
});

/** A field keeps its keys, and a control reached by Tab keeps Space and Enter. */
function belongsToControl({ target, key }: KeyboardEvent): boolean {
    if (!(target instanceof HTMLElement) || key === 'Escape') {
        return false;
    }
    if (target.matches('input[type=range]')) {
        return key.startsWith('Arrow');
    }
    return target.matches('input, textarea') || (target === tabbedTo && (key === ' ' || key === 'Enter'));
}

export function useKeys(actions: KeyActions, { enabled = true, inSheet = false }: KeyOptions = {}): void {
    const focused = useIsFocused();
    const onKey = useLatestCallback((event: KeyboardEvent) => {
        const action = actions[event.key.toLowerCase()];
        const modified = event.metaKey || event.ctrlKey || event.altKey;
        if (!action || !enabled || !focused || modified || belongsToControl(event)) {
            return;
        }
        if (inSheet || !document.querySelector('[aria-modal=true]')) {
            event.preventDefault();
            event.stopImmediatePropagation();
            action();
        }
    });

    useEffect(() => {
        document.addEventListener('keydown', onKey, true);
        return () => document.removeEventListener('keydown', onKey, true);
    }, [onKey]);
}
