import type { Song } from '@song/core/song/schema';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { MySongs } from '@/components/home/MySongs';
import { NO_FILTER, passes, SongFilters } from '@/components/home/SongFilters';
import { SongMenu } from '@/components/home/SongMenu';
import { StarterSongs } from '@/components/home/StarterSongs';
import { TodayCard } from '@/components/home/TodayCard';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectProfile, selectSongs } from '@/store/selectors';
import { listStoredSongs, refreshCatalogue } from '@/store/songs-thunks';

export function HomeScreen() {
    const dispatch = useAppDispatch();
    const profile = useAppSelector(selectProfile);
    const records = useAppSelector(selectSongs);
    const [filter, setFilter] = useState(NO_FILTER);
    const [menuSong, setMenuSong] = useState<Song | null>(null);
    const lang = profile?.targetLang;

    useFocusEffect(
        useCallback(() => {
            if (lang) {
                void dispatch(refreshCatalogue(lang));
                void dispatch(listStoredSongs());
            }
        }, [dispatch, lang]),
    );

    if (!profile) {
        return null;
    }
    const own = records.filter((song) => song.lang === lang && song.source !== 'starter');
    const shown = own.filter((song) => passes(song, filter));
    return (
        <>
            <ScrollScreen>
                <TodayCard />
                <SongFilters filter={filter} onChange={setFilter} />
                <MySongs songs={shown} filtered={shown.length < own.length} onMenu={setMenuSong} />
                <StarterSongs
                    profile={profile}
                    filter={filter}
                    onClearFilter={() => setFilter(NO_FILTER)}
                    onMenu={setMenuSong}
                />
                {/* Lets the last row scroll clear of the round button. */}
                <View className="h-8" />
            </ScrollScreen>
            <View role="complementary" pointerEvents="box-none" className="absolute inset-x-0 bottom-4 items-center">
                <View pointerEvents="box-none" className="w-full max-w-column items-end px-4">
                    <IconButton
                        name="add"
                        size={28}
                        color="on-accent"
                        label="Create a song"
                        className="h-14 w-14 bg-accent shadow-md"
                        onPress={() => router.push('/create')}
                    />
                </View>
            </View>
            {menuSong && <SongMenu song={menuSong} onClose={() => setMenuSong(null)} />}
        </>
    );
}
