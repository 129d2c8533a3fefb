// The catalogue for the target language and accent.
import type { Profile } from '@song/core/records/schema';
import type { Song } from '@song/core/song/schema';
import { View } from 'react-native';

import { passes, type SongFilter } from '@/components/home/SongFilters';
import { SongRow, SongRowSkeleton } from '@/components/home/SongRow';
import { languageName } from '@/components/profile/language-name';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCatalogue } from '@/store/songs-slice';
import { refreshCatalogue } from '@/store/songs-thunks';

interface StarterSongsProps {
    profile: Profile;
    filter: SongFilter;
    onClearFilter: () => void;
    onMenu: (song: Song) => void;
}

export function StarterSongs({ profile: { targetLang, accent }, filter, onClearFilter, onMenu }: StarterSongsProps) {
    const dispatch = useAppDispatch();
    const { songs, complete, stale } = useAppSelector(selectCatalogue);
    const shown = songs.filter((song) => passes(song, filter));
    return (
        <Section title={`Starter songs in ${languageName(targetLang, accent)}`}>
            <View testID="starter-songs" className="-mt-2">
                {shown.map((song) => (
                    <SongRow key={song.id} song={song} onMenu={onMenu} note={song.sample ? 'Sample' : undefined} />
                ))}
                {!complete && !stale && [0, 1, 2].map((row) => <SongRowSkeleton key={row} />)}
            </View>
            {!complete && stale && (
                <Notice
                    icon="offline"
                    message="Connect to see more songs."
                    action={{ label: 'Retry', onPress: () => dispatch(refreshCatalogue(targetLang)) }}
                />
            )}
            {complete && shown.length === 0 && (
                <EmptyState
                    title="No starter songs match this filter"
                    action={{ label: 'Clear filter', onPress: onClearFilter }}
                />
            )}
        </Section>
    );
}
