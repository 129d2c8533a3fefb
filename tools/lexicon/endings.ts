// Learns from known forms what an ending says about a form's lemma and part of speech.
import type { Edit, Inflection } from '@song/core/lexicon/pack';
import { LONGEST_ENDING } from '@song/core/lexicon/readings';
import type { PartOfSpeech } from '@song/core/song/schema';
import { withoutAccents } from '@song/core/text/fold';

import { add, ensure, ranked } from './sources';

export interface Example {
    form: string;
    lemma: string;
    pos: PartOfSpeech;
    weight: number;
}

export type Endings = Map<string, Inflection[]>;

const FEWEST_EXAMPLES = 3;
const MOST_INFLECTIONS = 10;
const LEAST_SHARE = 0.004;
/** Letters before the part that changes, which tell one paradigm from another. */
const CONTEXT = 4;

/** An accent that moves or changes in the stem (δρόμος, ανθρώπου; Haus, Häuser) is no part of the ending. */
export function endingEdit(form: string, lemma: string): Edit {
    let shared = 0;
    let sure = 0;
    while (shared < Math.min(form.length, lemma.length)) {
        if (form[shared] === lemma[shared]) {
            sure = shared + 1;
        } else if (withoutAccents(form[shared]) !== withoutAccents(lemma[shared])) {
            break;
        }
        shared++;
    }
    return { cut: form.length - sure, add: lemma.slice(sure) };
}

/** An ending is kept only where it says something that the next shorter one doesn't. */
export function learnEndings(examples: Example[]): Endings {
    const endings: Endings = new Map();
    const edits = examples.map(({ form, lemma, pos, weight }) => {
        const edit = endingEdit(form, lemma);
        return {
            form,
            weight,
            cut: edit.cut,
            name: `${pos} ${edit.cut} ${edit.add}`,
            inherited: new Map<string, number>(),
        };
    });
    let open = edits;
    for (let length = 1; length <= LONGEST_ENDING; length++) {
        const groups = new Map<string, typeof edits>();
        for (const edit of open.filter(({ form }) => form.length > length)) {
            ensure(groups, edit.form.slice(-length), () => []).push(edit);
        }
        open = [];
        for (const [ending, group] of groups) {
            const size = group.reduce((sum, { weight }) => sum + weight, 0);
            if (size < FEWEST_EXAMPLES) {
                continue;
            }
            const counts = new Map<string, number>();
            group.filter(({ cut }) => cut <= length).forEach(({ name, weight }) => add(counts, name, weight / size));
            const best = ranked(counts)
                .filter(([, share]) => share >= LEAST_SHARE && share * size > 1.2)
                .slice(0, MOST_INFLECTIONS);
            const { inherited } = group[0];
            const news = best.reduce((sum, [name, share]) => sum + Math.max(0, share - (inherited.get(name) ?? 0)), 0);
            if (
                (news > 0.12 || best.some(([name]) => name.includes(` ${length} `))) &&
                news * size > 1.5 &&
                group.some(({ cut }) => length <= cut + CONTEXT + 2)
            ) {
                const shares = new Map(best);
                group.forEach((edit) => (edit.inherited = shares));
                endings.set(
                    ending,
                    best.map(([name, weight]) => {
                        const [pos, cut, added] = name.split(' ');
                        return { pos: pos as PartOfSpeech, cut: Number(cut), add: added, weight };
                    }),
                );
            }
            group.forEach((edit) => open.push(edit));
        }
    }
    return endings;
}

/** The inflections of the two longest endings that the form has. */
export function inflectionsFor(endings: Endings, form: string): Inflection[] {
    const found: Inflection[][] = [];
    for (let length = Math.min(LONGEST_ENDING, form.length - 1); length > 0 && found.length < 2; length--) {
        const inflections = endings.get(form.slice(-length));
        if (inflections) {
            found.push(inflections.map((each) => ({ ...each, weight: each.weight * 0.3 ** found.length })));
        }
    }
    return found.flat().sort((a, b) => b.weight - a.weight);
}
