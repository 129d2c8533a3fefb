import { WORD_TABLE_COLUMNS, wordTable } from '@song/core/backup/word-table';
import type { Library } from '@song/core/records/library';
import Papa from 'papaparse';

/** Excel needs the byte-order mark to read UTF-8, and Anki skips a first line that starts with `#`. */
export function wordCsv(library: Library): string {
    const rows = Papa.unparse(wordTable(library), { quotes: true, escapeFormulae: /^[=+\-@\t\r]/ });
    return `\ufeff#${WORD_TABLE_COLUMNS.join(',')}\r\n${rows}`;
}
