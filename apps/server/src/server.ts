// Puts the routes and the workers together. Each feature's routes have a line in `ROUTES`.
import { accountRoutes } from './accounts/routes';
import { songRoutes } from './catalogue/routes';
import type { Config } from './config';
import { creditRoutes } from './credits/routes';
import { createApp } from './http/create-app';
import { jobRoutes } from './jobs/routes';
import { startWorkers } from './jobs/worker';
import { lexiconRoutes } from './lexicon/routes';
import { modelRoutes } from './models/routes';
import { createServices, type Services } from './services';
import { speechRoutes } from './singing/routes';

const ROUTES = [songRoutes, speechRoutes, lexiconRoutes, accountRoutes, creditRoutes, jobRoutes, modelRoutes];

export type Server = Awaited<ReturnType<typeof createServer>>;

/** `adapt` lets a test replace a service. */
export async function createServer(config: Config, adapt = (services: Services) => services) {
    const app = await createApp(config);
    const stop = new AbortController();
    const onError = (error: unknown) => void (stop.signal.aborted || app.log.error(error));
    const services = adapt(createServices(config, stop.signal, onError));
    for (const routes of ROUTES) {
        await app.register(routes, services);
    }

    /** Resolves once the database is open and the workers run. */
    const ready: Promise<unknown> = config.role === 'api' ? services.store : startWorkers(services);

    async function close() {
        stop.abort();
        await app.close();
        await ready.catch(() => {});
        const store = await services.store.catch(() => null);
        await store?.queue.stop();
        await services.catalogue.close();
        await store?.close();
    }

    return { app, services, ready, close };
}
