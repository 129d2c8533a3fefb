// Runs one of a screen's slow actions at a time, and keeps its failure as a message to show.
import { useRef, useState } from 'react';

import { errorMessage } from '@/utils/format';

export interface Task {
    /** The name of the action that is running. */
    running: string | null;
    error: string | null;
    run: (name: string, action: () => Promise<unknown>) => void;
    clearError: () => void;
}

export function useTask(): Task {
    const [running, setRunning] = useState<string | null>(null);
    const [error, setError] = useState<string | null>(null);
    // A second tap can land before the first has been drawn.
    const taken = useRef(false);

    function run(name: string, action: () => Promise<unknown>) {
        if (taken.current) {
            return;
        }
        taken.current = true;
        setRunning(name);
        setError(null);
        action()
            .catch((failure: unknown) => setError(errorMessage(failure)))
            .finally(() => {
                taken.current = false;
                setRunning(null);
            });
    }

    return { running, error, run, clearError: () => setError(null) };
}
