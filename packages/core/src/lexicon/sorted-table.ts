// A table kept as one sorted string and searched in place, so that opening a pack parses nothing.
// A row is a key and its items, split by tabs; an item is fields split by bars.

export type Item = (string | number)[];

function clean(field: string | number): string {
    return String(field).replace(/[\t\n|]/g, ' ');
}

export function buildTable(rows: Iterable<[key: string, items: Item[]]>): string {
    return [...rows]
        .map(([key, items]) => `${clean(key)}\t${items.map((item) => item.map(clean).join('|')).join('\t')}\n`)
        .sort()
        .join('');
}

function splitItems(text: string): string[][] {
    return text.split('\t').map((item) => item.split('|'));
}

export function findItems(table: string, key: string): string[][] {
    let low = 0;
    let high = table.length;
    while (low < high) {
        const start = table.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
        const tab = table.indexOf('\t', start);
        const found = table.slice(start, tab);
        if (key < found) {
            high = start;
            continue;
        }
        const end = table.indexOf('\n', tab);
        if (key === found) {
            return splitItems(table.slice(tab + 1, end));
        }
        if (end < low) {
            break;
        }
        low = end + 1;
    }
    return [];
}

export function* readTable(table: string): Generator<[key: string, items: string[][]]> {
    for (const row of table.split('\n')) {
        const tab = row.indexOf('\t');
        if (tab > 0) {
            yield [row.slice(0, tab), splitItems(row.slice(tab + 1))];
        }
    }
}
