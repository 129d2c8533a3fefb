// The server's entry point. docs/server.md lists its settings; `--lan` is short for SERVER_MODE=lan.
import { readConfig } from './config';
import { run } from './run';
import { createServer } from './server';

const lan = process.argv.includes('--lan') && { SERVER_MODE: 'lan' };

await run(() => createServer(readConfig({ ...process.env, ...lan })));
