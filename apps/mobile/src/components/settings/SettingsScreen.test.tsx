import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { renderRouter } from 'expo-router/testing-library';

import { store } from '@/store';
import { saveProfile } from '@/store/library-thunks';
import { selectProfile } from '@/store/selectors';

function permit(granted) {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
    Notifications.getPermissionsAsync.mockResolvedValue({ granted });
}

test('a refused reminder is explained, and an allowed one is scheduled daily', async () => {
    permit(false);
    await store.dispatch(saveProfile({ targetLang: 'es', nativeLang: 'en' }));
    renderRouter('apps/mobile/src/app', { initialUrl: '/settings' });
    fireEvent(await screen.findByLabelText('Daily reminder', {}, { timeout: 10_000 }), 'valueChange', true);
    await screen.findByText(/Notifications are turned off/);
    expect(selectProfile(store.getState()).reminderTime).toBeNull();

    permit(true);
    fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', true);
    fireEvent.press(await screen.findByLabelText('Increase reminder time'));
    const daily = expect.objectContaining({
        trigger: expect.objectContaining({ type: 'daily', hour: 19, minute: 30 }),
    });
    await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(daily));

    fireEvent.press(screen.getByLabelText('Stats'));
    expect(await screen.findByLabelText('Known words: 0')).toBeOnTheScreen();
});
