import { encodeEntry, encodePack } from '@song/core/lexicon/pack';
import { buildTable } from '@song/core/lexicon/sorted-table';
import type { Lexicon } from '@song/core/lexicon/types';
import { beforeEach, expect, it, vi } from 'vitest';

const server = vi.hoisted(() => ({ pack: '', version: '', online: true, cut: false, downloads: 0 }));

vi.mock('react-native', () => ({ Platform: { OS: 'web' } }));
vi.mock('@/services/files', () => import('@/testing/memory-files'));
vi.mock('expo/fetch', () => ({
    async fetch(path: string) {
        if (!server.online) {
            throw new TypeError('Network request failed');
        }
        if (!path.endsWith('/pack')) {
            return Response.json({ version: server.version, bytes: Buffer.byteLength(server.pack) });
        }
        server.downloads++;
        return new Response(server.cut ? server.pack.slice(0, -5) : server.pack);
    },
}));

function publish(version: string, meaning: string): void {
    const entry = encodeEntry('sol', { lemma: 'sol', pos: 'NOUN', rank: 1, meaning, meaningKind: 'exact' });
    const none = buildTable([]);
    const tables = {
        core: none,
        forms: none,
        plain: none,
        endings: none,
        roots: none,
        expressions: none,
        lemmas: buildTable([['sol', [entry]]]),
    };
    server.version = version;
    server.pack = encodePack({ lang: 'es', native: 'en', version, credits: [], vocable: null, ...tables });
}

/** The app starts again, and keeps only its files. */
async function launch() {
    vi.resetModules();
    return import('@/services/lexicon');
}

const meaningIn = (lexicon: Lexicon | null) => lexicon?.lookUpLemma('sol')?.meaning;

beforeEach(async () => {
    await (await import('@/services/files')).files.remove('lexicon');
    Object.assign(server, { online: true, cut: false, downloads: 0 });
    publish('v1', 'sun');
});

it('downloads once for all who ask, with progress, and then works offline', async () => {
    const { loadLexicon } = await launch();
    const shares: number[] = [];
    await Promise.all([loadLexicon('es', 'en'), loadLexicon('es', 'en', (share) => shares.push(share))]);
    expect([server.downloads, shares]).toEqual([1, [0, 1]]);

    server.online = false;
    expect(meaningIn(await (await launch()).loadLexicon('es', 'en'))).toBe('sun');
});

it('answers from the stored pack while it fetches a newer one', async () => {
    await (await launch()).loadLexicon('es', 'en');
    publish('v2', 'sunshine');
    const { loadLexicon, loadedLexicon } = await launch();
    expect(meaningIn(await loadLexicon('es', 'en'))).toBe('sun');
    await vi.waitFor(() => expect(meaningIn(loadedLexicon('es', 'en'))).toBe('sunshine'));
});

it('keeps the stored pack when the newer one arrives cut short', async () => {
    await (await launch()).loadLexicon('es', 'en');
    publish('v2', 'sunshine');
    server.cut = true;
    await (await launch()).loadLexicon('es', 'en');
    await vi.waitFor(() => expect(server.downloads).toBe(2));
    server.online = false;
    expect(meaningIn(await (await launch()).loadLexicon('es', 'en'))).toBe('sun');
});

it('can be asked again after a failure', async () => {
    const { loadLexicon } = await launch();
    server.online = false;
    await expect(loadLexicon('es', 'en')).rejects.toMatchObject({ code: 'unreachable' });
    Object.assign(server, { online: true, cut: true });
    await expect(loadLexicon('es', 'en')).rejects.toThrow('didn’t download completely');
    server.cut = false;
    expect(meaningIn(await loadLexicon('es', 'en'))).toBe('sun');
});

it('replaces a pack that was damaged on the device', async () => {
    const { loadLexicon } = await launch();
    await (await import('@/services/files')).files.write('lexicon/es/en.txt', '{"lang":');
    expect(meaningIn(await loadLexicon('es', 'en'))).toBe('sun');
});
