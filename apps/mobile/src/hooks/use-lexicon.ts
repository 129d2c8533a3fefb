// The lexicon of the learner's language pair, with the state of its download.
import type { Lexicon } from '@song/core/lexicon/types';
import { useCallback, useEffect, useState } from 'react';

import { isOffline } from '@/services/api/errors';
import { loadedLexicon, loadLexicon } from '@/services/lexicon';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';

export interface LexiconState {
    /** Null until it is ready. */
    lexicon: Lexicon | null;
    /** The share downloaded; null when nothing is downloading. */
    progress: number | null;
    /** Fit to show the learner. */
    error: string | null;
    retry: () => void;
}

type Outcome = Partial<Omit<LexiconState, 'retry'>> & { request: string };

function explain(error: unknown): string {
    if (isOffline(error)) {
        return 'Connect to download the dictionary.';
    }
    return error instanceof Error ? error.message : 'The dictionary could not be opened.';
}

/** Nothing is loaded until it is `needed`. */
export function useLexicon(needed = true): LexiconState {
    const lang = useAppSelector((state) => selectProfile(state)?.targetLang);
    const native = useAppSelector((state) => selectProfile(state)?.nativeLang);
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState<Outcome | null>(null);
    const request = `${lang} ${native} ${attempt}`;

    useEffect(() => {
        if (!needed || !lang || !native) {
            return;
        }
        let wanted = true;
        let percent = -1;
        const report = (next: Omit<Outcome, 'request'>) => wanted && setOutcome({ ...next, request });
        loadLexicon(lang, native, (progress) => {
            if (Math.floor(progress * 100) > percent) {
                percent = Math.floor(progress * 100);
                report({ progress });
            }
        }).then(
            (lexicon) => report({ lexicon }),
            (error: unknown) => report({ error: explain(error) }),
        );
        return () => {
            wanted = false;
        };
    }, [needed, lang, native, request]);

    const retry = useCallback(() => setAttempt((count) => count + 1), []);
    const { lexicon = null, progress = null, error = null } = outcome?.request === request ? outcome : {};
    const loaded = lexicon ?? (lang && native ? loadedLexicon(lang, native) : null);
    return loaded ? { lexicon: loaded, progress: null, error: null, retry } : { lexicon: null, progress, error, retry };
}
