// A table kept as one sorted string and searched in place, so that opening a pack parses nothing.
// A row is a key and its items, split by tabs; an item is fields split by bars.

export type Item = (string | number)[];

const [TAB, NEWLINE, BAR] = ['\t', '\n', '|'].map((separator) => separator.charCodeAt(0));

function clean(field: string | number): string {
    return String(field).replace(/[\t\n|]/g, ' ');
}

export function buildTable(rows: Iterable<[key: string, items: Item[]]>): string {
    return [...rows]
        .map(([key, items]) => `${clean(key)}\t${items.map((item) => item.map(clean).join('|')).join('\t')}\n`)
        .sort()
        .join('');
}

/** Reads the items that start at `start`, up to the end of their row. */
function readItems(table: string, start: number): string[][] {
    const items: string[][] = [];
    let item: string[] = [];
    for (let from = start, at = start; at < table.length; at++) {
        const code = table.charCodeAt(at);
        if (code === BAR || code <= NEWLINE) {
            item.push(table.slice(from, at));
            from = at + 1;
        }
        if (code <= NEWLINE) {
            items.push(item);
            item = [];
        }
        if (code === NEWLINE) {
            break;
        }
    }
    return items;
}

/** A binary search over characters: it lands inside a row, and steps back to that row's start. */
function findRow(table: string, key: string): number {
    let low = 0;
    let high = table.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        let start = middle;
        while (start > 0 && table.charCodeAt(start - 1) !== NEWLINE) {
            start--;
        }
        let at = 0;
        while (at < key.length && key.charCodeAt(at) === table.charCodeAt(start + at)) {
            at++;
        }
        const order = (at < key.length ? key.charCodeAt(at) : TAB) - table.charCodeAt(start + at);
        if (order === 0) {
            return start;
        }
        if (order < 0) {
            high = start;
        } else {
            low = middle + 1;
        }
    }
    return -1;
}

export function findItems(table: string, key: string): string[][] {
    const start = findRow(table, key);
    return start < 0 ? [] : readItems(table, start + key.length + 1);
}

/** Gives some rows new items. A key that the table lacks is ignored. */
export function replaceRows(table: string, rows: Iterable<[key: string, items: Item[]]>): string {
    const found = [...rows].map((row) => ({ row, start: findRow(table, row[0]) })).filter(({ start }) => start >= 0);
    const parts: string[] = [];
    let from = 0;
    for (const { row, start } of found.sort((a, b) => a.start - b.start)) {
        parts.push(table.slice(from, start), buildTable([row]));
        from = table.indexOf('\n', start) + 1;
    }
    return [...parts, table.slice(from)].join('');
}

export function* readTable(table: string): Generator<[key: string, items: string[][]]> {
    for (let start = 0; start < table.length; start = table.indexOf('\n', start) + 1 || table.length) {
        const tab = table.indexOf('\t', start);
        yield [table.slice(start, tab), readItems(table, tab + 1)];
    }
}
