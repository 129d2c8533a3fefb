// The button that opens the sort and filter sheet, and the line that says what the list shows.
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { FilterSheet } from '@/components/vocabulary/FilterSheet';
import { describeFilter, SORT_CAPTIONS } from '@/components/vocabulary/wording';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/selectors';
import { selectFilter } from '@/store/vocabulary-selectors';
import { plural } from '@/utils/format';

export function FilterButton() {
    const [open, setOpen] = useState(false);
    const filtering = describeFilter(useAppSelector(selectFilter)) !== '';
    return (
        <>
            <IconButton
                name="options"
                label="Sort and filter"
                color={filtering ? 'on-accent' : 'ink'}
                className={filtering ? 'border border-accent bg-accent' : 'border border-border'}
                onPress={() => setOpen(true)}
            />
            {open && <FilterSheet onClose={() => setOpen(false)} />}
        </>
    );
}

export function ListCaption({ shown, total }: { shown: number; total: number }) {
    const sort = useAppSelector((state) => selectPreferences(state).vocabularySort);
    const filter = useAppSelector(selectFilter);
    return (
        <View className="flex-row justify-between gap-4 px-4 py-2.5">
            <Text role="status" variant="caption" tone="muted">
                {shown === total ? plural(total, 'word') : `${shown.toLocaleString('en')} of ${plural(total, 'word')}`}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1 text-right">
                {describeFilter(filter) || SORT_CAPTIONS[sort]}
            </Text>
        </View>
    );
}
