import { live } from '@song/core/records/library';
import type { Grade } from '@song/core/records/schema';
import { sampleLibrary } from '@song/core/records/testing/sample-library';
import { AGAIN, EASY, GOOD, HARD } from '@song/core/scheduling/scheduler';
import { expect, it } from 'vitest';

import { MemoryStore } from '@/storage/testing/memory-store';

import { currentMoment } from './clock';
import { saveProfile } from './library-thunks';
import { selectRound } from './review-slice';
import { gradeTurn, leaveRound, startRound, swipeCard, undoTurn } from './review-thunks';
import { selectDueCount, selectSaveError, selectStreak, selectTodayProgress } from './selectors';
import { openStore } from './testing/open-store';

type App = Awaited<ReturnType<typeof openStore>>;

async function inRound() {
    const app = await openStore(sampleLibrary({ words: 5, due: 5, statuses: ['1'], dailyGoal: 5 }, currentMoment()));
    await app.dispatch(startRound());
    return app;
}

const restart = ({ disk }: App) => openStore({}, new MemoryStore(new Map(disk.values)));
const records = ({ getState }: App) => getState().library.records;
const logsOf = (app: App) => [...records(app).logs.values()].flatMap((month) => [...month.values()].filter(live));

const ROUND: (Grade | 'undo')[] = [GOOD, AGAIN, HARD, 'undo', EASY, GOOD, GOOD, GOOD];

it.each(ROUND.map((_step, index) => index))('loses nothing when write %i of a round fails', async (failing) => {
    const app = await inRound();
    for (const [index, step] of ROUND.entries()) {
        const act = () => app.dispatch(step === 'undo' ? undoTurn() : gradeTurn(step));
        if (index === failing) {
            const before = selectRound(app.getState());
            app.disk.beforeKey = () => {
                throw new Error('database or disk is full (code 13 SQLITE_FULL)');
            };
            await act();
            expect(selectSaveError(app.getState())).toMatch(/storage is full/);
            expect(selectRound(app.getState())).toEqual(before);
            expect(records(await restart(app))).toEqual(records(app));
            app.disk.beforeKey = () => {};
        }
        await act();
        const restarted = await restart(app);
        expect(logsOf(restarted)).toHaveLength(
            selectRound(app.getState())?.turns.filter(({ answer }) => answer).length ?? -1,
        );
        for (const card of records(restarted).cards.values()) {
            expect(card.reps - 2).toBe(logsOf(restarted).filter(({ cardId }) => cardId === card.id).length);
        }
    }
    const state = (await restart(app)).getState();
    expect([selectStreak(state), selectDueCount(state)]).toEqual([1, 0]);
});

it('takes a double tap as one grade', async () => {
    const app = await inRound();
    await Promise.all([app.dispatch(gradeTurn(GOOD)), app.dispatch(gradeTurn(GOOD))]);
    expect(logsOf(app)).toHaveLength(1);
});

it('undoes an early grade together with the same card’s later one, and no other', async () => {
    const app = await inRound();
    const [{ cardId }] = selectRound(app.getState())?.turns ?? [];
    const before = records(app).cards.get(cardId);
    for (const grade of [AGAIN, GOOD, GOOD, GOOD, GOOD, EASY] as const) {
        await app.dispatch(gradeTurn(grade));
    }
    await app.dispatch(undoTurn(0));
    expect(records(app).cards.get(cardId)).toEqual({ ...before, updatedAt: expect.any(Number) });
    expect(selectTodayProgress(app.getState())).toEqual({ reviewed: 4, goal: 5, met: false });
    expect(selectRound(app.getState())).toMatchObject({ position: 0, turns: { length: 5 } });
});

it('stores nothing for swipes, and leaves such a round without a summary', async () => {
    const app = await inRound();
    const before = new Map(app.disk.values);
    app.dispatch(swipeCard(1));
    app.dispatch(leaveRound());
    expect([selectRound(app.getState()), app.disk.values]).toEqual([null, before]);
});

it('keeps cards apart by language, and shares the day’s count', async () => {
    const app = await inRound();
    await app.dispatch(gradeTurn(GOOD));
    await app.dispatch(saveProfile({ targetLang: 'fr' }));
    const state = app.getState();
    expect([selectRound(state), selectDueCount(state), selectTodayProgress(state).reviewed]).toEqual([null, 0, 1]);
});
