// Opens a song: from the device, or after downloading it behind a progress ring.
import type { SongPackage } from '@song/core/song/schema';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Player } from '@/components/player/Player';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, leaveScreen } from '@/components/ui/Header';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { ApiError, isOffline } from '@/services/api/errors';
import { bundledSample } from '@/services/songs/samples';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectPreferences } from '@/store/selectors';
import { selectCatalogue } from '@/store/songs-slice';
import { AudioElsewhereError, openSong } from '@/store/songs-thunks';
import { errorMessage } from '@/utils/format';

type Opening =
    | { stage: 'reading' }
    | { stage: 'downloading'; share: number }
    | { stage: 'failed'; error: unknown }
    | { stage: 'ready'; pack: SongPackage; startMs: number };

interface Attempt {
    songId: string;
    lineId?: string;
    afresh: boolean;
    onRetry: (afresh: boolean) => void;
}

/** Trying again can't help. */
function isGone(error: unknown): boolean {
    return error instanceof AudioElsewhereError || (error instanceof ApiError && error.status === 404);
}

function Waiting({ share }: { share: number | null }) {
    if (share === null) {
        return (
            <View className="gap-2.5 p-5">
                {['w-4/5', 'w-3/5', 'w-2/3', 'w-3/4'].map((width) => (
                    <View key={width} className="gap-2.5 pb-4">
                        <Skeleton className={`h-8 ${width}`} />
                        <Skeleton className="h-3.5 w-2/5" />
                    </View>
                ))}
            </View>
        );
    }
    return (
        <View className="grow items-center justify-center gap-3 px-6">
            <ProgressRing label="Downloading the song" share={share} size={88}>
                <Text variant="headword">{Math.round(share * 100)}%</Text>
            </ProgressRing>
            <Text variant="headword">{share > 0 ? 'Downloading' : 'Getting the song ready'}</Text>
            <Text tone="muted" className="text-center">
                After this it plays offline.
            </Text>
        </View>
    );
}

function SongOpener({ songId, lineId, afresh, onRetry }: Attempt) {
    const store = useAppStore();
    const title = useAppSelector((state) => selectCatalogue(state).songs.find(({ id }) => id === songId)?.title);
    const [opening, setOpening] = useState<Opening>({ stage: 'reading' });

    useEffect(() => {
        const leaving = new AbortController();
        const onProgress = bundledSample(songId)
            ? undefined
            : (share: number) => setOpening({ stage: 'downloading', share });
        store.dispatch(openSong(songId, { afresh, signal: leaving.signal, onProgress })).then(
            (pack) => {
                const linked = pack.lines.find(({ id }) => id === lineId)?.startMs;
                setOpening({
                    stage: 'ready',
                    pack,
                    startMs: linked ?? selectPreferences(store.getState()).resumeMs[songId] ?? 0,
                });
            },
            (error) => leaving.signal.aborted || setOpening({ stage: 'failed', error }),
        );
        return () => leaving.abort();
    }, [store, songId, lineId, afresh]);

    if (opening.stage === 'ready') {
        return <Player pack={opening.pack} startMs={opening.startMs} onRetry={() => onRetry(true)} />;
    }
    const retry = { label: 'Retry', onPress: () => onRetry(afresh) };
    return (
        <>
            <Header back title={title ?? 'Song'} />
            <Screen>
                {opening.stage !== 'failed' ? (
                    <Waiting share={opening.stage === 'downloading' ? opening.share : null} />
                ) : isOffline(opening.error) ? (
                    <EmptyState
                        icon="offline"
                        title="Connect to download this song"
                        detail="Once it is downloaded, it plays offline."
                        action={retry}
                    />
                ) : (
                    <EmptyState
                        icon="alert"
                        title="This song can’t be opened"
                        detail={errorMessage(opening.error)}
                        action={isGone(opening.error) ? { label: 'Go back', onPress: leaveScreen } : retry}
                    />
                )}
            </Screen>
        </>
    );
}

export function PlayerScreen() {
    const { id, line } = useLocalSearchParams<{ id: string; line?: string }>();
    const [{ tries, afresh }, setAttempt] = useState({ tries: 0, afresh: false });
    return (
        <SongOpener
            key={`${id} ${line} ${tries}`}
            songId={id}
            lineId={line}
            afresh={afresh}
            onRetry={(next) => setAttempt({ tries: tries + 1, afresh: next })}
        />
    );
}
