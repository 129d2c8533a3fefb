// The entry point for browser tests. It takes main.ts's settings, and adds the routes under /testing.
import { readConfig } from '../config';
import { run } from '../run';
import { createTestServer, withoutRateLimits } from './test-server';

await run(() => {
    const config = withoutRateLimits(readConfig(process.env));
    const expiry = Number(process.env.TEST_JOB_SECONDS);
    return createTestServer(expiry ? { ...config, jobSeconds: { expiry, sweep: 1 } } : config);
});
