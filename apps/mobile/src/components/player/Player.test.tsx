import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import * as Speech from 'expo-speech';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loadVoices } from '@/services/audio/pronounce';
import { storeSong } from '@/services/songs/song-files';
import { store } from '@/store';
import { saveProfile, saveSong } from '@/store/library-thunks';
import { selectCard, selectItem, selectStatus } from '@/store/selectors';
import { players } from '@/testing/fake-audio';
import { packageOf } from '@song/core/song/testing/song-package';

import { LyricLayout } from './lyric-layout';

const pack = packageOf([
    [1000, 'Voy sin mirar atrás'],
    [5000, 'Sale el sol'],
]);

async function openPlayer() {
    await store.dispatch(saveProfile({ targetLang: 'es', nativeLang: 'en' }));
    await store.dispatch(saveSong(pack.song));
    await storeSong(pack, { audio: new Uint8Array(8), extension: 'mp3' });
    renderRouter('apps/mobile/src/app', { initialUrl: `/player/${pack.song.id}` });
    await waitFor(() => expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled(), { timeout: 10_000 });
}

test('a tap pauses the song and says the word, and a rating makes its card and resumes', async () => {
    jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([{ identifier: 'voice', language: 'es-ES' }]);
    loadVoices();
    await openPlayer();
    const song = players.at(-1);
    fireEvent.press(screen.getByRole('button', { name: 'Play' }));
    expect(song.playing).toBe(true);

    fireEvent.press(screen.getByLabelText('mirar, not rated'));
    expect(screen.getByText('meaning of mirar')).toBeOnTheScreen();
    expect(song.playing).toBe(false);
    await waitFor(() =>
        expect(Speech.speak).toHaveBeenCalledWith('mirar', expect.objectContaining({ voice: 'voice' })),
    );

    fireEvent.press(screen.getByLabelText('2, Shaky'));
    await screen.findByLabelText('mirar, rated 2');
    expect([selectStatus(store.getState(), 'es:mirar'), song.playing]).toEqual(['2', true]);
    expect(selectCard(store.getState(), 'es:mirar')).toBeTruthy();
});

test('a hold and a drag back select a phrase', async () => {
    // The test renderer has no layout, so each word is given 100 points of the first line.
    jest.spyOn(LyricLayout.prototype, 'lineAt').mockReturnValue(0);
    jest.spyOn(LyricLayout.prototype, 'wordNear').mockImplementation((_line, { x }) => Math.floor(x / 100));
    await openPlayer();
    act(() =>
        fireGestureHandler(getByGestureTestId('hold'), [
            { absoluteX: 350 },
            { absoluteX: 350 },
            { absoluteX: 150 },
            { absoluteX: 150 },
        ]),
    );

    fireEvent.press(screen.getByLabelText('Save phrase'));
    await screen.findByText('“sin mirar atrás” saved');
    expect(selectItem(store.getState(), 'es:“sin mirar atrás').status).toBe('1');
});
