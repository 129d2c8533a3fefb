// Shows an item that was saved under another native language in the present one. The stored item is left alone.
import type { Lexicon } from '../lexicon/types';
import type { VocabItem } from '../records/schema';
import type { SongPackage } from '../song/schema';

/** The learner's own meaning stays, and so does one that the lexicon can't replace. */
export function withNativeMeaning(item: VocabItem, lexicon: Pick<Lexicon, 'native' | 'lookUpLemma'>): VocabItem {
    if (item.meaningLang === lexicon.native || item.meaningKind === 'own' || item.phraseText) {
        return item;
    }
    const entry = lexicon.lookUpLemma(item.text);
    return entry?.meaning
        ? { ...item, meaning: entry.meaning, meaningKind: entry.meaningKind, meaningLang: lexicon.native }
        : item;
}

export function withTranslationFrom(item: VocabItem, { lines }: Pick<SongPackage, 'lines'>): VocabItem {
    const line = lines.find(({ id, text }) => id === item.firstLineId && text === item.line.text);
    return line ? { ...item, line: { ...item.line, translation: line.translation } } : item;
}
