// Runs a server as a process: listens, prints where, and stops cleanly on a signal.
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

import { hostFor } from './http/access';
import type { Server } from './server';

const STOP_WITHIN_MS = 5000;

function fail(error: unknown): never {
    const { code, port, message } = error as Error & { code?: string; port?: number };
    console.error(code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : message || error);
    process.exit(1);
}

async function listen({ app, services: { config } }: Server) {
    await app.listen({ port: config.port, host: hostFor(config.mode) });
    const { port } = app.server.address() as AddressInfo;
    console.log(`Listening on http://127.0.0.1:${port}`);
    if (config.mode !== 'lan') {
        return;
    }
    for (const { address, family, internal } of Object.values(networkInterfaces()).flatMap((each) => each ?? [])) {
        if (family === 'IPv4' && !internal) {
            console.log(`On this network: http://${address}:${port} (give it to a phone build as EXPO_PUBLIC_API_URL)`);
        }
    }
}

export async function run(create: () => Promise<Server>) {
    try {
        const server = await create();
        server.ready.catch(fail);
        // pg-boss doesn't await its own bookkeeping, which would otherwise end the process when the database blinks.
        process.on('unhandledRejection', server.services.onError);
        for (const signal of ['SIGINT', 'SIGTERM']) {
            process.once(signal, () => {
                setTimeout(() => process.exit(0), STOP_WITHIN_MS);
                server.close().then(() => process.exit(0), fail);
            });
        }
        if (server.services.config.role === 'worker') {
            await server.ready;
            console.log('Waiting for jobs');
            return;
        }
        await listen(server);
    } catch (error) {
        fail(error);
    }
}
