// Records travel in buckets. A bucket's fingerprint is the same on any two devices that hold the same records in it.
import { canonical } from '../merge/merge';
import { monthOf } from '../progress/calendar';
import type { Change } from '../records/change';
import { groupBy, type Library } from '../records/library';

const WORD_BUCKETS = 64;
const SONG_BUCKETS = 8;

/** Two 32-bit FNV-1a hashes with different primes. */
function hash(text: string): [number, number] {
    let first = 0x811c9dc5;
    let second = 0x9e3779b9;
    for (let at = 0; at < text.length; at++) {
        first = Math.imul(first ^ text.charCodeAt(at), 0x01000193);
        second = Math.imul(second ^ text.charCodeAt(at), 0x85ebca6b) ^ (second >>> 15);
    }
    return [first >>> 0, second >>> 0];
}

/** Records are never changed in place, so each is hashed once. */
const hashes = new WeakMap<object, [number, number]>();

/** It doesn't depend on the records' order. */
export function fingerprint(bucket: Change): string {
    const sum = [0, 0];
    for (const record of Object.values(bucket).flat()) {
        const parts = hashes.get(record) ?? hash(canonical(record));
        hashes.set(record, parts);
        parts.forEach((part, lane) => (sum[lane] = (sum[lane] + part) >>> 0));
    }
    return sum.map((part) => part.toString(16).padStart(8, '0')).join('');
}

/** A word shares its bucket with its card, and a day with its logs, so that each pair arrives together. */
export function bucketsOf(library: Library): Map<string, Change> {
    const buckets = new Map<string, Change>(library.profile ? [['profile', { profile: [library.profile] }]] : []);
    const add = (name: string, part: Change) => buckets.set(name, { ...buckets.get(name), ...part });
    const spread = (prefix: string, count: number) => (record: { id: string }) =>
        `${prefix}-${hash(record.id)[1] % count}`;
    const byTenDays = ({ date }: { date: string }) => `days-${monthOf(date)}-${date[8]}`;

    groupBy(library.songs.values(), spread('songs', SONG_BUCKETS)).forEach((songs, name) => add(name, { songs }));
    groupBy(library.items.values(), spread('words', WORD_BUCKETS)).forEach((items, name) => add(name, { items }));
    groupBy(library.cards.values(), spread('words', WORD_BUCKETS)).forEach((cards, name) => add(name, { cards }));
    groupBy(library.days.values(), byTenDays).forEach((days, name) => add(name, { days }));
    for (const month of library.logs.values()) {
        groupBy(month.values(), byTenDays).forEach((logs, name) => add(name, { logs }));
    }
    return buckets;
}
