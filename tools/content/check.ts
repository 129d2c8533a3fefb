// Finds the faults in the written content, each with its file, line and word.
import { type Language, splitVariant, type Variant, VARIANTS } from '@song/core/language';
import { parseSenses, type SenseTable } from '@song/core/lexicon/senses';
import { type Gloss, parseCore, parseMeanings } from '@song/core/lexicon/written';
import { parseSongFile, parseSongInfo, type SongFile } from '@song/core/song/song-file';
import { describeProblem, type Problem, readRows, type Row } from '@song/core/text/content-file';
import { withoutStress } from '@song/core/text/fold';
import { tokenise } from '@song/core/text/tokenise';

import {
    CONTENT_FOLDER,
    coreFile,
    expressionsFile,
    loadSenses,
    meaningsFile,
    readContent,
    senseFiles,
    songSlugs,
} from '../../apps/server/src/lexicon/content';

const FEWEST_DIFFERENT_LINES = 14;
const MISSING: Problem[] = [{ line: 0, message: 'is missing' }];
/** A plain English meaning has no dot between letters, so this one was meant as an id. */
const MEANT_AS_ID = /^\S+\.[a-z]+(:\S*)?$/;

export function variantsOf(lang: Language): Variant[] {
    return VARIANTS.filter((variant) => splitVariant(variant).lang === lang);
}

function report(file: string, problems: Problem[]): string[] {
    const ordered = [...problems].sort((a, b) => a.line - b.line);
    return [...new Set(ordered.map((problem) => describeProblem(file, problem)))];
}

function unknownSense(line: number, word: string, id: string): Problem {
    return { line, word, message: `names ${id}, which is not in the sense table` };
}

function unknownSenses(glosses: Gloss[], senses: SenseTable, isId: (meaning: string) => boolean): Problem[] {
    return glosses.flatMap(({ line, lemma, meanings }) =>
        meanings.filter((id) => isId(id) && !senses.has(id)).map((id) => unknownSense(line, lemma, id)),
    );
}

function checkSungLine({ line, text }: Pick<Row, 'line' | 'text'>, lang: Language): Problem[] {
    return tokenise(text, lang).flatMap(({ surface: word }) => {
        if (/\d/.test(word)) {
            return [{ line, word, message: 'has digits; write the number out' }];
        }
        const syllables = word.match(/[аеиоуыэюяіїєё]/gi)?.length ?? 0;
        const unstressed = syllables > 1 && withoutStress(word) === word && !/ё/i.test(word);
        return unstressed ? [{ line, word, message: 'needs a stress mark' }] : [];
    });
}

function shapeOf({ lines }: SongFile): string {
    return lines.map(({ opensSection, section }) => (opensSection ? ` [${section}] |` : '|')).join('');
}

function checkSong(text: string, english: string, lang: Language, senses: SenseTable): Problem[] {
    const song = parseSongFile(text, lang);
    const problems = [...song.problems, ...song.lines.flatMap((line) => checkSungLine(line, lang))];
    for (const { senseId, glossLine, surface } of song.lines.flatMap((line) => line.words)) {
        if (!senses.has(senseId)) {
            problems.push(unknownSense(glossLine, surface.toLowerCase(), senseId));
        }
    }
    const [shape, wanted] = [song, parseSongFile(english, 'en')].map(shapeOf);
    if (shape !== wanted) {
        problems.push({ line: 0, message: `has the lines${shape} where the English has${wanted}` });
    }
    if (new Set(song.lines.map((line) => line.text)).size < FEWEST_DIFFERENT_LINES) {
        problems.push({ line: 0, message: `has fewer than ${FEWEST_DIFFERENT_LINES} different lines` });
    }
    if (withoutStress(song.title) !== song.title) {
        problems.push({ line: 0, word: song.title, message: 'is a title, which takes no stress marks' });
    }
    return problems;
}

function checkBank(text: string, english: string, lang: Language): Problem[] {
    const [rows, wanted] = [text, english].map(readRows);
    const topicAt = (row?: Row) => (row === undefined ? 'the end' : row.text.startsWith('[') ? row.text : 'a line');
    const problems = rows.flatMap((row) => checkSungLine(row, lang));
    const astray = [...rows, undefined].findIndex((row, index) => topicAt(row) !== topicAt(wanted[index]));
    if (astray >= 0) {
        const message = `has ${topicAt(rows[astray])} where the English has ${topicAt(wanted[astray])}`;
        problems.push({ line: rows[astray]?.line ?? 0, message });
    }
    return problems;
}

/** A language may have no meanings file: the dictionaries then supply what the core lacks. */
function checkMeanings(text: string, lang: Language, senses: SenseTable): Problem[] {
    const { entries, problems } = parseMeanings(text, lang);
    return [...problems, ...unknownSenses(entries, senses, (meaning) => MEANT_AS_ID.test(meaning))];
}

function checkSenses(folder: string): string[] {
    const places = new Map<string, string>();
    return senseFiles(folder).flatMap((file) => {
        const { senses, problems } = parseSenses(readContent(file, folder));
        for (const { id, line } of senses) {
            if (places.has(id)) {
                problems.push({ line, word: id, message: `is already defined at ${places.get(id)}` });
            } else {
                places.set(id, `${file}:${line}`);
            }
        }
        return report(file, problems);
    });
}

function checkSongInfo(text: string): Problem[] {
    try {
        parseSongInfo(text);
        return [];
    } catch (error) {
        return [{ line: 0, message: error instanceof Error ? error.message : String(error) }];
    }
}

/** Checks the sense table and the given languages' songs, line bank, core, meanings and expressions. */
export function checkContent(languages: readonly Language[], folder = CONTENT_FOLDER): string[] {
    const senses = loadSenses(folder);
    const slugs = songSlugs(folder);
    const read = (file: string) => readContent(file, folder);
    const check = (file: string, find: (text: string) => Problem[]) => {
        const text = read(file);
        return report(file, text === '' ? MISSING : find(text));
    };
    return [
        ...languages.flatMap((lang) => [
            ...variantsOf(lang).flatMap((variant) => [
                ...slugs.flatMap((slug) =>
                    check(`songs/${slug}/${variant}.txt`, (text) =>
                        checkSong(text, read(`songs/${slug}/en.txt`), lang, senses),
                    ),
                ),
                ...check(`bank/${variant}.txt`, (text) => checkBank(text, read('bank/en.txt'), lang)),
            ]),
            ...check(coreFile(lang), (text) => {
                const { entries, problems } = parseCore(text, lang);
                return [...problems, ...unknownSenses(entries, senses, () => true)];
            }),
            ...[meaningsFile(lang), expressionsFile(lang)].flatMap((file) =>
                report(file, checkMeanings(read(file), lang, senses)),
            ),
        ]),
        ...slugs.flatMap((slug) => check(`songs/${slug}/song.txt`, checkSongInfo)),
        ...checkSenses(folder),
    ];
}
