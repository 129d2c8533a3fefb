// Compacts the journal while the learner is doing nothing, so that no save waits for it.
import type { Database } from './database';

const JOURNAL_WORTH_FOLDING = 200;
const QUIET_MS = 20_000;

export function compactWhenQuiet(database: Database): void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    database.subscribe(({ snapshot }) => {
        clearTimeout(timer);
        if (snapshot.journal.length >= JOURNAL_WORTH_FOLDING) {
            // A failed compaction changes nothing, and the next save brings another try.
            timer = setTimeout(() => void database.compact().catch(() => undefined), QUIET_MS);
        }
    });
}
