// Importing a song, and correcting its lyrics.
import { ImportError, packageHeardLines, type HeardLine } from '@song/core/import/heard-lines';
import type { Language } from '@song/core/language';
import { stampAfter } from '@song/core/records/change';
import type { SongPackage } from '@song/core/song/schema';
import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';

import type { InspectedAudio } from '@/services/import/inspect-audio';
import { readLrc } from '@/services/import/read-lrc';
import { loadLexicon } from '@/services/lexicon';
import { removeSongFiles, storeSong, writePackage } from '@/services/songs/song-files';
import { transcriber } from '@/services/transcriber';
import { describeModel, downloadModel, storedModelUri } from '@/services/transcriber/model';
import { unlessCancelled } from '@/utils/cancel';
import { errorMessage } from '@/utils/format';

import type { AppThunk } from './create-store';
import { importAdvanced, importEnded } from './import-slice';
import { saveSong, updateSong } from './library-thunks';
import { selectProfile, selectSong } from './selectors';
import { listStoredSongs } from './songs-thunks';

/** Names a step, and returns the way to report its progress. */
type Begin = (step: string) => (share: number) => void;

let running: AbortController | null = null;

export const cancelImport = () => running?.abort();

async function transcribe(
    { uri, durationMs }: InspectedAudio,
    lang: Language,
    signal: AbortSignal,
    begin: Begin,
): Promise<HeardLine[]> {
    let modelUri = await storedModelUri();
    if (!modelUri) {
        begin('Asking for the speech model');
        const model = await describeModel(signal);
        modelUri = await downloadModel(model, {
            signal,
            onProgress: begin(`Downloading the speech model, ${Math.round(model.bytes / 1e6)} MB, once`),
        });
    }
    const lines = await transcriber.transcribe({
        audioUri: uri,
        modelUri,
        lang,
        durationMs,
        signal,
        onProgress: begin('Transcribing on this device'),
    });
    if (lines.length === 0) {
        throw new ImportError('No lyrics found');
    }
    return lines;
}

/** Resolves with whether the song was added. */
export function importSong(audio: InspectedAudio, lrc: DocumentPickerAsset | null): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const profile = selectProfile(getState());
        if (!profile || running) {
            return false;
        }
        const { targetLang: lang, nativeLang, accent } = profile;
        const { title, durationMs, extension } = audio;
        const { signal } = (running = new AbortController());
        const begin: Begin = (step) => {
            let shown = -1;
            const report = (share: number) => {
                if (!signal.aborted && Math.floor(share * 100) > shown) {
                    shown = Math.floor(share * 100);
                    dispatch(importAdvanced({ title, step, share }));
                }
            };
            report(0);
            return report;
        };
        try {
            const given = lrc && (await readLrc(lrc, durationMs));
            const lexicon = await unlessCancelled(
                signal,
                loadLexicon(lang, nativeLang, begin('Getting the dictionary')),
            );
            const lines = given ?? (await transcribe(audio, lang, signal, begin));
            const song = {
                id: randomUUID(),
                source: 'import',
                lang,
                accent,
                title,
                genre: null,
                durationMs,
                sample: false,
            } as const;
            const pack = packageHeardLines(song, lines, lexicon);
            await storeSong(pack, { audio: audio.bytes, extension });
            const saved =
                !signal.aborted && (await dispatch(saveSong({ ...pack.song, audioExtension: extension }))) !== null;
            await (saved ? dispatch(listStoredSongs()) : removeSongFiles(song.id));
            dispatch(importEnded(null));
            return saved;
        } catch (error) {
            dispatch(importEnded(signal.aborted ? null : errorMessage(error)));
            return false;
        } finally {
            running = null;
        }
    };
}

export function saveLyrics(pack: SongPackage): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const { id, level, lemmaIds } = pack.song;
        const packageUpdatedAt = stampAfter(
            { updatedAt: selectSong(getState(), id)?.packageUpdatedAt ?? 0 },
            Date.now(),
        );
        await writePackage(pack);
        await dispatch(updateSong(id, { level, lemmaIds, packageUpdatedAt }));
    };
}
