// Musical time. A slot is a sixteenth note, counted from the start of the song.
import type { Style } from './styles';

export const SLOTS_PER_BEAT = 4;

export function slotsPerBar(style: Style): number {
    return SLOTS_PER_BEAT * style.beatsPerBar;
}

export function slotSeconds(style: Style): number {
    return 60 / style.bpm / SLOTS_PER_BEAT;
}

export function barSeconds(style: Style): number {
    return slotsPerBar(style) * slotSeconds(style);
}

export function timeOfSlot(slot: number, style: Style): number {
    return (slot + (slot % 2 === 1 ? style.swing : 0)) * slotSeconds(style);
}
