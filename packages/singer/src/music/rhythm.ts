// Places a phrase's syllables on the grid. The rhythm keeps the proportions of speech, which is
// what keeps words recognisable, and leans stressed syllables towards the beats.
import { clamp, sum } from '../audio/signal';
import type { Random } from '../random';
import { SLOTS_PER_BEAT, slotSeconds, slotsPerBar } from './grid';
import type { Style } from './styles';

export interface Syllable {
    stressed: boolean;
    /** From its vowel to the next one, as spoken. */
    seconds: number;
}

/** Kept free after each phrase for a breath and the next one's first consonants. */
const BREATH_SECONDS = 0.4;
/** The least that a phrase's last syllable is held. */
const LAST_NOTE_SECONDS = 0.4;
const LONGEST_LAST_NOTE_SECONDS = 0.65;
const MOST_STRETCH = 1.1;
const LONGEST_NOTE_SLOTS = 6;
/** By sixteenth within the beat. */
const STRESSED_COST = [0, 2, 0.6, 2];
const UNSTRESSED_COST = [0.3, 0.5, 0, 0.4];
const LAST_NOTE_COST = [0, 2, 0.3, 2];
const DISTORTION_COST = 4;
const TASTE = 0.4;

interface Path {
    slot: number;
    cost: number;
    before: Path | null;
}

/** The slots that the syllables before the last may fill in so many bars. */
export function slotsToFill(bars: number, style: Style): number {
    return bars * slotsPerBar(style) - Math.ceil((BREATH_SECONDS + LAST_NOTE_SECONDS) / slotSeconds(style));
}

/** The slot where each syllable starts, then the one where the last ends. */
export function placeSyllables(syllables: readonly Syllable[], bars: number, style: Style, random: Random): number[] {
    const unit = slotSeconds(style);
    const latest = slotsToFill(bars, style);
    const spoken = sum(syllables.slice(0, -1).map(({ seconds }) => seconds));
    const stretch = Math.min(MOST_STRETCH, (latest * unit) / spoken);
    const taste = Array.from({ length: latest + 1 }, () => TASTE * random());
    const placeCost = (index: number, slot: number) => {
        const place = slot % SLOTS_PER_BEAT;
        const ending = index === syllables.length - 1 ? LAST_NOTE_COST[place] : 0;
        return taste[slot] + ending + (syllables[index].stressed ? STRESSED_COST : UNSTRESSED_COST)[place];
    };

    let paths = [0, 2, 4]
        .filter((slot) => slot <= latest)
        .map((slot): Path => ({ slot, cost: placeCost(0, slot), before: null }));
    for (let index = 1; index < syllables.length; index++) {
        const wanted = Math.max(unit / 2, stretch * syllables[index - 1].seconds);
        const cheapest = new Map<number, Path>();
        for (const before of paths) {
            for (let length = 1; length <= LONGEST_NOTE_SLOTS && before.slot + length <= latest; length++) {
                const slot = before.slot + length;
                const distortion = Math.log((length * unit) / wanted) ** 2;
                const cost = before.cost + placeCost(index, slot) + DISTORTION_COST * distortion;
                if (cost < (cheapest.get(slot)?.cost ?? Infinity)) {
                    cheapest.set(slot, { slot, cost, before });
                }
            }
        }
        paths = [...cheapest.values()];
    }

    const best = paths.reduce((a, b) => (b.cost < a.cost ? b : a));
    const free = bars * slotsPerBar(style) - BREATH_SECONDS / unit - best.slot;
    const slots = [best.slot + clamp(free, 1, LONGEST_LAST_NOTE_SECONDS / unit)];
    for (let path: Path | null = best; path; path = path.before) {
        slots.unshift(path.slot);
    }
    return slots;
}
