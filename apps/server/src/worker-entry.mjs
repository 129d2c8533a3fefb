// Worker threads don't inherit the main thread's TypeScript loader, so this registers one first.
import { register } from 'tsx/esm/api';

register();

export const { buildWordPack, record, speak, setUpDatabase } = await import('./worker-tasks.ts');
