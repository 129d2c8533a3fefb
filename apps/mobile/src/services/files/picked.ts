// Reads a file that the learner picked.
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export async function readPicked({ file, uri }: DocumentPickerAsset): Promise<Uint8Array> {
    // Only a browser gives `file`.
    return file ? new Uint8Array(await file.arrayBuffer()) : new File(uri).bytes();
}
