// The chip rows of the Create form.
import { GENRES, LEVELS, type Genre, type Level } from '@song/core/song/schema';
import type { Topic } from '@song/core/writing/topics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipChoice } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { capitalise } from '@/utils/format';

interface ChoiceProps<Value> {
    value: Value;
    onChange: (value: Value) => void;
}

const named = <Value extends string>(values: readonly Value[]) =>
    values.map((value) => ({ value, label: capitalise(value) }));

function Labelled({ label, children }: { label: string; children: ReactNode }) {
    return (
        <View>
            <Text variant="label">{label}</Text>
            {children}
        </View>
    );
}

export function GenreChoice(props: ChoiceProps<Genre>) {
    return (
        <Labelled label="Genre">
            <ChipChoice label="Genre" options={named(GENRES)} {...props} />
        </Labelled>
    );
}

export function LevelChoice(props: ChoiceProps<Level | null>) {
    return (
        <Labelled label="Level">
            <ChipChoice label="Level" options={[{ value: null, label: 'Any' }, ...named(LEVELS)]} {...props} />
        </Labelled>
    );
}

export function TopicChoice({
    topics,
    unmatched,
    ...props
}: ChoiceProps<Topic | null> & { topics: Topic[]; unmatched: boolean }) {
    return (
        <Labelled label="Topic">
            <ChipChoice label="Topic" options={named(topics)} {...props} />
            <Text role={unmatched ? 'alert' : undefined} variant="caption" tone={unmatched ? 'error' : 'muted'}>
                {unmatched
                    ? 'The built-in writer has no lines about that. Pick one of its topics.'
                    : 'Your description picks one of the built-in writer’s topics.'}
            </Text>
        </Labelled>
    );
}
