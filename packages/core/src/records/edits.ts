// Edits to the profile and to song records.
import type { Song } from '../song/schema';
import { type Change, stampAfter } from './change';
import { type Library, live } from './library';
import { DAILY_GOAL, type Profile, profileSchema, type SongRecord } from './schema';

type Stamps = 'updatedAt' | 'deletedAt';
export type ProfilePatch = Partial<Omit<Profile, 'id' | Stamps>>;
/** A song, with any of a record's own fields. Those left out keep their stored values. */
export type SongInput = Song & Partial<Omit<SongRecord, keyof Song | Stamps>>;
export type SongPatch = Partial<Omit<SongRecord, 'id' | Stamps>>;

/** The first patch must name both languages. */
export function editProfile(library: Library, patch: ProfilePatch, now: number): Change {
    const profile = profileSchema.parse({
        id: 'profile',
        accent: null,
        dailyGoal: DAILY_GOAL.initial,
        reminderTime: null,
        ...live(library.profile),
        ...patch,
        updatedAt: stampAfter(library.profile, now),
        deletedAt: null,
    });
    return { profile: [profile] };
}

export function putSong(library: Library, song: SongInput, now: number): Change {
    const stored = library.songs.get(song.id);
    const record: SongRecord = {
        state: 'ready',
        jobId: null,
        error: null,
        reachedRatio: null,
        audioExtension: null,
        packageUpdatedAt: null,
        createdAt: now,
        ...live(stored),
        ...song,
        updatedAt: stampAfter(stored, now),
        deletedAt: null,
    };
    return { songs: [record] };
}

/** Does nothing to a deleted song, so a late answer from the server can't bring one back. */
export function editSong(library: Library, id: string, patch: SongPatch, now: number): Change {
    const song = live(library.songs.get(id));
    return song ? putSong(library, { ...song, ...patch }, now) : {};
}

export function removeSong(library: Library, id: string, now: number): Change {
    const song = live(library.songs.get(id));
    return song ? { songs: [{ ...song, updatedAt: stampAfter(song, now), deletedAt: now }] } : {};
}
