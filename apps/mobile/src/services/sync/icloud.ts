// The SyncStore in iCloud Drive.
import type { CloudStorage } from 'react-native-cloud-storage';

import type { SyncStore } from '@/services/sync/sync-store';

const FOLDER = '/sync';
/** A file that iCloud has not brought to this device is listed as `.name.icloud`. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const pathOf = (name: string) => `${FOLDER}/${name}`;
/** The library takes paths, and would read `file://` as part of one. */
const plainPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export function createICloudStore(cloud: CloudStorage): SyncStore {
    /** Asks for a file that is not here yet. The next sync tries it again. */
    async function isHere(name: string): Promise<boolean> {
        if (await cloud.exists(pathOf(name))) {
            return true;
        }
        await cloud
            .triggerSync(pathOf(name))
            .catch(() => cloud.triggerSync(pathOf(`.${name}.icloud`)).catch(() => undefined));
        return false;
    }

    return {
        status: async () => ((await cloud.isCloudAvailable()) ? 'icloud' : 'local-only'),
        async list() {
            await cloud.mkdir(FOLDER);
            return [...new Set((await cloud.readdir(FOLDER)).map((name) => name.replace(PLACEHOLDER, '$1')))];
        },
        read: async (name) => ((await isHere(name)) ? cloud.readFile(pathOf(name)) : null),
        write: (name, text) => cloud.writeFile(pathOf(name), text),
        upload: (name, fileUri) =>
            cloud.uploadFile(pathOf(name), plainPath(fileUri), { mimeType: 'application/octet-stream' }),
        async download(name, fileUri) {
            if (!(await isHere(name))) {
                return false;
            }
            await cloud.downloadFile(pathOf(name), plainPath(fileUri));
            return true;
        },
        async remove(name) {
            for (const path of [pathOf(name), pathOf(`.${name}.icloud`)]) {
                if (await cloud.exists(path)) {
                    await cloud.unlink(path);
                }
            }
        },
    };
}
