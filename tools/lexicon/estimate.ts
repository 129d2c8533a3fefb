// Shares each form's uses among its analyses by expectation–maximisation. A lemma explains a form as far as
// the lemma is common, and as far as lemmas that end like it take that form.
import type { Form } from './analyses';
import { endingEdit } from './endings';
import type { Inventory, Lemma } from './lemmas';
import { ensure } from './sources';

interface Tally {
    sum: number;
}

const ROUNDS = 6;
/** Lemmas commoner than this all have the same say in how often a rule is used. */
const FULL_SAY = 1e-5;
const SMOOTHING = 2;
/** The least chance of a form that a source lists, however irregular it is. */
const IRREGULAR = 0.004;
/** Words favour their own forms, so a rare ending counts against a lemma less than its average says. */
const EVENNESS = 0.75;
const BELIEF: Record<Lemma['source'], number> = { written: 1.3, dictionary: 1, 'form table': 0.6, guess: 1 };

function belief(lemma: Lemma, inventory: Inventory): number {
    const rivals = lemma.source === 'guess' ? [lemma] : (inventory.byKey.get(lemma.key) ?? [lemma]);
    const share = lemma.support / Math.max(...rivals.map(({ support }) => support));
    const attestation = lemma.source === 'dictionary' ? Math.min(1, 0.4 + 0.4 * lemma.support) : 1;
    return BELIEF[lemma.source] * attestation * share ** 0.25 * (lemma.pos === 'PROPN' ? 0.4 : 1);
}

export function estimateShares(forms: Form[], inventory: Inventory): void {
    const tallies = new Map<string, Tally>();
    const tally = (name: string) => ensure(tallies, name, () => ({ sum: 0 }));
    const beliefs = new Map<Lemma, number>();
    const rows = forms.map(({ text, frequency, analyses }) =>
        analyses.map((analysis) => {
            const { lemma } = analysis;
            const { cut, add } = endingEdit(text, lemma.key);
            const rule = `${add}>${text.slice(text.length - cut)}`;
            const [narrow, wide] = [3, 1].map((length) => `${lemma.pos}${length}${lemma.key.slice(-length)}`);
            const prior = analysis.trust * ensure(beliefs, lemma, () => belief(lemma, inventory));
            const counts = [tally(`${narrow} ${rule}`), tally(narrow), tally(`${wide} ${rule}`), tally(wide)];
            return { analysis, frequency, prior, counts, say: 0 };
        }),
    );

    for (let round = 0; round <= ROUNDS; round++) {
        for (const row of rows) {
            let sum = 0;
            for (const {
                analysis,
                frequency,
                prior,
                say,
                counts: [narrowRule, narrow, wideRule, wide],
            } of row) {
                // An analysis is no evidence for its own rule.
                const widely = Math.max(0, wideRule.sum - say) / (wide.sum + 1);
                const usual = (Math.max(0, narrowRule.sum - say) + SMOOTHING * widely) / (narrow.sum + SMOOTHING);
                const chance = usual + (analysis.listed ? IRREGULAR : 1e-7);
                const expected = analysis.lemma.frequency + 1e-14;
                // A lemma that would make the form far commoner than it is doesn't follow this rule.
                const excess = analysis.listed ? 0 : (usual * expected) / (4 * frequency);
                analysis.share = round === 0 ? prior ** 2 : (prior * chance ** EVENNESS * expected) / (1 + excess ** 2);
                sum += analysis.share;
            }
            row.forEach(({ analysis }) => (analysis.share /= sum));
        }
        beliefs.forEach((_, lemma) => (lemma.frequency = 0));
        tallies.forEach((each) => (each.sum = 0));
        rows.forEach((row) =>
            row.forEach(({ analysis, frequency }) => (analysis.lemma.frequency += analysis.share * frequency)),
        );
        for (const row of rows) {
            for (const link of row) {
                const { lemma, share } = link.analysis;
                link.say =
                    lemma.source === 'guess' ? 0 : (share * link.frequency) / Math.max(FULL_SAY, lemma.frequency);
                link.counts.forEach((count) => (count.sum += link.say));
            }
        }
    }
}
