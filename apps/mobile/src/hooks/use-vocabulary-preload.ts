// Builds the Vocabulary tab out of sight while the learner rests on Home, so that opening it only shows it.
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectStandings, selectWordsReady } from '@/store/selectors';

const AT_REST_MS = 700;

export function useVocabularyPreload(): void {
    const hasWords = useAppSelector((state) => selectWordsReady(state) && selectStandings(state).size > 0);
    const onHome = usePathname() === '/';
    const done = useRef(false);

    useEffect(() => {
        if (!hasWords || !onHome || done.current) {
            return;
        }
        const timer = setTimeout(() => {
            done.current = true;
            router.prefetch('/vocabulary');
        }, AT_REST_MS);
        return () => clearTimeout(timer);
    }, [hasWords, onHome]);
}
