// The learner's words: search, one sheet for sorting and filtering, and the list.
import { searchItems } from '@song/core/vocabulary/list';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { FilterButton, ListCaption } from '@/components/vocabulary/ListControls';
import { SavedWordSheet } from '@/components/vocabulary/SavedWordSheet';
import { useSearchWarmUp } from '@/components/vocabulary/use-search-warm-up';
import { ListSkeleton, WordList } from '@/components/vocabulary/WordList';
import { useFocusedSelector } from '@/hooks/use-focused-selector';
import { useNativeMeanings } from '@/hooks/use-native-language';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadWords } from '@/store/library-thunks';
import { setPreferences } from '@/store/preference-thunks';
import { selectWordsReady } from '@/store/selectors';
import { NO_FILTERS, selectFilteredItems, selectSortedItems } from '@/store/vocabulary-selectors';

export function VocabularyScreen() {
    const dispatch = useAppDispatch();
    const ready = useAppSelector(selectWordsReady);
    const all = useFocusedSelector(selectSortedItems);
    const filtered = useNativeMeanings(useFocusedSelector(selectFilteredItems));
    const [query, setQuery] = useState('');
    const [openId, setOpenId] = useState<string | null>(null);
    const shown = searchItems(filtered, query);
    useSearchWarmUp(filtered);

    useEffect(() => {
        void dispatch(loadWords());
    }, [dispatch]);

    function showAll() {
        setQuery('');
        void dispatch(setPreferences(NO_FILTERS));
    }

    return (
        <Screen>
            {ready && all.length === 0 ? (
                <EmptyState
                    icon="vocabulary"
                    title="No words yet"
                    detail="Words join this list as you hear them sung. Rate one to make it a card."
                    action={{ label: 'Find a song', onPress: () => router.navigate('/') }}
                />
            ) : (
                <>
                    <View className="flex-row items-center gap-2 px-4 pt-3">
                        <View className="flex-1">
                            <SearchField label="Search words" value={query} onChangeText={setQuery} />
                        </View>
                        <FilterButton />
                    </View>
                    {ready ? <ListCaption shown={shown.length} total={all.length} /> : <ListSkeleton />}
                    {ready && shown.length > 0 && <WordList items={shown} query={query} onOpen={setOpenId} />}
                    {ready && shown.length === 0 && (
                        <View>
                            <EmptyState
                                icon="search"
                                title="No words match"
                                action={{ label: 'Show all words', onPress: showAll }}
                            />
                        </View>
                    )}
                </>
            )}
            {openId && <SavedWordSheet id={openId} onClose={() => setOpenId(null)} />}
        </Screen>
    );
}
