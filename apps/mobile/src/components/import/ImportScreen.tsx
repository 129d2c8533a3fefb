import { LANGUAGE_NAMES } from '@song/core/language';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { router, Stack, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { ImportStatus } from '@/components/import/ImportStatus';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/Toast';
import { useTask } from '@/hooks/use-task';
import {
    inspectAudio,
    MAX_AUDIO_MEGABYTES,
    MAX_AUDIO_MINUTES,
    type InspectedAudio,
} from '@/services/import/inspect-audio';
import { describeModel, storedModelUri } from '@/services/transcriber/model';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectImport } from '@/store/import-slice';
import { importSong } from '@/store/import-thunks';
import { selectTargetLang } from '@/store/selectors';
import { clockTime } from '@/utils/format';

async function pick(type: string): Promise<DocumentPickerAsset | undefined> {
    const { assets } = await getDocumentAsync({ type, base64: false }).catch(() => {
        throw new Error('Your files could not be opened. Check that this app may read them.');
    });
    return assets?.[0];
}

/** What transcribing would have to download first. */
function ModelNote() {
    const [note, setNote] = useState<string | null>(null);
    useEffect(() => {
        const leaving = new AbortController();
        storedModelUri()
            .then(
                async (stored) =>
                    stored ||
                    setNote(
                        `The first transcription downloads a speech model of ${Math.round((await describeModel(leaving.signal)).bytes / 1e6)} MB.`,
                    ),
            )
            // The import itself reports a model that can't be had.
            .catch(() => undefined);
        return () => leaving.abort();
    }, []);
    return note && <Notice icon="download" message={note} />;
}

export function ImportScreen() {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const lang = useAppSelector(selectTargetLang) ?? 'en';
    const importing = useAppSelector((state) => selectImport(state).progress !== null);
    const [audio, setAudio] = useState<InspectedAudio | null>(null);
    const [lrc, setLrc] = useState<DocumentPickerAsset | null>(null);
    const { running, error, run } = useTask();

    async function pickAudio() {
        const picked = await pick('audio/*');
        if (picked) {
            setAudio(null);
            setAudio(await inspectAudio(picked));
        }
    }

    async function start() {
        if (!audio || !(await dispatch(importSong(audio, lrc)))) {
            return;
        }
        showToast({ message: `“${audio.title}” is in My songs.` });
        if (navigation.isFocused()) {
            router.dismissTo('/');
        }
    }

    return (
        <ScrollScreen>
            <Stack.Screen options={{ title: 'Import' }} />
            <Text>
                Add a song you own that is sung in {LANGUAGE_NAMES[lang].english}. It is transcribed on this device, and
                never sent to our server. Expect some wrong words: you can correct them afterwards.
            </Text>
            <RowGroup>
                <Row
                    icon="note"
                    label="Audio file"
                    detail={
                        audio
                            ? `${audio.title} · ${clockTime(audio.durationMs)}`
                            : `MP3, M4A, WAV, FLAC or Ogg, up to ${MAX_AUDIO_MINUTES} minutes and ${MAX_AUDIO_MEGABYTES} MB`
                    }
                    value={running === 'audio' ? 'Reading…' : undefined}
                    disabled={importing}
                    onPress={() => run('audio', pickAudio)}
                />
                {lrc ? (
                    <Row icon="file" label="Lyric file" detail={lrc.name}>
                        <TextButton label="Remove" disabled={importing} onPress={() => setLrc(null)} />
                    </Row>
                ) : (
                    <Row
                        icon="file"
                        label="Lyric file (optional)"
                        detail="An .lrc file is used in place of transcribing"
                        disabled={importing}
                        // Phones know no type for .lrc files.
                        onPress={() => run('lrc', async () => setLrc((await pick('*/*')) ?? null))}
                    />
                )}
            </RowGroup>
            {error && <Notice kind="error" message={error} />}
            {audio && !lrc && !importing && <ModelNote />}
            <ImportStatus />
            {!importing && <Button label={audio && !lrc ? 'Transcribe' : 'Import'} disabled={!audio} onPress={start} />}
        </ScrollScreen>
    );
}
