// Once the first screen is up, readies what the first song needs: the device's voices, and the sample's files.
// It also pauses whatever is sounding when headphones are unplugged.
import { requireOptionalNativeModule, type NativeModule } from 'expo';
import { useEffect } from 'react';

import { loadVoices } from '@/services/audio/pronounce';
import { silence } from '@/services/audio/sound';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCatalogue } from '@/store/songs-slice';
import { openSong } from '@/store/songs-thunks';

const AFTER_START_MS = 1000;

export function useSoundReady(): void {
    const dispatch = useAppDispatch();
    const sampleId = useAppSelector((state) => selectCatalogue(state).songs.find((song) => song.sample)?.id);

    useEffect(() => {
        // Only Android has the module, in modules/headphones.
        const headphones =
            requireOptionalNativeModule<InstanceType<typeof NativeModule<{ unplugged: () => void }>>>('Headphones');
        const listener = headphones?.addListener('unplugged', silence);
        return () => listener?.remove();
    }, []);

    useEffect(() => {
        const timer = setTimeout(() => {
            loadVoices();
            if (sampleId) {
                // A failure shows when the song is opened, which tries again.
                dispatch(openSong(sampleId)).catch(() => undefined);
            }
        }, AFTER_START_MS);
        return () => clearTimeout(timer);
    }, [dispatch, sampleId]);
}
