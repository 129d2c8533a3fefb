import { sampleLibrary } from '@song/core/records/testing/sample-library';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { store } from '@/store';
import { currentMoment } from '@/store/clock';
import { mergeIntoLibrary } from '@/store/library-thunks';

test('the list is searched and filtered, and a swipe deletes a word until it is undone', async () => {
    await store.dispatch(mergeIntoLibrary(sampleLibrary({ words: 6 }, currentMoment())));
    renderRouter('apps/mobile/src/app', { initialUrl: '/vocabulary' });
    await screen.findByText('6 words', {}, { timeout: 10_000 });

    fireEvent.changeText(screen.getByLabelText('Search words'), 'ENKI');
    await screen.findByText('1 of 6 words');
    expect(screen.getByTestId('row-word')).toHaveTextContent('énkiwe');
    act(() =>
        fireGestureHandler(getByGestureTestId('row-swipe'), [
            { y: 10, translationX: 0 },
            { y: 10, translationX: -200 },
        ]),
    );
    await screen.findByText('Deleted “énkiwe”');
    fireEvent.press(screen.getByLabelText('Show all words'));
    await screen.findByText('5 words');
    fireEvent.press(screen.getByLabelText('Undo'));
    await screen.findByText('6 words');

    fireEvent.press(screen.getByLabelText('Sort and filter'));
    fireEvent.press(await screen.findByLabelText('Learning'));
    fireEvent.press(await screen.findByLabelText('Show 4 words'));
    expect(screen.getAllByTestId('row-word')).toHaveLength(4);
});
