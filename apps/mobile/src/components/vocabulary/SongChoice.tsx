// Picks a song to filter by. With many songs it shows a few, and a search finds the rest.
import { searchFold } from '@song/core/text/fold';
import { useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/Field';
import { useAppSelector } from '@/store/hooks';
import { selectSongsOfLanguage } from '@/store/vocabulary-selectors';

const SHOWN = 8;
const LONGEST_TITLE = 30;

const shortened = (title: string) => (title.length > LONGEST_TITLE ? `${title.slice(0, LONGEST_TITLE - 1)}…` : title);

export function SongChoice({ value, onChange }: { value: string | null; onChange: (id: string | null) => void }) {
    const songs = useAppSelector(selectSongsOfLanguage);
    const [query, setQuery] = useState('');
    const found = songs.filter(({ title }) => searchFold(title).includes(searchFold(query.trim()))).slice(0, SHOWN);
    const shown = songs.filter((song) => song.id === value || found.includes(song));
    return (
        <>
            {songs.length > SHOWN && (
                <SearchField label={`Search ${songs.length} songs`} value={query} onChangeText={setQuery} />
            )}
            <ChipRow label="Song" role="radiogroup">
                <Chip role="radio" label="All songs" selected={value === null} onPress={() => onChange(null)} />
                {shown.map(({ id, title }) => (
                    <Chip
                        key={id}
                        role="radio"
                        label={shortened(title)}
                        selected={id === value}
                        onPress={() => onChange(id)}
                    />
                ))}
            </ChipRow>
        </>
    );
}
