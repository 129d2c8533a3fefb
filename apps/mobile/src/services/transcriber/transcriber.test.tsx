import { decodeAudioData } from 'react-native-audio-api';
import { initWhisper } from 'whisper.rn/index';

import { transcriber } from '@/services/transcriber';

const WORDS = 'Sale el sol y canta todo este mar'.split(' ');

function start(promise) {
    const whisper = { stop: jest.fn(), release: jest.fn() };
    const started = new Promise((resolve) => {
        whisper.transcribeData = jest.fn((_samples, { onProgress }) => {
            onProgress(104);
            resolve();
            return { promise, stop: whisper.stop };
        });
    });
    initWhisper.mockResolvedValue(whisper);
    const channels = [Float32Array.of(1, -1, 3), Float32Array.of(0, -1, 1)];
    decodeAudioData.mockResolvedValue({
        numberOfChannels: 2,
        length: 3,
        getChannelData: (channel) => channels[channel],
    });
    const control = new AbortController();
    const job = {
        audioUri: 'file:///a.m4a',
        modelUri: 'file:///m.bin',
        lang: 'nb',
        durationMs: 9000,
        signal: control.signal,
        onProgress: jest.fn(),
    };
    return { whisper, control, job, started, lines: transcriber.transcribe(job) };
}

test('hands whisper.rn mono 16 kHz Int16, and reads its centiseconds', async () => {
    const segments = WORDS.map((word, at) => ({ text: ` ${word}`, t0: 100 + at * 50, t1: 150 + at * 50 }));
    const { whisper, job, lines } = start(Promise.resolve({ result: WORDS.join(' '), segments }));
    expect(await lines).toMatchObject([{ text: WORDS.join(' '), startMs: 1000, endMs: 5000 }]);

    const [samples, options] = whisper.transcribeData.mock.calls[0];
    expect(decodeAudioData).toHaveBeenCalledWith('file:///a.m4a', 16_000);
    expect([...new Int16Array(samples)]).toEqual([16383, -32767, 32767]);
    expect(options).toMatchObject({ language: 'no', tokenTimestamps: true, maxLen: 1 });
    expect(job.onProgress).toHaveBeenCalledWith(1);
    expect(whisper.release).toHaveBeenCalled();
});

test('Cancel stops the engine, and does not wait for it', async () => {
    const { whisper, control, started, lines } = start(new Promise(() => {}));
    await started;
    control.abort();
    await expect(lines).rejects.toThrow('Cancelled');
    expect(whisper.stop).toHaveBeenCalled();
});
