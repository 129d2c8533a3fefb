// Builds the costliest tabs out of sight while the learner rests on Home, so that opening one only shows it.
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectStandings, selectWordsReady } from '@/store/selectors';

const TABS = ['/vocabulary', '/stats'] as const;
const AT_REST_MS = 700;

export function useTabPreload(): void {
    const hasWords = useAppSelector((state) => selectWordsReady(state) && selectStandings(state).size > 0);
    const onHome = usePathname() === '/';
    const [built, setBuilt] = useState(0);

    useEffect(() => {
        if (!hasWords || !onHome || built === TABS.length) {
            return;
        }
        const timer = setTimeout(() => {
            router.prefetch(TABS[built]);
            setBuilt(built + 1);
        }, AT_REST_MS);
        return () => clearTimeout(timer);
    }, [hasWords, onHome, built]);
}
