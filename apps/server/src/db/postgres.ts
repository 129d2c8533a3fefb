// Connects to PostgreSQL and brings its tables up to date.
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { paths } from '../paths';
import type { Database } from './database';

const MIGRATION_LOCK = 1;

export async function openPostgres(url: string, onError: (error: Error) => void): Promise<Database> {
    const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 8000 });
    // Without these listeners a dropped connection, idle or in use, would end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', onError));

    const client = await pool.connect();
    try {
        // Processes that start together take turns. Closing the connection releases the lock.
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder: paths.migrations });
    } finally {
        client.release(true);
    }
    return {
        db: drizzle(pool),
        executor: { executeSql: (text, values) => pool.query(text, values) },
        close: () => pool.end(),
    };
}
