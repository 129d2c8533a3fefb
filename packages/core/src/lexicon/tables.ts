// Reads forms and lemmas out of a pack's tables.
import type { PartOfSpeech } from '../song/schema';
import { applyEdit, decodeEntry, decodeInflection, decodeWeight, type Inflection, type Pack, tableKey } from './pack';
import { findItems } from './sorted-table';
import type { Entry } from './types';

/** One way to read a form, and how likely it is before its neighbours are known. */
export interface Reading {
    entry: Entry;
    weight: number;
}

export function bareEntry(lemma: string, pos: PartOfSpeech): Entry {
    return { lemma, pos, rank: null, meaning: null, meaningKind: 'exact' };
}

/** The entries under a lemma's key, commonest first. */
export function entriesAt(pack: Pack, key: string): Entry[] {
    return findItems(pack.lemmas, key).map((item) => decodeEntry(key, item));
}

/** Dictionaries differ on the finer classes, so a verb answers for an auxiliary, and so on. */
export function broadClass(pos: PartOfSpeech): PartOfSpeech {
    return pos === 'AUX' ? 'VERB' : pos === 'SCONJ' ? 'CCONJ' : pos;
}

export function entryAs(entries: Entry[], pos: PartOfSpeech): Entry | undefined {
    return (
        entries.find((entry) => entry.pos === pos) ?? entries.find((entry) => broadClass(entry.pos) === broadClass(pos))
    );
}

/** A lemma that the pack lacks, spelled as a dictionary would. */
export function newEntry(pack: Pack, key: string, pos: PartOfSpeech): Entry {
    const capital = pos === 'PROPN' || (pos === 'NOUN' && pack.lang === 'de');
    const first = pack.lang === 'tr' && key[0] === 'i' ? 'İ' : key[0].toUpperCase();
    return bareEntry(capital ? first + key.slice(1) : key, pos);
}

function inflected(pack: Pack, key: string, inflection: Inflection): Reading {
    const lemma = applyEdit(key, inflection);
    const entries = entriesAt(pack, lemma);
    const entry = entryAs(entries, inflection.pos) ?? newEntry(pack, lemma, inflection.pos);
    return { entry, weight: inflection.weight };
}

function coreReadings(pack: Pack, form: string): Reading[] {
    return findItems(pack.core, form).map((item) => ({
        entry: decodeEntry(form, item),
        weight: decodeWeight(item[3]),
    }));
}

/** The readings of a folded form that is spelled as the tables spell it. */
export function listedReadings(pack: Pack, form: string): Reading[] {
    const core = coreReadings(pack, form);
    if (core.length > 0) {
        return core;
    }
    const key = tableKey(form, pack.lang);
    const inflections = findItems(pack.forms, key).map(decodeInflection);
    if (inflections.length > 0) {
        return inflections.map((inflection) => inflected(pack, key, inflection));
    }
    return entriesAt(pack, key).map((entry, index) => ({ entry, weight: 2 ** -index }));
}
