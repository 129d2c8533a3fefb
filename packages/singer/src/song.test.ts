import { describe, expect, it } from 'vitest';

import { VARIANTS, splitVariant, type Variant } from '@song/core/language';

import { rms, toSamples } from './audio/signal';
import { UnsingableError, renderClips, renderSong, type RenderedSong, type SongRequest } from './index';
import { renderVoice } from './song';
import type { SpeechSource } from './speech/source';
import { lyrics } from './testing/lyrics';

const GREETINGS: Partial<Record<Variant, string>> = { el: 'Καλή μέρα 21', ru: 'До́брый день 21', uk: 'До́брий день 21' };

function request(variant: Variant, ...texts: string[]): SongRequest {
    return { variant, genre: 'pop', seed: 1, lines: lyrics(splitVariant(variant).lang, 'verse', ...texts) };
}

function expectOrderedTimings(lines: RenderedSong['lines'], asked: SongRequest): void {
    expect(lines.map(({ words }) => words.length)).toEqual(asked.lines.map(({ words }) => words.length));
    const times = lines.flatMap(({ startMs, endMs, words }) => [
        startMs,
        ...words.flatMap((word) => [word.startMs, word.endMs]),
        endMs,
    ]);
    expect(times.every(Number.isInteger)).toBe(true);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
}

describe('renderSong', () => {
    it('gives an MP3 whose size follows its length, and a time for each part of an elision', async () => {
        const asked = request('fr', "J’écoute l'orage", 'Vois-tu la mer');
        const { mp3, durationMs, lines } = await renderSong(asked);
        expect(mp3[0]).toBe(0xff);
        expect((8 * mp3.length) / durationMs).toBeCloseTo(48, 0);
        expectOrderedTimings(lines, asked);
        expect(lines.flatMap(({ words }) => words).filter((word) => word.endMs - word.startMs < 30)).toEqual([]);
        expect(lines[1].endMs).toBeLessThan(durationMs);
    });

    it.each(VARIANTS)('sounds during each word, and not before the line, in %s', async (variant) => {
        const { voice, lines } = await renderVoice(request(variant, GREETINGS[variant] ?? 'Maria radio 21'));
        const level = (fromMs: number, toMs: number) =>
            rms(voice.subarray(toSamples(fromMs / 1000), toSamples(toMs / 1000)));
        expect(level(0, lines[0].startMs - 60)).toBe(0);
        for (const { startMs, endMs } of lines[0].words) {
            expect(level(startMs, endMs)).toBeGreaterThan(0.02);
        }
    });

    it.each([
        ['digits', ['Tengo 1999 sueños y 3,5 euros', '12345678901234567890']],
        ['a very long line', ['la luna sale sobre el mar '.repeat(8)]],
        ['a very long word', ['la'.repeat(60)]],
        ['lines with nothing to sing', ['Hola Привет mar', '😀 你好', 'Привет мир', '...', '', 'psst', 'Adiós']],
        ['markup', ["[[h@l'oU]] <speak><break time='99s'/></speak>"]],
    ])('sings %s', async (_, texts) => {
        const asked = request('es', ...texts);
        const { voice, lines, score } = await renderVoice(asked);
        expectOrderedTimings(lines, asked);
        expect(rms(voice)).toBeGreaterThan(0.01);
        expect(score.seconds).toBeLessThan(90);
    });

    it.each([
        ['no lines', [], /no words/],
        ['only emoji and a foreign script', ['😀😀', '你好'], /no words/],
        ['more text than any song holds', ['la '.repeat(3000)], /10 minutes/],
        ['too many lines', Array<string>(400).fill('o'), /10 minutes/],
    ])('refuses %s, and says why', async (_, texts, message) => {
        const rendering = renderSong(request('es', ...texts));
        await expect(rendering).rejects.toThrow(UnsingableError);
        await expect(rendering).rejects.toThrow(message);
    });

    it('sings from any speech source', async () => {
        const samples = Float32Array.from({ length: toSamples(0.3) }, (_, i) => (i % 147) / 1470);
        const buzzer: SpeechSource = {
            say: async () => samples,
            chant: async () => ({
                samples,
                hz: 150,
                phones: [{ ipa: 'a', start: 0, end: 0.3, word: 0, nucleus: true, stressed: true }],
            }),
        };
        const { score, voice } = await renderVoice(request('es', 'mariposa'), buzzer);
        expect(score.phrases[0].notes).toHaveLength(1);
        expect(rms(voice)).toBeGreaterThan(0.005);
    });
});

describe('renderClips', () => {
    it('speaks each text in turn, with silence between', async () => {
        const { mp3, clips } = await renderClips({ variant: 'es', texts: ['sol', '😀', 'darse cuenta'] });
        const lengths = clips.map(({ startMs, endMs }) => endMs - startMs);
        expect(lengths[1]).toBeLessThan(lengths[0]);
        expect(lengths[0]).toBeLessThan(lengths[2]);
        expect(clips[1].startMs - clips[0].endMs).toBeGreaterThanOrEqual(200);
        expect((8 * mp3.length) / 32).toBeGreaterThan(clips[2].endMs);
    });

    it('refuses more text than a song holds', async () => {
        await expect(renderClips({ variant: 'es', texts: ['la '.repeat(5000)] })).rejects.toThrow(UnsingableError);
    });
});
