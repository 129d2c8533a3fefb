import type { Song } from '@song/core/song/schema';

import { useAppSelector } from '@/store/hooks';
import { selectKnownShare } from '@/store/selectors';

/** Rounds down, so that 100% means every word. */
export function useKnownPercent(song: Song): number {
    return useAppSelector((state) => Math.floor(selectKnownShare(state, song.lemmaIds) * 100 + 1e-9));
}
