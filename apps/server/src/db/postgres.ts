// Connects to PostgreSQL and brings its tables up to date.
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { paths } from '../paths';
import type { Database } from './database';

const SET_UP_LOCK = 1;

export async function openPostgres(url: string, onError: (error: Error) => void): Promise<Database> {
    const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 8000 });
    // Without these listeners a dropped connection, idle or in use, would end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', onError));

    async function alone<Result>(work: () => Promise<Result>): Promise<Result> {
        const client = await pool.connect();
        try {
            await client.query('select pg_advisory_lock($1)', [SET_UP_LOCK]);
            return await work();
        } finally {
            // Closing the connection releases the lock.
            client.release(true);
        }
    }

    const db = drizzle(pool);
    await alone(() => migrate(db, { migrationsFolder: paths.migrations }));
    return {
        db,
        alone,
        executor: { executeSql: (text, values) => pool.query(text, values) },
        close: () => pool.end(),
    };
}
