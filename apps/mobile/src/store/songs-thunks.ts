// Refreshing the catalogue, and bringing songs onto the device or off it.
import { glossAgain } from '@song/core/import/edit-lines';
import type { Language } from '@song/core/language';
import type { SongPackage } from '@song/core/song/schema';

import { loadLexicon } from '@/services/lexicon';
import { fetchCatalogue, keptCatalogue } from '@/services/songs/catalogue';
import { downloadSong, type Download } from '@/services/songs/download';
import {
    DamagedSongError,
    readPackage,
    removeSongFiles,
    storedSongIds,
    writePackage,
} from '@/services/songs/song-files';

import { selectAccount } from './account-slice';
import type { AppThunk } from './create-store';
import { deleteSong } from './library-thunks';
import { setResumePosition } from './preference-thunks';
import { selectProfile, selectSong } from './selectors';
import { catalogueLoaded, catalogueStale, storedSongsListed } from './songs-slice';

export function refreshCatalogue(lang: Language): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        dispatch(catalogueStale({ lang, stale: false }));
        const kept = lang in getState().songs.catalogues ? null : await keptCatalogue(lang);
        if (kept) {
            dispatch(catalogueLoaded({ lang, songs: kept }));
        }
        try {
            dispatch(catalogueLoaded({ lang, songs: await fetchCatalogue(lang) }));
        } catch {
            dispatch(catalogueStale({ lang, stale: true }));
        }
    };
}

/** Call after any song's files are stored or removed. */
export function listStoredSongs(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        dispatch(storedSongsListed(await storedSongIds()));
    };
}

/** Without the new dictionary, the former meanings serve. */
async function inNativeLanguage(pack: SongPackage, native: Language): Promise<SongPackage> {
    try {
        const glossed = glossAgain(pack, await loadLexicon(pack.song.lang, native));
        await writePackage(glossed);
        return glossed;
    } catch {
        return pack;
    }
}

/** An imported song's record came from another device or a backup, without its audio. */
export class AudioElsewhereError extends Error {}

interface Opening extends Pick<Download, 'signal' | 'onProgress'> {
    /** Fetch the song again although it is stored, as when its audio won't load. */
    afresh?: boolean;
}

/** The song's package, downloaded first if it is missing, damaged or in another native language. */
export function openSong(songId: string, { afresh, signal, onProgress }: Opening = {}): AppThunk<Promise<SongPackage>> {
    return async (dispatch, getState) => {
        const native = selectProfile(getState())?.nativeLang ?? 'en';
        const source = selectSong(getState(), songId)?.source ?? 'starter';
        const stored = await readPackage(songId).catch((error) => {
            if (source === 'import' || !(error instanceof DamagedSongError)) {
                throw error;
            }
            return null;
        });
        if (stored && source === 'import') {
            return stored.native === native ? stored : inNativeLanguage(stored, native);
        }
        const signedOut = source !== 'starter' && !selectAccount(getState());
        if (stored && !afresh && (stored.native === native || signedOut)) {
            return stored;
        }
        if (source === 'import') {
            throw new AudioElsewhereError('This song’s audio is not on this device. Import the file here to play it.');
        }
        try {
            onProgress?.(0);
            return await downloadSong({
                songId,
                native,
                signedIn: source !== 'starter',
                stored: afresh ? null : stored,
                signal,
                onProgress,
            });
        } catch (error) {
            // Translations in the former native language are better than no song.
            if (stored && !afresh) {
                return stored;
            }
            throw error;
        } finally {
            void dispatch(listStoredSongs());
        }
    };
}

export function removeDownload(songId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await removeSongFiles(songId);
        await dispatch(listStoredSongs());
    };
}

export function deleteOwnSong(songId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        if (await dispatch(deleteSong(songId))) {
            await Promise.all([dispatch(removeDownload(songId)), dispatch(setResumePosition(songId, 0))]);
        }
    };
}
