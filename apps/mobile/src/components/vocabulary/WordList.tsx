// The scrolling list of words. A swipe to the left deletes one, with undo.
import type { VocabItem } from '@song/core/records/schema';
import { useEffect, useRef } from 'react';
import { Animated, FlatList, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDeleteWord } from '@/components/vocabulary/use-delete-word';
import { useRowSwipe } from '@/components/vocabulary/use-row-swipe';
import { WordRow } from '@/components/vocabulary/WordRow';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/selectors';
import { selectFilter } from '@/store/vocabulary-selectors';

/** A row's two lines grow with the text setting; its padding and the gap below it don't. */
const TEXT_HEIGHT = 44;
const SPACE_AROUND = 32;
/** The header, the search field and the tabs. */
const FRAME_HEIGHT = 200;

export function ListSkeleton() {
    return (
        <View role="progressbar" aria-label="Loading words" className="gap-2.5 px-4 pt-9">
            {[0, 1, 2, 3, 4].map((row) => (
                <View key={row} className="gap-2 rounded-card bg-card p-3.5">
                    <Skeleton className="h-4 w-28" />
                    <Skeleton className="h-3.5 w-44" />
                </View>
            ))}
        </View>
    );
}

function DeleteBackdrop() {
    return (
        <View
            aria-hidden
            className="absolute inset-x-4 bottom-2.5 top-0 flex-row items-center justify-end gap-1.5 rounded-card border border-error px-4"
        >
            <Icon name="trash" size={20} color="error" />
            <Text variant="action" tone="error">
                Delete
            </Text>
        </View>
    );
}

interface WordListProps {
    items: readonly VocabItem[];
    query: string;
    onOpen: (id: string) => void;
}

export function WordList({ items, query, onOpen }: WordListProps) {
    const remove = useDeleteWord();
    const sort = useAppSelector((state) => selectPreferences(state).vocabularySort);
    const filter = JSON.stringify(useAppSelector(selectFilter));
    const { fontScale, height: windowHeight } = useWindowDimensions();
    const height = Math.round(TEXT_HEIGHT * fontScale + SPACE_AROUND);
    const list = useRef<FlatList<VocabItem>>(null);
    const scrolled = useRef(0);

    const { gesture, shift, dragged } = useRowSwipe({
        rowAt: (y) => items[Math.floor((scrolled.current + y) / height)],
        onSwipe: remove,
    });

    useEffect(() => {
        if (scrolled.current > 0) {
            list.current?.scrollToOffset({ offset: 0, animated: false });
        }
    }, [query, sort, filter]);

    function renderRow({ item }: { item: VocabItem }) {
        const row = <WordRow item={item} onOpen={onOpen} onDelete={remove} />;
        return (
            <View className="px-4 pb-2.5" style={{ height }}>
                {item.id === dragged?.id ? (
                    <>
                        <DeleteBackdrop />
                        <Animated.View style={{ flex: 1, transform: [{ translateX: shift }] }}>{row}</Animated.View>
                    </>
                ) : (
                    row
                )}
            </View>
        );
    }

    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View collapsable={false} style={{ flex: 1 }}>
                    <FlatList
                        ref={list}
                        data={items}
                        renderItem={renderRow}
                        // By place, so that a search changes the text of the rows on screen and builds none.
                        keyExtractor={(_item, index) => String(index)}
                        getItemLayout={(_items, index) => ({ length: height, offset: height * index, index })}
                        initialNumToRender={Math.ceil((windowHeight - FRAME_HEIGHT) / height)}
                        windowSize={3}
                        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
                        scrollEventThrottle={16}
                        keyboardShouldPersistTaps="handled"
                        keyboardDismissMode="on-drag"
                    />
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}
