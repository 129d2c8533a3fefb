import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { prepareModel } from './speech-model';

it('fetches the model once, and keeps nothing of a broken download', async () => {
    const answers = [
        (reply) => reply.writeHead(404).end(),
        (reply) => reply.writeHead(200, { 'content-length': 99 }).write('mo', () => reply.destroy()),
        (reply) => reply.end('model'),
    ];
    const hub = createServer((_request, reply) => answers.shift()(reply)).listen(0, '127.0.0.1');
    await once(hub, 'listening');
    const folder = mkdtempSync(join(tmpdir(), 'models-'));
    onTestFinished(() => {
        hub.close();
        rmSync(folder, { recursive: true });
    });
    const prepare = () =>
        prepareModel(
            { folder, file: 'm.bin', source: `http://127.0.0.1:${hub.address().port}` },
            new AbortController().signal,
        );

    await expect(prepare()).rejects.toThrow('answered 404');
    await expect(prepare()).rejects.toThrow();
    expect(readdirSync(folder)).toEqual([]);
    const model = { bytes: 5, sha256: createHash('sha256').update('model').digest('hex') };
    expect([await prepare(), await prepare()]).toEqual([model, model]);
});
