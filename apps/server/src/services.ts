// The parts that routes and workers share.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { createApple, type Apple } from './accounts/apple';
import { createMailer, type Mailer } from './accounts/mailer';
import { createCatalogue, type Catalogue } from './catalogue/catalogue';
import { shareThrough } from './catalogue/shared-recordings';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Queue } from './db/queue';
import { createStudio, type Studio } from './singing/studio';
import { bankWriter } from './writers/bank-writer';
import { createModelClient } from './writers/model-client';
import { createModelWriter } from './writers/model-writer';
import type { Writer } from './writers/writer';

export interface Store extends Database {
    queue: Queue;
}

export interface Services {
    config: Config;
    /** Opens in the background. Browsing doesn't wait for it. */
    store: Promise<Store>;
    studio: Studio;
    catalogue: Catalogue;
    mailer: Mailer;
    apple: Apple | null;
    writer: Writer;
    stopping: AbortSignal;
    onError: (error: unknown) => void;
}

/** Each driver is loaded only where it is used. */
async function openStore({ databaseUrl, dataDir, jobSeconds }: Config, onError: Services['onError']): Promise<Store> {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const database = databaseUrl
        ? await (await import('./db/postgres')).openPostgres(databaseUrl, onError)
        : await (await import('./db/embedded')).openEmbedded(join(dataDir, 'database'), onError);
    const { startQueue } = await import('./db/queue');
    return { ...database, queue: await database.alone(() => startQueue(database, jobSeconds, onError)) };
}

export function createServices(config: Config, stopping: AbortSignal, onError: Services['onError']): Services {
    const store = openStore(config, onError);
    // Whoever needs the store reports its failure.
    store.catch(() => {});
    const studio = createStudio();
    const share = config.databaseUrl ? shareThrough(store) : undefined;
    return {
        config,
        store,
        studio,
        catalogue: createCatalogue({ dataDir: config.dataDir, studio, share }),
        mailer: createMailer(config.mail),
        apple: config.apple && createApple(config.apple),
        writer: config.writer ? createModelWriter(createModelClient(config.writer), onError) : bankWriter,
        stopping,
        onError,
    };
}
