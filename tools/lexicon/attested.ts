// Reads which lemmas the form table gives for each form.
import type { Language } from '@song/core/language';
import { tableKey } from '@song/core/lexicon/pack';

import type { Inventory, Lemma } from './lemmas';
import { ensure, readFormTable } from './sources';

/** The form table cites Turkish verbs by their stem, where dictionaries give the infinitive. */
function citations(lang: Language, text: string, inventory: Inventory, infinitives: Map<string, string>): Lemma[] {
    const infinitive = lang === 'tr' ? infinitives.get(text) : undefined;
    if (!infinitive) {
        return inventory.named(text);
    }
    const others = (inventory.byKey.get(text) ?? []).filter(({ pos }) => pos !== 'VERB' && pos !== 'PROPN');
    return [inventory.register(infinitive, 'VERB', 'form table', 1), ...others];
}

/** The form table's lemmas for each form that passes the test. */
export function readAttested(lang: Language, inventory: Inventory, wanted: (form: string, lemma: string) => boolean) {
    const pairs: [string, string][] = [];
    const infinitives = new Map<string, string>();
    for (const [spelled, lemma] of readFormTable(lang)) {
        const form = tableKey(spelled, lang);
        if (
            lang === 'tr' &&
            form.startsWith(lemma) &&
            /^m[ae](k|kt[ae]|dan|den|dı|di)$/.test(form.slice(lemma.length))
        ) {
            infinitives.set(lemma, `${form.slice(0, lemma.length + 2)}k`);
        }
        if (wanted(form, lemma)) {
            pairs.push([form, lemma]);
        }
    }
    const cited = new Map<string, Lemma[]>();
    const attested = new Map<string, Lemma[]>();
    for (const [form, text] of pairs) {
        const lemmas = ensure(cited, text, () => citations(lang, text, inventory, infinitives));
        const earlier = attested.get(form);
        attested.set(form, earlier ? [...new Set([...earlier, ...lemmas])] : lemmas);
    }
    // The table gives some inflected forms a paradigm of their own, such as Hungarian possessives.
    const rootOf = (lemma: Lemma) => {
        const above = lemma.source === 'form table' ? attested.get(lemma.key) : undefined;
        return above?.find(({ key, pos }) => key !== lemma.key && pos === lemma.pos) ?? lemma;
    };
    const rooted = new Map([...attested].map(([form, lemmas]) => [form, [...new Set(lemmas.map(rootOf))]]));
    rooted.forEach((lemmas) => lemmas.forEach((lemma) => lemma.forms++));
    return rooted;
}
