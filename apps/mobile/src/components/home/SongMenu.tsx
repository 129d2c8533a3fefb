// What can be done with a song besides playing it.
import type { Song } from '@song/core/song/schema';
import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import type { AppThunk } from '@/store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSong } from '@/store/selectors';
import { selectStoredSongIds } from '@/store/songs-slice';
import { deleteOwnSong, removeDownload } from '@/store/songs-thunks';
import { errorMessage } from '@/utils/format';

export function SongMenu({ song, onClose }: { song: Song; onClose: () => void }) {
    const dispatch = useAppDispatch();
    const stored = useAppSelector((state) => selectStoredSongIds(state)?.includes(song.id));
    const playable = useAppSelector((state) => (selectSong(state, song.id)?.state ?? 'ready') === 'ready');
    const silent = stored === false && song.source === 'import';
    const [confirming, setConfirming] = useState(false);

    function run(removal: AppThunk<Promise<void>>) {
        onClose();
        dispatch(removal).catch((error) => showToast({ message: errorMessage(error) }));
    }

    function go(path: string) {
        onClose();
        router.push(path);
    }

    if (confirming) {
        return (
            <ConfirmSheet
                open
                title="Delete this song?"
                message={`“${song.title}” will be gone for good. The words you saved from it stay, and their cards will speak them.`}
                confirmLabel="Delete song"
                onConfirm={() => run(deleteOwnSong(song.id))}
                onClose={onClose}
            />
        );
    }
    return (
        <Sheet open title={song.title} onClose={onClose}>
            <RowGroup>
                {silent && (
                    <Row
                        icon="file"
                        label="Import it again"
                        detail="Its audio is not on this device."
                        onPress={() => go('/import')}
                    />
                )}
                {playable && !silent && (
                    <Row
                        icon="play"
                        label={stored ? 'Open' : 'Download and open'}
                        onPress={() => go(`/player/${song.id}`)}
                    />
                )}
                {stored && song.source === 'import' && (
                    <Row icon="edit" label="Edit lyrics" onPress={() => go(`/edit/${song.id}`)} />
                )}
                {stored && song.source !== 'import' && (
                    <Row
                        icon="offline"
                        label="Remove download"
                        detail="Its cards will speak their words until you download it again."
                        onPress={() => run(removeDownload(song.id))}
                    />
                )}
                {song.source !== 'starter' && (
                    <Row destructive icon="trash" label="Delete song" onPress={() => setConfirming(true)} />
                )}
            </RowGroup>
        </Sheet>
    );
}
