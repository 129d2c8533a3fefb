// The Vocabulary list, as the learner has chosen to sort and filter it.
import { filterItems, sortItems } from '@song/core/vocabulary/list';

import { derive, lastOnly, selectPreferences, selectSongs, selectTargetLang } from './selectors';
import { selectCatalogue } from './songs-slice';

export const NO_FILTERS = { vocabularyStatuses: [], vocabularyLevels: [], vocabularySongId: null };

export const selectSortedItems = derive(
    [(state) => state.library.records.items, selectTargetLang, (state) => selectPreferences(state).vocabularySort],
    (items, lang, sort) => (lang ? sortItems(items.values(), lang, sort) : []),
    lastOnly,
);

/** The learner's own songs and the starter songs, in the target language. */
export const selectSongsOfLanguage = derive(
    [selectSongs, selectCatalogue, selectTargetLang],
    (own, catalogue, lang) => [
        ...own.filter((song) => song.lang === lang && song.state === 'ready'),
        ...catalogue.songs,
    ],
    lastOnly,
);

/** A chosen song that is gone, or of another language, filters nothing. */
export const selectFilter = derive(
    [
        (state) => selectPreferences(state).vocabularyStatuses,
        (state) => selectPreferences(state).vocabularyLevels,
        (state) => selectSongsOfLanguage(state).find(({ id }) => id === selectPreferences(state).vocabularySongId),
    ],
    (statuses, levels, song) => ({ statuses, levels, song: song ?? null }),
    lastOnly,
);

export const selectFilteredItems = derive([selectSortedItems, selectFilter], filterItems, lastOnly);
