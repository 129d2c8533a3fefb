// Hands a file to the learner, through the share sheet.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARED } from '@/services/files/copies';

export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
    const file = new File(Paths.cache, SHARED, name);
    file.create({ overwrite: true, intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
}
