// Everything stored carries the version of its format, and is brought up to date as it is read.
export type Tables = Record<string, unknown>;
export type Migration = (tables: Tables) => Tables;

/** Entry N takes version N + 1 to N + 2. Append to the list; never edit an entry. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {
    constructor() {
        super('This data was saved by a newer version of the app. Update the app to open it.');
    }
}

export function migrate(tables: Tables, version: number, migrations = MIGRATIONS): Tables {
    if (version > migrations.length + 1) {
        throw new NewerFormatError();
    }
    return migrations.slice(version - 1).reduce((current, step) => step(current), tables);
}
