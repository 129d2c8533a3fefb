// Folds the words for searching ahead of the first keystroke, a slice at a time.
import type { VocabItem } from '@song/core/records/schema';
import { searchKeysOf } from '@song/core/vocabulary/list';
import { useEffect } from 'react';

const START_AFTER_MS = 100;
const SLICE = 500;

export function useSearchWarmUp(items: readonly VocabItem[]): void {
    useEffect(() => {
        let timer = setTimeout(() => warm(0), START_AFTER_MS);
        function warm(start: number) {
            items.slice(start, start + SLICE).forEach(searchKeysOf);
            if (start + SLICE < items.length) {
                timer = setTimeout(() => warm(start + SLICE));
            }
        }
        return () => clearTimeout(timer);
    }, [items]);
}
