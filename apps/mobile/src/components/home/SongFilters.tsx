// The filter row: one level and one genre, each optional.
import { GENRES, LEVELS, type Genre, type Level, type Song } from '@song/core/song/schema';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { capitalise } from '@/utils/format';

export interface SongFilter {
    level: Level | null;
    genre: Genre | null;
}

export const NO_FILTER: SongFilter = { level: null, genre: null };

export function passes(song: Song, { level, genre }: SongFilter): boolean {
    return (!level || song.level === level) && (!genre || song.genre === genre);
}

interface ChoicesProps<Value> {
    label: string;
    values: readonly Value[];
    chosen: Value | null;
    onChange: (value: Value | null) => void;
}

function Choices<Value extends string>({ label, values, chosen, onChange }: ChoicesProps<Value>) {
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <View role="group" aria-label={label} className="flex-row gap-1.5 px-4">
                {values.map((value) => (
                    <Chip
                        key={value}
                        label={capitalise(value)}
                        selected={value === chosen}
                        onPress={() => onChange(value === chosen ? null : value)}
                    />
                ))}
            </View>
        </ScrollView>
    );
}

export function SongFilters({ filter, onChange }: { filter: SongFilter; onChange: (filter: SongFilter) => void }) {
    return (
        <View className="-mx-4 -my-2.5">
            <Choices
                label="Level"
                values={LEVELS}
                chosen={filter.level}
                onChange={(level) => onChange({ ...filter, level })}
            />
            <Choices
                label="Genre"
                values={GENRES}
                chosen={filter.genre}
                onChange={(genre) => onChange({ ...filter, genre })}
            />
        </View>
    );
}
