// The starter catalogue: fetched from the server, and kept so that it also shows offline.
import type { Language } from '@song/core/language';
import { catalogueSchema, type Song } from '@song/core/song/schema';

import { fetchJson } from '@/services/api/client';
import { files } from '@/services/files';

const keptPath = (lang: Language) => `catalogue/${lang}.json`;

export async function keptCatalogue(lang: Language): Promise<Song[] | null> {
    try {
        return catalogueSchema.parse(JSON.parse((await files.readText(keptPath(lang))) ?? '')).songs;
    } catch {
        // It is only a copy: the server's list replaces it.
        return null;
    }
}

export async function fetchCatalogue(lang: Language): Promise<Song[]> {
    const catalogue = await fetchJson(`/songs?lang=${lang}`, catalogueSchema);
    await files.write(keptPath(lang), JSON.stringify(catalogue)).catch(() => undefined);
    return catalogue.songs;
}
