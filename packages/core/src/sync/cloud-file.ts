// The names of synced files. A file is written once and never edited, so iCloud has no conflicts to settle.

/** `era` is the time of the account's last deletion, or 0. Files of an earlier era are never read. */
export type CloudFile = { era: number } & (
    | { kind: 'start' }
    | { kind: 'records'; bucket: string; fingerprint: string; device: string }
    | { kind: 'song'; songId: string; version: number; size: number; file: string }
);

export function cloudName(file: CloudFile): string {
    switch (file.kind) {
        case 'start':
            return `${file.era}.start`;
        case 'records':
            return `${file.era}.records.${file.bucket}.${file.fingerprint}.${file.device}.json`;
        case 'song':
            return `${file.era}.song.${file.songId}.${file.version}.${file.size}.${file.file}`;
    }
}

/** Null for a name that is not ours. */
export function parseCloudName(name: string): CloudFile | null {
    const era = parseInt(name, 10);
    const records = /^\d+\.records\.([\w-]+)\.(\w+)\.([\w-]+)\.json$/.exec(name);
    if (records) {
        return { era, kind: 'records', bucket: records[1], fingerprint: records[2], device: records[3] };
    }
    const song = /^\d+\.song\.([\w-]+)\.(\d+)\.(\d+)\.(\w+\.\w+)$/.exec(name);
    if (song) {
        return { era, kind: 'song', songId: song[1], version: Number(song[2]), size: Number(song[3]), file: song[4] };
    }
    return /^\d+\.start$/.test(name) ? { era, kind: 'start' } : null;
}
