// Fetches the language pair's dictionary soon after it is chosen, so that import and Create's level work offline.
import { useEffect } from 'react';

import { isPackStored, loadLexicon } from '@/services/lexicon';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';

const AFTER_CHOICE_MS = 4000;

export function useDictionaryDownload(): void {
    const lang = useAppSelector((state) => selectProfile(state)?.targetLang);
    const native = useAppSelector((state) => selectProfile(state)?.nativeLang);
    useEffect(() => {
        if (!lang || !native) {
            return;
        }
        // Settings shows its progress or its failure, and whatever needs it tries again.
        const download = () =>
            isPackStored(lang, native)
                .then(async (stored) => stored || loadLexicon(lang, native))
                .catch(() => undefined);
        const timer = setTimeout(download, AFTER_CHOICE_MS);
        return () => clearTimeout(timer);
    }, [lang, native]);
}
