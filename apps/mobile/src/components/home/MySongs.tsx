// The learner's created and imported songs in the target language.
import type { SongRecord } from '@song/core/records/schema';
import type { Song } from '@song/core/song/schema';
import { router } from 'expo-router';
import { View } from 'react-native';

import { JobStatus } from '@/components/create/JobStatus';
import { SongRow, UnfinishedSongRow } from '@/components/home/SongRow';
import { ImportStatus } from '@/components/import/ImportStatus';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useState } from 'react';

/** Enough to reach the newest, without pushing the starter songs out of sight. */
const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

interface MySongsProps {
    songs: SongRecord[];
    filtered: boolean;
    onMenu: (song: Song) => void;
}

function OwnSong({ song, onMenu }: { song: SongRecord; onMenu: MySongsProps['onMenu'] }) {
    if (song.state === 'ready') {
        return (
            <SongRow
                song={song}
                onMenu={onMenu}
                note={
                    song.source === 'generated' && song.reachedRatio !== null
                        ? `${Math.round(song.reachedRatio)}% new`
                        : undefined
                }
            />
        );
    }
    return (
        <UnfinishedSongRow song={song} onMenu={onMenu}>
            <JobStatus song={song} />
        </UnfinishedSongRow>
    );
}

export function MySongs({ songs, filtered, onMenu }: MySongsProps) {
    const [shown, setShown] = useState(FIRST_SHOWN);
    return (
        <Section title="My songs">
            <ImportStatus />
            <View testID="my-songs">
                {songs.slice(0, shown).map((song) => (
                    <OwnSong key={song.id} song={song} onMenu={onMenu} />
                ))}
                {songs.length > shown && (
                    <TextButton
                        label={`Show more (${songs.length - shown})`}
                        onPress={() => setShown(shown + MORE_SHOWN)}
                    />
                )}
                {songs.length === 0 && filtered && <Text tone="muted">None of your songs match this filter.</Text>}
                {songs.length === 0 && !filtered && (
                    <RowGroup>
                        <Row
                            icon="note"
                            label="Create or import your first song"
                            onPress={() => router.push('/create')}
                        />
                    </RowGroup>
                )}
            </View>
        </Section>
    );
}
