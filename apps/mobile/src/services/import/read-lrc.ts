import { ImportError, type HeardLine } from '@song/core/import/heard-lines';
import { MAX_LRC_BYTES, parseLrc } from '@song/core/import/lrc';
import type { DocumentPickerAsset } from 'expo-document-picker';

import { readPicked } from '@/services/files/picked';

export async function readLrc(picked: DocumentPickerAsset, durationMs: number): Promise<HeardLine[]> {
    if ((picked.size ?? 0) > MAX_LRC_BYTES) {
        throw new ImportError(
            `“${picked.name}” is larger than ${MAX_LRC_BYTES / 1000} KB, too large for a lyric file.`,
        );
    }
    return parseLrc(new TextDecoder().decode(await readPicked(picked)), durationMs);
}
