// An imported song's lines, each of which opens to be corrected.
import { deleteLine, editLine } from '@song/core/import/edit-lines';
import type { Lexicon } from '@song/core/lexicon/types';
import type { Line, SongPackage } from '@song/core/song/schema';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { LineSheet } from '@/components/import/LineSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { leaveScreen } from '@/components/ui/Header';
import { Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { hideToast, showToast } from '@/components/ui/Toast';
import { stopClip } from '@/services/audio/clips';
import { loadLexicon } from '@/services/lexicon';
import { useAppDispatch } from '@/store/hooks';
import { saveLyrics } from '@/store/import-thunks';
import { openSong } from '@/store/songs-thunks';
import { clockTime, errorMessage } from '@/utils/format';

function Lines({ opened }: { opened: SongPackage }) {
    const dispatch = useAppDispatch();
    const [pack, setPack] = useState(opened);
    const [line, setLine] = useState<Line | null>(null);

    useEffect(() => hideToast, []);

    function close() {
        stopClip();
        setLine(null);
    }

    async function keep(next: SongPackage) {
        await dispatch(saveLyrics(next));
        setPack(next);
        close();
    }

    const change = async (rule: (lexicon: Lexicon) => SongPackage) =>
        keep(rule(await loadLexicon(pack.song.lang, pack.native)));

    async function remove(id: string) {
        await change((lexicon) => deleteLine(pack, id, lexicon));
        const undo = () => keep(pack).catch((error) => showToast({ message: errorMessage(error) }));
        showToast({ message: 'Line deleted', above: 0, action: { label: 'Undo', onPress: undo } });
    }

    return (
        <>
            <View className="gap-1">
                <Text role="heading" aria-level={2} variant="title" lang={pack.song.lang}>
                    {pack.song.title}
                </Text>
                <Text tone="muted">Tap a line to correct it or add a translation.</Text>
            </View>
            <RowGroup>
                {pack.lines.map((each) => (
                    <Row
                        key={each.id}
                        label={each.text}
                        detail={each.glossed ? `Word by word: ${each.translation}` : each.translation}
                        value={clockTime(each.startMs)}
                        onPress={() => {
                            hideToast();
                            setLine(each);
                        }}
                    />
                ))}
            </RowGroup>
            {line && (
                <LineSheet
                    line={line}
                    onSave={(edit) => change((lexicon) => editLine(pack, line.id, edit, lexicon))}
                    onDelete={() => remove(line.id)}
                    onClose={close}
                />
            )}
        </>
    );
}

export function EditLyricsScreen() {
    const dispatch = useAppDispatch();
    const { id } = useLocalSearchParams<{ id: string }>();
    const [opened, setOpened] = useState<SongPackage | string | null>(null);

    useEffect(() => {
        dispatch(openSong(id)).then(
            (pack) => setOpened(pack.song.source === 'import' ? pack : 'Only imported songs can be edited.'),
            (error) => setOpened(errorMessage(error)),
        );
    }, [dispatch, id]);

    return (
        <ScrollScreen>
            <Stack.Screen options={{ title: 'Edit lyrics' }} />
            {opened === null ? (
                <Skeleton className="h-48" />
            ) : typeof opened === 'string' ? (
                <EmptyState
                    icon="alert"
                    title="These lyrics can’t be edited"
                    detail={opened}
                    action={{ label: 'Go back', onPress: leaveScreen }}
                />
            ) : (
                <Lines opened={opened} />
            )}
        </ScrollScreen>
    );
}
