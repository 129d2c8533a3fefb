// In a browser, the app's own files come from the server that served it.
import { Asset } from 'expo-asset';

import { fetchBytes } from '@/services/api/client';

export function readAsset(module: number): Promise<Uint8Array> {
    return fetchBytes(Asset.fromModule(module).uri);
}
