// A song in a list: cover, title, badges, and the share of its words that the learner knows.
import type { Song } from '@song/core/song/schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SongCover } from '@/components/song/SongCover';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useKnownPercent } from '@/hooks/use-known-percent';
import { useAppSelector } from '@/store/hooks';
import { selectStoredSongIds } from '@/store/songs-slice';
import { capitalise } from '@/utils/format';

const ROW = 'flex-row items-center border-b border-border';

function Heading({ song, children }: { song: Song; children: ReactNode }) {
    return (
        <>
            <SongCover song={song} />
            <View className="flex-1 gap-1.5">
                <Text variant="title" lang={song.lang} numberOfLines={2}>
                    {song.title}
                </Text>
                {children}
            </View>
        </>
    );
}

function MenuButton({ song, onMenu }: SongRowProps) {
    return (
        <IconButton
            name="more"
            size={18}
            color="muted"
            className="-mr-3"
            label={`More for ${song.title}`}
            onPress={() => onMenu(song)}
        />
    );
}

interface SongRowProps {
    song: Song;
    onMenu: (song: Song) => void;
    /** One more badge. */
    note?: string;
}

export function SongRow({ song, onMenu, note }: SongRowProps) {
    const known = useKnownPercent(song);
    const stored = useAppSelector((state) => selectStoredSongIds(state)?.includes(song.id));
    const absent = !song.sample && stored === false;
    // An import that came by backup or sync has nothing to download.
    const silent = absent && song.source === 'import';
    const remote = absent && !silent;
    // A starter song has one thing to offer besides opening: removing its download.
    const hasMenu = song.source !== 'starter' || (stored && !song.sample);
    const genre = capitalise(song.genre ?? 'imported');
    const label = [
        song.title,
        song.level,
        genre,
        note,
        silent && 'No audio',
        `${known}% known`,
        remote && 'not downloaded',
    ];
    return (
        <View testID="song-row" className={ROW}>
            <Touchable
                aria-label={label.filter(Boolean).join(', ')}
                onPress={() => router.push(`/player/${song.id}`)}
                className="flex-1 flex-row items-center gap-3 py-3"
            >
                <Heading song={song}>
                    <View className="flex-row flex-wrap items-center gap-1.5">
                        <Badge kind="accent" label={song.level} />
                        <Badge label={genre} />
                        {note && <Badge kind={song.sample ? 'filled' : 'plain'} label={note} />}
                        {silent && <Badge label="No audio" />}
                        {remote && hasMenu && <Icon name="download" size={16} color="muted" />}
                    </View>
                </Heading>
                <View className="min-w-11 items-center">
                    <Text variant="headword" tone="link">
                        {known}%
                    </Text>
                    <Text variant="badge" tone="muted">
                        known
                    </Text>
                </View>
                {!hasMenu && (
                    <View className="-mx-3 w-11 items-center">
                        <Icon name={remote ? 'download' : 'forward'} size={18} color="muted" />
                    </View>
                )}
            </Touchable>
            {hasMenu && <MenuButton song={song} onMenu={onMenu} />}
        </View>
    );
}

/** A song that can't be played yet. `children` say why. */
export function UnfinishedSongRow({ song, onMenu, children }: SongRowProps & { children: ReactNode }) {
    return (
        <View testID="song-row" className={`${ROW} gap-3 py-3`}>
            <Heading song={song}>{children}</Heading>
            <MenuButton song={song} onMenu={onMenu} />
        </View>
    );
}

export function SongRowSkeleton() {
    return (
        <View className={`${ROW} gap-3 py-3`}>
            <Skeleton className="h-14 w-14" />
            <View className="flex-1 gap-2.5">
                <Skeleton className="h-4 w-3/5" />
                <Skeleton className="h-4 w-24" />
            </View>
        </View>
    );
}
