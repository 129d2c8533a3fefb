import { sampleLibrary, sungWord } from '@song/core/records/testing/sample-library';
import { expect, it } from 'vitest';

import { MemoryStore } from '@/storage/testing/memory-store';

import { currentMoment } from './clock';
import { deleteSong, mergeIntoLibrary, repairLibrary, saveProfile, undo, updateSong } from './library-thunks';
import { setPreferences } from './preference-thunks';
import * as select from './selectors';
import { openStore } from './testing/open-store';
import { rateWords } from './vocabulary-thunks';

const fail = () => {
    throw new Error('I/O error');
};

it('has no profile before onboarding, and stores none that is invalid', async () => {
    const { dispatch, getState, disk } = await openStore();
    expect(await dispatch(saveProfile({ targetLang: 'es', nativeLang: 'en', dailyGoal: 4 }))).toBeNull();
    expect(select.selectSaveError(getState())).toMatch(/dailyGoal/);
    expect([select.selectProfile(getState()), disk.values.size]).toEqual([null, 0]);

    await dispatch(saveProfile({ targetLang: 'es', nativeLang: 'en' }));
    expect(select.selectProfile((await openStore({}, disk)).getState())).toMatchObject({ dailyGoal: 20, accent: null });
});

it('shows a preference at once, and takes it back if it can’t be stored', async () => {
    const { dispatch, getState, disk } = await openStore();
    await dispatch(setPreferences({ speed: 0.75 }));
    disk.beforeKey = fail;
    const saving = dispatch(setPreferences({ theme: 'dark' }));
    expect(select.selectPreferences(getState()).theme).toBe('dark');
    expect(await saving).toBe(false);
    expect(select.selectPreferences(getState())).toMatchObject({ theme: 'system', speed: 0.75 });
});

it('rates many words in one step, says how many the goal still needs, and undoes them', async () => {
    const { dispatch, getState } = await openStore(sampleLibrary({ dailyGoal: 5 }, currentMoment()));
    const step = await dispatch(rateWords([sungWord('sol'), sungWord('mar')], '3'));
    expect(select.selectFamiliarLemmaIds(getState()).sort()).toEqual(['es:mar', 'es:sol']);
    expect(select.selectWordsShortOfGoal(getState())).toBe(3);
    await dispatch(undo(step!));
    expect([select.selectItem(getState(), 'es:sol'), select.selectDueCount(getState())]).toEqual([null, 0]);
});

it('keeps a deleted song deleted when a late update arrives, and keeps its words', async () => {
    const { dispatch, getState } = await openStore(sampleLibrary({ songs: 1, words: 1 }, currentMoment()));
    await dispatch(deleteSong('song-0'));
    await dispatch(updateSong('song-0', { state: 'failed' }));
    expect([select.selectSongs(getState()), select.selectDueCount(getState())]).toEqual([[], 1]);
});

it('merges a whole history, and finds the streak in it', async () => {
    const { logs, ...history } = sampleLibrary({ words: 600, logs: 1500, days: 60 }, currentMoment());
    const { dispatch, disk } = await openStore();
    await dispatch(mergeIntoLibrary(history));
    await dispatch(mergeIntoLibrary({ logs }));
    expect(select.selectStreak((await openStore({}, disk)).getState())).toBe(60);
});

it('shows an unreadable, newer or damaged store as an error, and repairs only damage', async () => {
    const broken = Object.assign(new MemoryStore(), { read: fail });
    expect(select.selectLoadFailure((await openStore({}, broken)).getState())?.kind).toBe('unreadable');

    for (const [text, kind, afterRepair] of [
        ['{"version":99,"tables":{}}', 'newer', 'error'],
        ['{"vers', 'damaged', 'ready'],
    ]) {
        const { dispatch, getState, disk } = await openStore(
            {},
            new MemoryStore(new Map([['records/0/journal/0', text]])),
        );
        expect(select.selectLoadFailure(getState())?.kind).toBe(kind);
        await dispatch(repairLibrary());
        expect(select.selectLibraryStatus(getState())).toBe(afterRepair);
        expect([...disk.values.values()]).toContain(text);
    }
});
