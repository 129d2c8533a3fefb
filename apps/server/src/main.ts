// The server's entry point. docs/server.md lists its settings.
import { readConfig } from './config';
import { run } from './run';
import { createServer } from './server';

await run(() => createServer(readConfig(process.env)));
