// Starts servers for tests and benchmarks, in this process or their own, on PGlite or a fresh PostgreSQL database.
import { jobReplySchema, type CreateJobInput } from '@song/core/api/jobs';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

import { readConfig, type Config } from '../config';
import { createTestServer, withoutRateLimits } from './test-server';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const DATABASES = POSTGRES_URL ? (['PGlite', 'PostgreSQL'] as const) : (['PGlite'] as const);

type Environment = Record<string, string>;

/** Runs what was deferred, last first. */
export function createCleanup() {
    const steps: (() => unknown)[] = [];
    return {
        defer: (step: () => unknown) => void steps.unshift(step),
        async run() {
            for (const step of steps.splice(0)) {
                await step();
            }
        },
    };
}
export type Cleanup = ReturnType<typeof createCleanup>;

export function tempFolder(cleanup: Cleanup): string {
    const folder = mkdtempSync(join(tmpdir(), 'song-server-'));
    cleanup.defer(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
    return folder;
}

async function administer(statement: string) {
    const client = new pg.Client(POSTGRES_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** The settings of a server with nothing in it. */
export async function freshSettings(cleanup: Cleanup, database: 'PGlite' | 'PostgreSQL'): Promise<Environment> {
    const folder = tempFolder(cleanup);
    const settings = { PORT: '0', DATA_DIR: folder, WEB_DIR: tempFolder(cleanup), RENDER_AHEAD: '0' };
    if (database === 'PGlite' || !POSTGRES_URL) {
        return settings;
    }
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    cleanup.defer(() => administer(`drop database ${name} with (force)`));
    const url = new URL(POSTGRES_URL);
    url.pathname = name;
    return { ...settings, DATABASE_URL: url.href };
}

export async function startServer(cleanup: Cleanup, settings: Environment, patch: Partial<Config> = {}) {
    const server = await createTestServer({ ...withoutRateLimits(readConfig(settings)), ...patch });
    cleanup.defer(server.close);
    const origin = await server.app.listen({ port: 0, host: '127.0.0.1' });
    const { db } = await server.services.store;
    return { ...server, origin, db };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Resolves once the process has printed its first line. */
export async function spawnServer(cleanup: Cleanup, settings: Environment, entry = './serve.ts') {
    const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(new URL(entry, import.meta.url))], {
        env: { PATH: process.env.PATH, ...settings },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const kill = async (signal: NodeJS.Signals = 'SIGKILL') => void (child.kill(signal), await exited);
    cleanup.defer(kill);
    const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), exited]);
    if (typeof line !== 'string') {
        throw new Error('The server exited as it started.');
    }
    return { origin: line.replace('Listening on ', ''), pid: child.pid, kill };
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** Two lines, which are sung in about a second. */
export const shortSong = (details: Partial<CreateJobInput> = {}): CreateJobInput => ({
    idempotencyKey: randomUUID(),
    lang: 'es',
    native: 'en',
    genre: 'pop',
    lyrics: 'Sale el sol\nCanta el mar',
    ...details,
});

/** A beginner's song from the built-in writer. */
export const describedSong = (description: string, details: Partial<CreateJobInput> = {}) =>
    shortSong({ lyrics: undefined, description, newRatio: 100, ...details });

export function clientOf(origin: string, token?: string) {
    async function call(method: string, path: string, body?: unknown, headers: Environment = {}) {
        const response = await fetch(origin + path, {
            method,
            body: body === undefined ? undefined : JSON.stringify(body),
            headers: {
                ...(body !== undefined && { 'content-type': 'application/json' }),
                ...(token && { authorization: `Bearer ${token}` }),
                ...headers,
            },
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const isJson = response.headers.get('content-type')?.includes('json');
        return {
            status: response.status,
            headers: response.headers,
            bytes,
            body: isJson ? JSON.parse(bytes.toString() || 'null') : null,
        };
    }
    const get = (path: string, headers?: Environment) => call('GET', path, undefined, headers);

    return {
        token,
        call,
        get,
        post: (path: string, body?: unknown) => call('POST', path, body),
        balance: async (): Promise<number> => (await get('/credits')).body.balance,
        /** Polls until the job is in one of these states. */
        async until(id: string, states = ['done', 'failed']) {
            for (;;) {
                const job = jobReplySchema.parse((await get(`/jobs/${id}`)).body);
                if (states.includes(job.state)) {
                    return job;
                }
                await sleep(50);
            }
        },
    };
}
export type Client = ReturnType<typeof clientOf>;

export async function newLearner({ origin }: { origin: string }, balance: number) {
    const { token, account } = (await clientOf(origin).post('/testing/balance', { email: newEmail(), balance })).body;
    return { ...clientOf(origin, token), accountId: account.id as string };
}
