// Sort, status, level and song in one sheet. The list behind it follows each choice at once.
import type { Preferences } from '@song/core/records/preferences';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipChoice, ChipRow } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SongChoice } from '@/components/vocabulary/SongChoice';
import { describeFilter } from '@/components/vocabulary/wording';
import { RATING_NAMES } from '@/components/word/RatingRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setPreferences } from '@/store/preference-thunks';
import { selectPreferences } from '@/store/selectors';
import { NO_FILTERS, selectFilter, selectFilteredItems } from '@/store/vocabulary-selectors';
import { capitalise, plural } from '@/utils/format';
import { toggled } from '@/utils/toggled';

const SORTS = (['frequency', 'recent', 'alphabetical'] as const).map((value) => ({ value, label: capitalise(value) }));
const STATUSES = ['seen', 'learning', 'known'] as const;
const LEVELS = ['1', '2', '3', '4'] as const;

export function FilterSheet({ onClose }: { onClose: () => void }) {
    const dispatch = useAppDispatch();
    const sort = useAppSelector((state) => selectPreferences(state).vocabularySort);
    const filter = useAppSelector(selectFilter);
    const count = useAppSelector((state) => selectFilteredItems(state).length);
    const choose = (patch: Partial<Preferences>) => void dispatch(setPreferences(patch));
    const { statuses, levels, song } = filter;

    const footer = (
        <View className="flex-row gap-2.5">
            <Button
                kind="secondary"
                label="Clear"
                disabled={describeFilter(filter) === ''}
                onPress={() => choose(NO_FILTERS)}
            />
            <Button grow label={`Show ${plural(count, 'word')}`} onPress={onClose} />
        </View>
    );
    return (
        <Sheet open title="Sort and filter" footer={footer} onClose={onClose}>
            <Section title="Sort by">
                <ChipChoice
                    label="Sort by"
                    options={SORTS}
                    value={sort}
                    onChange={(vocabularySort) => choose({ vocabularySort })}
                />
            </Section>
            <Section title="Status">
                <ChipRow label="Status">
                    {STATUSES.map((status) => (
                        <Chip
                            key={status}
                            label={capitalise(status)}
                            selected={statuses.includes(status)}
                            onPress={() => choose({ vocabularyStatuses: toggled(statuses, status) })}
                        />
                    ))}
                </ChipRow>
            </Section>
            <Section title="Level">
                <ChipRow label="Level">
                    {LEVELS.map((level) => (
                        <Chip
                            key={level}
                            label={`${level} ${RATING_NAMES[level]}`}
                            selected={levels.includes(level)}
                            onPress={() => choose({ vocabularyLevels: toggled(levels, level) })}
                        />
                    ))}
                </ChipRow>
            </Section>
            <Section title="Song">
                <SongChoice value={song?.id ?? null} onChange={(vocabularySongId) => choose({ vocabularySongId })} />
            </Section>
        </Sheet>
    );
}
