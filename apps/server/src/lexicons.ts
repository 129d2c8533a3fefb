// Until the compiled packs exist, a lexicon knows no word: it only finds the tap targets.
import type { Language } from '@song/core/language';
import type { Lexicon } from '@song/core/lexicon/types';
import { foldForm } from '@song/core/text/fold';
import { tokenise } from '@song/core/text/tokenise';

export async function loadLexicon(lang: Language, native: Language): Promise<Lexicon> {
    const unknown = { pos: 'X', rank: null, meaning: null, meaningKind: 'exact' } as const;
    return {
        lang,
        native,
        lookUpLine: (line) =>
            tokenise(line, lang).map((token) => ({ ...token, ...unknown, lemma: foldForm(token.surface, lang) })),
        lookUpLemma: () => null,
    };
}
