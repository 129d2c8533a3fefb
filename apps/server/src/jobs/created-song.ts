// Reads a finished song for its owner. To anyone else it doesn't exist.
import { variantOf, type Language } from '@song/core/language';
import type { Song, SongPackage } from '@song/core/song/schema';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../db/database';
import { createdSongs, jobs } from '../db/schema';
import { notFound } from '../http/errors';
import type { Bytes } from '../http/mp3';
import { loadLexicon } from '../lexicon/load';
import { packageOf, type Track } from '../singing/recording';
import { loadBank } from '../writers/bank';
import type { WrittenLine } from '../writers/writer';

export interface CreatedSong {
    native: Language;
    lines: WrittenLine[];
}

export interface Owner {
    db: Db;
    accountId: string;
}

const uuidSchema = z.uuid();
export const isCreatedSongId = (id: string) => uuidSchema.safeParse(id).success;

const ownedBy = ({ accountId }: Owner, id: string) => and(eq(jobs.id, id), eq(jobs.accountId, accountId));

function first<Row>([row]: Row[]): Row {
    if (!row) {
        throw notFound('song');
    }
    return row;
}

/** For a learner who has since changed their native language. The words stay those that were timed. */
async function inAnotherLanguage({ lang, accent }: Song, lines: WrittenLine[], native: Language) {
    const [lexicon, bank] = await Promise.all([loadLexicon(lang, native), loadBank(variantOf(lang, accent), native)]);
    return lines.map((line) => {
        const fresh = lexicon.lookUpLine(line.text);
        return {
            ...line,
            translation: bank.find(({ bankKey }) => bankKey === line.bankKey)?.translation,
            words: line.words.map((word) => {
                const same = fresh.find(({ offset, lemma }) => offset === word.offset && lemma === word.lemma);
                return same ?? { ...word, meaning: null };
            }),
        };
    });
}

export async function createdPackage(owner: Owner, id: string, native: Language): Promise<SongPackage> {
    const { song, content, timings } = first(
        await owner.db
            .select({ song: jobs.song, content: createdSongs.content, timings: createdSongs.timings })
            .from(createdSongs)
            .innerJoin(jobs, eq(jobs.id, createdSongs.jobId))
            .where(ownedBy(owner, id)),
    );
    const lines = native === content.native ? content.lines : await inAnotherLanguage(song, content.lines, native);
    return packageOf(song, native, lines, timings);
}

export async function createdTrack(owner: Owner, id: string, track: Track): Promise<Bytes> {
    const column = createdSongs[track];
    const select = async <Value>(value: SQL<Value>) =>
        first(
            await owner.db
                .select({ value })
                .from(createdSongs)
                .innerJoin(jobs, eq(jobs.id, createdSongs.jobId))
                .where(ownedBy(owner, id)),
        ).value;
    return {
        size: await select(sql<number>`octet_length(${column})`),
        read: (start, length) =>
            select(sql<Uint8Array>`substring(${column} from ${start + 1}::int for ${length}::int)`),
    };
}
