// Writes out the band's parts from the score's chords and the genre's patterns.
import type { Bar, Note, Score } from './compose';
import { SLOTS_PER_BEAT, slotsPerBar, timeOfSlot } from './grid';
import type { Instrument, Style } from './styles';

export interface Track {
    program: number;
    percussion: boolean;
    notes: (Note & { velocity: number })[];
}

const CRASH = 49;
/** High, middle and low tom, on the last sixteenths before the energy rises. */
const FILL = [50, 47, 45];
const VELOCITY_PER_ENERGY = 4;
const OFF_BEAT_SOFTENING = 6;
const LEAD_VELOCITY = 88;

/** Chords are voiced closely above `lowest`; single tones count up from the root, 3 being its octave. */
function pitchesOf(step: string, { chord }: Bar, { lowest }: Instrument): number[] {
    const above = (floor: number, pitchClass: number) => floor + ((pitchClass - (floor % 12) + 12) % 12);
    if (step === 'x') {
        return chord.map((pitchClass) => above(lowest, pitchClass));
    }
    const root = above(lowest, chord[0]);
    return [step === '3' ? root + 12 : above(root, chord[Number(step)])];
}

export function arrange({ bars, lead }: Score, style: Style): Track[] {
    const barSlots = slotsPerBar(style);
    const strike = (midi: number, slot: number, length: number, velocity: number) => ({
        midi,
        start: timeOfSlot(slot, style),
        end: timeOfSlot(slot + length, style),
        velocity: velocity - (slot % SLOTS_PER_BEAT === 0 ? 0 : OFF_BEAT_SOFTENING),
    });
    const play = (layer: Omit<Instrument, 'program' | 'lowest'>, pitches: (step: string, bar: Bar) => number[]) =>
        bars.flatMap((bar, index) => {
            if (bar.energy < layer.from) {
                return [];
            }
            const held = layer.pattern.replace(/[.-]/g, '')[0].padEnd(barSlots, '-');
            const steps = (index === bars.length - 1 ? held : layer.pattern).matchAll(/([^.-])-*/g);
            const velocity = layer.velocity + VELOCITY_PER_ENERGY * bar.energy;
            return [...steps].flatMap((step) =>
                pitches(step[1], bar).map((midi) =>
                    strike(midi, index * barSlots + step.index, step[0].length, velocity),
                ),
            );
        });

    const flourishes = bars.flatMap(({ energy }, index) => {
        if (index === 0 || energy <= bars[index - 1].energy) {
            return [];
        }
        const downbeat = index * barSlots;
        const fill = FILL.map((key, i) => strike(key, downbeat - FILL.length + i, 1, 58));
        return energy > 1 ? [...fill, strike(CRASH, downbeat, barSlots, 52)] : fill;
    });
    const beat = style.drums.flatMap((drum) => play(drum, () => [drum.key]));

    return [
        ...style.instruments.map((instrument) => ({
            program: instrument.program,
            percussion: false,
            notes: play(instrument, (step, bar) => pitchesOf(step, bar, instrument)),
        })),
        {
            program: style.leadProgram,
            percussion: false,
            notes: lead.map((note) => ({ ...note, velocity: LEAD_VELOCITY })),
        },
        { program: style.drumKit, percussion: true, notes: [...beat, ...flourishes] },
    ];
}
