// Opens the song at the card's line. The round waits in the store.
import type { VocabItem } from '@song/core/records/schema';
import { router } from 'expo-router';

import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/store/hooks';
import { selectSongsOfLanguage } from '@/store/vocabulary-selectors';

export function SourceLink({ item: { firstSongId: id, firstLineId: line } }: { item: VocabItem }) {
    const title = useAppSelector((state) => selectSongsOfLanguage(state).find((song) => song.id === id)?.title);
    if (title === undefined) {
        return null;
    }
    return (
        <TextButton
            icon="note"
            label={`Open in “${title}”`}
            onPress={() => router.push({ pathname: '/player/[id]', params: { id, line } })}
        />
    );
}
