// A table kept as one sorted string and searched in place, so that opening a pack only finds where its rows start.
// A row is a key and its items, split by tabs; an item is fields split by bars.

export type Item = (string | number)[];

export interface Table {
    text: string;
    starts: number[];
}

const [TAB, NEWLINE, BAR] = ['\t', '\n', '|'].map((separator) => separator.charCodeAt(0));

function clean(field: string | number): string {
    return String(field).replace(/[\t\n|]/g, ' ');
}

export function writeTable(rows: Iterable<[key: string, items: Item[]]>): string {
    return [...rows]
        .map(([key, items]) => `${clean(key)}\t${items.map((item) => item.map(clean).join('|')).join('\t')}\n`)
        .sort()
        .join('');
}

export function openTable(text: string): Table {
    const starts: number[] = [];
    for (let start = 0; start < text.length; start = text.indexOf('\n', start) + 1 || text.length) {
        starts.push(start);
    }
    return { text, starts };
}

export function buildTable(rows: Iterable<[key: string, items: Item[]]>): Table {
    return openTable(writeTable(rows));
}

/** Reads the items that start at `start`, up to the end of their row. */
function readItems(text: string, start: number): string[][] {
    const items: string[][] = [];
    let item: string[] = [];
    for (let from = start, at = start; at < text.length; at++) {
        const code = text.charCodeAt(at);
        if (code === BAR || code <= NEWLINE) {
            item.push(text.slice(from, at));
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

/** A binary search, which skips the letters that the key shares with the rows at both of its bounds. */
function findRow({ text, starts }: Table, key: string): number {
    let low = 0;
    let high = starts.length;
    let sharedLow = 0;
    let sharedHigh = 0;
    while (low < high) {
        const middle = (low + high) >> 1;
        const start = starts[middle];
        let at = Math.min(sharedLow, sharedHigh);
        let order = 0;
        for (; at <= key.length && order === 0; at++) {
            order = (at < key.length ? key.charCodeAt(at) : TAB) - text.charCodeAt(start + at);
        }
        if (order === 0) {
            return start;
        }
        if (order < 0) {
            high = middle;
            sharedHigh = at - 1;
        } else {
            low = middle + 1;
            sharedLow = at - 1;
        }
    }
    return -1;
}

export function findItems(table: Table, key: string): string[][] {
    const start = findRow(table, key);
    return start < 0 ? [] : readItems(table.text, start + key.length + 1);
}

/** Gives some rows new items. A key that the table lacks is ignored. */
export function replaceRows(table: Table, rows: Iterable<[key: string, items: Item[]]>): Table {
    const { text } = table;
    const found = [...rows].map((row) => ({ row, start: findRow(table, row[0]) })).filter(({ start }) => start >= 0);
    const parts: string[] = [];
    let from = 0;
    for (const { row, start } of found.sort((a, b) => a.start - b.start)) {
        parts.push(text.slice(from, start), writeTable([row]));
        from = text.indexOf('\n', start) + 1;
    }
    return openTable([...parts, text.slice(from)].join(''));
}

export function* readTable({ text, starts }: Table): Generator<[key: string, items: string[][]]> {
    for (const start of starts) {
        const tab = text.indexOf('\t', start);
        yield [text.slice(start, tab), readItems(text, tab + 1)];
    }
}
