import { rmSync } from 'node:fs';

export default function removeData() {
    process.on('exit', () => rmSync(process.env.E2E_DATA_DIR, { recursive: true, force: true }));
}
