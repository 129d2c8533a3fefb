// What screens read of the records. Deleted records never come through.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { progressOn, streakOn } from '@song/core/progress/streak';
import { live } from '@song/core/records/library';
import { DAILY_GOAL } from '@song/core/records/schema';
import { cardsInPlay, countDue } from '@song/core/scheduling/due';
import { isPhraseId } from '@song/core/vocabulary/items';
import { familiarShare, isFamiliar, languageOfId } from '@song/core/vocabulary/standings';

import type { RootState } from './create-store';

export const derive = createSelector.withTypes<RootState>();
/** Remembers the last result only, so that nothing holds on to earlier states of a large table. */
export const lastOnly = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectLibraryStatus = (state: RootState) => state.library.status;
export const selectLoadFailure = (state: RootState) => state.library.loadFailure;
export const selectWordsReady = (state: RootState) => state.library.wordsReady;
export const selectSaveError = (state: RootState) => state.library.saveError;
export const selectToday = (state: RootState) => state.library.today;

export const selectProfile = (state: RootState) => live(state.library.records.profile);
export const selectTargetLang = (state: RootState) => selectProfile(state)?.targetLang ?? null;
const selectDailyGoal = (state: RootState) => selectProfile(state)?.dailyGoal ?? DAILY_GOAL.initial;

export const selectPreferences = derive(
    [(state) => state.library.records.preferences, (state) => state.library.pendingPreferences],
    (stored, pending) => ({ ...stored, ...pending }),
    lastOnly,
);

export const selectSong = (state: RootState, id: string) => live(state.library.records.songs.get(id));

/** Of every language, newest first. */
export const selectSongs = derive(
    [(state) => state.library.records.songs],
    (songs) => [...songs.values()].filter(live).sort((a, b) => b.createdAt - a.createdAt),
    lastOnly,
);

export const selectStandings = (state: RootState) => state.library.records.standings;

/** A word's id is its lemma's. This is right from the first frame, unlike `selectItem`. */
export const selectStatus = (state: RootState, id: string) => selectStandings(state).get(id)?.status ?? null;

/** Complete once `selectWordsReady` is true. */
export const selectItem = (state: RootState, id: string) => live(state.library.records.items.get(id));
export const selectCard = (state: RootState, id: string) => live(state.library.records.cards.get(id));

/** "% known" of a song, from 0 to 1. */
export const selectKnownShare = (state: RootState, lemmaIds: readonly string[]) =>
    familiarShare(selectStandings(state), lemmaIds);

/** The target language's lemmas at 3, 4 or Known, for the lyric writer. */
export const selectFamiliarLemmaIds = derive(
    [selectStandings, selectTargetLang],
    (standings, lang) =>
        [...standings.values()]
            .filter(({ id, status }) => isFamiliar(status) && languageOfId(id) === lang && !isPhraseId(id))
            .map(({ id }) => id),
    lastOnly,
);

export const selectDays = (state: RootState) => state.library.records.days;
export const selectStreak = derive([selectDays, selectToday], streakOn, lastOnly);
export const selectTodayProgress = derive([selectDays, selectToday, selectDailyGoal], progressOn, lastOnly);

export const selectCardsInPlay = derive(
    [selectStandings, selectTargetLang],
    (standings, lang) => (lang ? cardsInPlay(standings.values(), lang) : []),
    lastOnly,
);

export const selectDueCounts = derive(
    [selectCardsInPlay, (state) => selectPreferences(state).reviewLevels, selectToday],
    countDue,
    lastOnly,
);

/** Due in the target language, at the levels chosen for Review. */
export const selectDueCount = (state: RootState) => selectDueCounts(state).due;

/** How many more words must be rated before there are cards enough to meet today's goal. */
export function selectWordsShortOfGoal(state: RootState): number {
    const { goal, met, reviewed } = selectTodayProgress(state);
    return met ? 0 : Math.max(0, goal - Math.max(reviewed, selectDueCounts(state).total));
}
