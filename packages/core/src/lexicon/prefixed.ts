// Verb forms that change at the front, which tables of endings can't describe.
import type { Grammar } from './grammar';
import type { Pack } from './pack';
import { rarity } from './related';
import { entriesAt, entryAs, listedReadings, type Reading } from './tables';

/** What meN- makes of a stem's first letter. The first match holds; p, t, k and s may stay in a loanword. */
const NASALS: [start: RegExp, prefixes: string[]][] = [
    [/^p/, ['mem', 'memp']],
    [/^t/, ['men', 'ment']],
    [/^k/, ['meng', 'mengk']],
    [/^s/, ['meny', 'mens']],
    [/^[bfv]/, ['mem$&']],
    [/^[cdjz]/, ['men$&']],
    [/^[aeiough]/, ['meng$&']],
    [/^/, ['me']],
];
const INDONESIAN_PASSIVE = /^(?:di|ku|kau)(.{3,}?)(nya|ku|mu|lah)?$/;
const MOST_TIMES_RARER = 6;
const INFIXES = ['ge', 'zu'];

function meantVerb(pack: Pack, lemmas: string[]): Reading[] {
    const entry = lemmas.map((lemma) => entryAs(entriesAt(pack, lemma), 'VERB')).find((verb) => verb?.meaning);
    return entry ? [{ entry, weight: 1 }] : [];
}

/** `ditulis` and `kutulis` are forms of menulis. */
function asIndonesianPassive(pack: Pack, form: string): Reading[] {
    const [, stem, clitic = ''] = INDONESIAN_PASSIVE.exec(form) ?? [];
    const actives = (stem ? [stem + clitic, stem] : []).flatMap((each) => {
        const [start, prefixes] = NASALS.find(([pattern]) => pattern.test(each)) ?? NASALS[0];
        return prefixes.map((prefix) => each.replace(start, prefix));
    });
    // Lyrics often join the preposition di to its noun: `dilangit` is "in the sky", and no form of the rare melangit.
    const stemRarity = Math.min(...entriesAt(pack, stem ?? '').map(rarity));
    return meantVerb(pack, actives).filter(({ entry }) => rarity(entry) < MOST_TIMES_RARER * stemRarity);
}

/** `ingericht` and `aufzumachen` are a particle and a form of richten or machen. */
function asSeparableVerb(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const lemmas = [...grammar.particles]
        .filter((particle) => INFIXES.some((infix) => form.startsWith(particle + infix)))
        .flatMap((particle) =>
            listedReadings(pack, form.slice(particle.length).replace(/^zu/, ''))
                .filter(({ entry }) => entry.pos === 'VERB' || entry.pos === 'AUX')
                .map(({ entry }) => particle + entry.lemma),
        );
    return meantVerb(pack, lemmas);
}

export function prefixedVerb(pack: Pack, grammar: Grammar, form: string): Reading[] {
    return pack.lang === 'id' ? asIndonesianPassive(pack, form) : asSeparableVerb(pack, grammar, form);
}
