// The starter catalogue, and which songs are on this device. None of it is synced.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@song/core/language';
import type { Song } from '@song/core/song/schema';

import { sampleSongs } from '@/services/songs/samples';

import type { RootState } from './create-store';
import { selectProfile } from './selectors';

interface SongsState {
    catalogues: Partial<Record<Language, Song[]>>;
    /** The languages whose last refresh failed. */
    stale: Partial<Record<Language, boolean>>;
    /** Null until the device's files have been listed. */
    storedIds: string[] | null;
}

const initialState: SongsState = { catalogues: {}, stale: {}, storedIds: null };

const slice = createSlice({
    name: 'songs',
    initialState,
    reducers: {
        catalogueLoaded(state, { payload }: PayloadAction<{ lang: Language; songs: Song[] }>) {
            state.catalogues[payload.lang] = payload.songs;
        },
        catalogueStale(state, { payload }: PayloadAction<{ lang: Language; stale: boolean }>) {
            state.stale[payload.lang] = payload.stale;
        },
        storedSongsListed(state, { payload }: PayloadAction<string[]>) {
            state.storedIds = payload;
        },
    },
});

export const songsReducer = slice.reducer;
export const { catalogueLoaded, catalogueStale, storedSongsListed } = slice.actions;

export const selectStoredSongIds = (state: RootState) => state.songs.storedIds;

/** The starter songs of the target language and accent, the sample first. */
export const selectCatalogue = createSelector(
    [selectProfile, (state: RootState) => state.songs.catalogues, (state: RootState) => state.songs.stale],
    (profile, catalogues, stale) => {
        if (!profile) {
            return { songs: [], complete: false, stale: false };
        }
        const { targetLang, accent } = profile;
        const samples = sampleSongs(targetLang);
        const others = (catalogues[targetLang] ?? []).filter((song) => !samples.some(({ id }) => id === song.id));
        return {
            songs: [...samples, ...others].filter((song) => song.accent === null || song.accent === accent),
            complete: targetLang in catalogues,
            stale: stale[targetLang] ?? false,
        };
    },
);
