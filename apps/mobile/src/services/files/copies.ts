// The copies that picking and sharing a file leave in the phone's cache.
import { Directory, Paths } from 'expo-file-system';

/** expo-document-picker names this folder. */
const PICKED = 'DocumentPicker';
export const SHARED = 'Shared';

/** Call it while no import is running. */
export function removeCopies(): void {
    for (const folder of [PICKED, SHARED].map((name) => new Directory(Paths.cache, name))) {
        if (folder.exists) {
            folder.delete();
        }
    }
}
