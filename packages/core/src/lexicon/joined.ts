// Words that open as one entry: the parts of a separable or phrasal verb.
import type { Candidate } from './context';
import type { Grammar } from './grammar';
import type { Pack } from './pack';
import { withAside } from './senses';
import { entriesAt, entryAs } from './tables';
import type { Entry } from './types';

/** `rufe … an` opens anrufen from either word: a particle that ends its clause joins the verb before it. */
export function joinSeparableVerbs(pack: Pack, grammar: Grammar, words: Candidate[], entries: Entry[]): void {
    let verb = -1;
    words.forEach(({ form, opensClause }, index) => {
        verb = opensClause ? -1 : verb;
        const closes =
            (words[index + 1]?.opensClause ?? true) || ['CCONJ', 'SCONJ', 'ADP'].includes(entries[index + 1].pos);
        if (verb >= 0 && closes && grammar.particles.has(form)) {
            const joined = entryAs(entriesAt(pack, form + entries[verb].lemma), 'VERB');
            if (joined?.meaning) {
                entries[verb] = entries[index] = joined;
            }
        } else if (entries[index].pos === 'VERB') {
            verb = index;
        }
    });
}

/** `gave up` and `let me down` open one verb from either word. Only a pronoun may stand between them. */
export function joinPhrasalVerbs(pack: Pack, grammar: Grammar, words: Candidate[], entries: Entry[]): void {
    words.forEach(({ form, opensClause }, index) => {
        if (opensClause || !grammar.phrasal.has(form)) {
            return;
        }
        const verb = index - (entries[index - 1].pos === 'PRON' && !words[index - 1].opensClause ? 2 : 1);
        const joined =
            entries[verb].pos === 'VERB' && entryAs(entriesAt(pack, `${entries[verb].lemma} ${form}`), 'VERB');
        if (joined && joined.meaning) {
            // The words may be meant literally, as in `run out of the house`, so a free second sense takes the bare verb.
            const meaning = joined.meaning.includes('; ') ? joined.meaning : withAside(joined.meaning, entries[verb]);
            entries[verb] = entries[index] = { ...joined, meaning, rank: joined.rank ?? entries[verb].rank };
        }
    });
}
