// One learner's library and clock, for tests of the rules.
import { type Moment, momentAt } from '../../progress/calendar';
import { progressOn, streakOn } from '../../progress/streak';
import { answerCard, GOOD } from '../../scheduling/scheduler';
import { rate } from '../../vocabulary/edits';
import { type Change, combineChanges } from '../change';
import { withDerived } from '../derive';
import { editProfile } from '../edits';
import { applyChange, EMPTY_LIBRARY, type Library, recordsOf } from '../library';
import type { Grade, Rating } from '../schema';
import { applyUndo, type Undo, undoOf } from '../undo';
import { sungWord } from './sample-library';

/** `time` carries its zone, as in `2027-03-27T23:30+01:00`. */
export function momentOf(time: string): Moment {
    const now = Date.parse(time);
    return momentAt(now, (now - Date.parse(`${time.slice(0, 16)}Z`)) / 60_000);
}

let logCount = 0;

export class Learner {
    library = EMPTY_LIBRARY;
    moment = momentOf('2027-01-04T09:00+00:00');

    constructor(dailyGoal = 5) {
        this.setGoal(dailyGoal);
    }

    at(time: string): this {
        this.moment = momentOf(time);
        return this;
    }

    do(rule: (library: Library, moment: Moment) => Change): Undo {
        const change = rule(this.library, this.moment);
        const undo = undoOf(this.library, change);
        this.library = applyChange(this.library, withDerived(this.library, change, this.moment));
        return undo;
    }

    setGoal(dailyGoal: number): void {
        this.do((library, { now }) => editProfile(library, { targetLang: 'es', nativeLang: 'en', dailyGoal }, now));
    }

    rate(word: string, rating: Rating = '1'): Undo {
        return this.do((library, moment) => rate(library, [sungWord(word)], rating, moment));
    }

    grade(word: string, grade: Grade = GOOD): Undo {
        const answer = { cardId: `es:${word}`, grade, logId: `log-${logCount++}` };
        return this.do((library, moment) => answerCard(library, answer, moment));
    }

    /** Rates each word, if need be, and grades it Good. */
    review(words: string): this {
        for (const word of words.split(' ')) {
            this.rate(word);
            this.grade(word);
        }
        return this;
    }

    undo(undo: Undo): void {
        this.do((library, { now }) => applyUndo(library, undo, now));
    }

    item(word: string) {
        return this.library.items.get(`es:${word}`);
    }

    get streak(): number {
        return streakOn(this.library.days, this.moment.today);
    }

    get progress() {
        return progressOn(this.library.days, this.moment.today, this.library.profile?.dailyGoal ?? 0);
    }

    /** All that a sync would carry. */
    get records(): Change {
        return combineChanges([recordsOf(this.library)]);
    }
}
