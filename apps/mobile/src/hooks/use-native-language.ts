// After a change of native language, saved words show in the new one. Until then nothing is loaded for it.
import type { VocabItem } from '@song/core/records/schema';
import type { SongPackage } from '@song/core/song/schema';
import { withNativeMeaning, withTranslationFrom } from '@song/core/vocabulary/native-language';
import { useEffect, useState } from 'react';

import { useLexicon } from '@/hooks/use-lexicon';
import { readPackage } from '@/services/songs/song-files';
import { useAppSelector } from '@/store/hooks';
import { selectItem, selectProfile } from '@/store/selectors';

const useNative = () => useAppSelector((state) => selectProfile(state)?.nativeLang);

export function useNativeMeanings(items: readonly VocabItem[]): readonly VocabItem[] {
    const native = useNative();
    const isStale = items.some(({ meaningLang }) => meaningLang !== native);
    const { lexicon } = useLexicon(isStale);
    return isStale && lexicon ? items.map((item) => withNativeMeaning(item, lexicon)) : items;
}

/** The saved item, with its line's translation too if the song is on the device in the new language. */
export function useShownItem(id: string): VocabItem | null {
    const native = useNative();
    const stored = useAppSelector((state) => selectItem(state, id));
    const [item = null] = useNativeMeanings(stored ? [stored] : []);
    const [pack, setPack] = useState<SongPackage | null>(null);
    const songId = stored && stored.meaningLang !== native ? stored.firstSongId : null;

    useEffect(() => {
        if (songId) {
            readPackage(songId).then(setPack, () => setPack(null));
        }
    }, [songId]);

    return item && pack?.song.id === songId && pack.native === native ? withTranslationFrom(item, pack) : item;
}
