// The vocabulary as a list: sorted, filtered and searched.
import type { Language } from '../language';
import type { Preferences } from '../records/preferences';
import type { Status, VocabItem } from '../records/schema';
import type { Song } from '../song/schema';
import { searchFold } from '../text/fold';

export type Sort = Preferences['vocabularySort'];
export type StatusGroup = Preferences['vocabularyStatuses'][number];

/** An empty list of choices lets everything through. */
export interface Filter {
    statuses: readonly StatusGroup[];
    levels: readonly Status[];
    song: Pick<Song, 'id' | 'lemmaIds'> | null;
}

const NO_RANK = Number.MAX_SAFE_INTEGER;

function groupOf(status: Status): StatusGroup {
    return status === 'seen' || status === 'known' ? status : 'learning';
}

function comparator(sort: Sort, lang: Language): (a: VocabItem, b: VocabItem) => number {
    if (sort === 'alphabetical') {
        const { compare } = new Intl.Collator(lang);
        return (a, b) => compare(a.text, b.text);
    }
    if (sort === 'recent') {
        return (a, b) => b.addedAt - a.addedAt;
    }
    return (a, b) => (a.freqRank ?? NO_RANK) - (b.freqRank ?? NO_RANK) || b.addedAt - a.addedAt;
}

/** The language's items that aren't deleted. Phrases and unranked words follow the ranked ones. */
export function sortItems(items: Iterable<VocabItem>, lang: Language, sort: Sort): VocabItem[] {
    return [...items].filter((item) => item.lang === lang && item.deletedAt === null).sort(comparator(sort, lang));
}

/** Levels narrow the words being learnt: with Known and level 2 both chosen, both kinds show. */
function passesStatus(status: Status, { statuses, levels }: Filter): boolean {
    const group = groupOf(status);
    if (group === 'learning' && levels.length > 0) {
        return levels.includes(status);
    }
    return statuses.includes(group) || statuses.length + levels.length === 0;
}

export function filterItems(items: readonly VocabItem[], filter: Filter): readonly VocabItem[] {
    const { statuses, levels, song } = filter;
    if (!song && statuses.length + levels.length === 0) {
        return items;
    }
    const sung = new Set(song?.lemmaIds);
    return items.filter(
        (item) => passesStatus(item.status, filter) && (!song || sung.has(item.id) || item.firstSongId === song.id),
    );
}

interface SearchKeys {
    word: string;
    /** The word as its line sings it, and its meaning. */
    others: string;
}

const searchKeys = new WeakMap<VocabItem, SearchKeys>();

/** Worked out once for each version of an item. Calling it ahead of time makes the first keystroke as quick as the rest. */
export function searchKeysOf(item: VocabItem): SearchKeys {
    let keys = searchKeys.get(item);
    if (!keys) {
        const sung = item.line.spans.map(({ offset, length }) => item.line.text.slice(offset, offset + length));
        keys = { word: searchFold(item.text), others: searchFold(`${sung.join(' ')}\n${item.meaning ?? ''}`) };
        searchKeys.set(item, keys);
    }
    return keys;
}

/** The word itself first, then words that start with the query, words that hold it, and matches in the meaning. */
export function searchItems(items: readonly VocabItem[], query: string): readonly VocabItem[] {
    const wanted = searchFold(query.trim().replace(/\s+/g, ' '));
    if (wanted === '') {
        return items;
    }
    const [exact, starting, holding, other]: VocabItem[][] = [[], [], [], []];
    for (const item of items) {
        const { word, others } = searchKeysOf(item);
        const at = word.indexOf(wanted);
        if (at === 0) {
            (word === wanted ? exact : starting).push(item);
        } else if (at > 0) {
            holding.push(item);
        } else if (others.includes(wanted)) {
            other.push(item);
        }
    }
    return exact.concat(starting, holding, other);
}
