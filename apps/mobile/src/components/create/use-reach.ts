// Asks the server which topics and mixes it can write for this learner, as the description changes.
import { DESCRIPTION_LENGTH, type Reach, type ReachRequest } from '@song/core/api/jobs';
import { useEffect, useState } from 'react';

import { useDebounced } from '@/hooks/use-debounced';
import { fetchReach } from '@/services/api/jobs';
import { errorMessage } from '@/utils/format';

const TYPING_MS = 400;

export interface ReachState {
    /** The latest answer, which may be to an earlier question. */
    reach: Reach | null;
    /** `reach` answers what the form says now. */
    current: boolean;
    failure: string | null;
    retry: () => void;
}

export function useReach({ lang, accent, native, knownLemmas, description, topic }: ReachRequest): ReachState {
    const typed = description.slice(0, DESCRIPTION_LENGTH.max);
    const settled = useDebounced(typed, TYPING_MS);
    const [answer, setAnswer] = useState<(Pick<ReachRequest, 'description' | 'topic'> & { reach: Reach }) | null>(null);
    const [failure, setFailure] = useState<string | null>(null);
    const [tries, setTries] = useState(0);

    useEffect(() => {
        const request = new AbortController();
        fetchReach({ lang, accent, native, knownLemmas, description: settled, topic }, request.signal).then(
            (reach) => {
                if (!request.signal.aborted) {
                    setAnswer({ description: settled, topic, reach });
                    setFailure(null);
                }
            },
            (error: unknown) => request.signal.aborted || setFailure(errorMessage(error)),
        );
        return () => request.abort();
    }, [lang, accent, native, knownLemmas, settled, topic, tries]);

    return {
        reach: answer?.reach ?? null,
        current: answer?.description === typed && answer.topic === topic,
        failure,
        retry() {
            setFailure(null);
            setTries(tries + 1);
        },
    };
}
