import { sampleLibrary } from '@song/core/records/testing/sample-library';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { storeSong } from '@/services/songs/song-files';
import { Database } from '@/storage/database';
import { deviceStore } from '@/storage/device-store';
import { store } from '@/store';
import { currentMoment } from '@/store/clock';
import { mergeIntoLibrary } from '@/store/library-thunks';
import { players } from '@/testing/fake-audio';
import { packageOf } from '@song/core/song/testing/song-package';

test('a round plays a card’s line, stores its grade in AsyncStorage, and skips on a swipe', async () => {
    const pack = packageOf([[2000, 'Hoy te canto']]);
    await storeSong({ ...pack, song: { ...pack.song, id: 'song-0' } }, { audio: new Uint8Array(8), extension: 'mp3' });
    await store.dispatch(
        mergeIntoLibrary(sampleLibrary({ words: 2, due: 2, songs: 1, statuses: ['1'] }, currentMoment())),
    );
    renderRouter('apps/mobile/src/app', { initialUrl: '/review' });

    fireEvent.press(await screen.findByLabelText('Review 2 cards', {}, { timeout: 10_000 }));
    fireEvent.press(await screen.findByText('Tap to reveal'));
    expect(screen.getByTestId('card-meaning')).toHaveTextContent('slowly');
    await waitFor(() => expect(players.at(-1)).toMatchObject({ playing: true, currentTime: 2 }));

    fireEvent.press(screen.getByLabelText('Good, 10 days'));
    await screen.findByText('Card 2 of 2');
    expect(players.at(-1).playing).toBe(false);
    const restarted = await new Database(deviceStore).readAll();
    expect(restarted.cards.get('es:bababa')?.intervalDays).toBe(10);

    act(() => fireGestureHandler(getByGestureTestId('card-swipe'), [{ translationX: 0 }, { translationX: -200 }]));
    expect(await screen.findByText('You recalled 1 of 1, and skipped 1.')).toBeOnTheScreen();
});
