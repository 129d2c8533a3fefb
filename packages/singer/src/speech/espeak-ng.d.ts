declare module '@echogarden/espeak-ng-emscripten' {
    interface SpeechEvent {
        type: string;
        id?: string | number;
        /** Milliseconds. */
        audio_position: number;
    }
    interface Engine {
        /** 0 on success. On failure the previous voice silently stays selected. */
        set_voice(name: string): number;
        set_rate(wordsPerMinute: number): void;
        set_pitch(percent: number): void;
        set_range(percent: number): void;
        /** Reads SSML and `[[phonemes]]`. The callback returns true to stop. */
        synthesize(text: string, onChunk: (pcm: Int16Array, events: SpeechEvent[]) => boolean): void;
        /** Reads plain text only. Points at a C string of phonemes with `_` between them. */
        convert_to_phonemes(text: string, inIpa: boolean): { ptr: number };
    }
    export default function init(): Promise<{ eSpeakNGWorker: new () => Engine; HEAPU8: Uint8Array }>;
}
