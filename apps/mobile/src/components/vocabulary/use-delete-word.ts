// Deletes a word, and offers to undo that.
import type { VocabItem } from '@song/core/records/schema';

import { showToast } from '@/components/ui/Toast';
import { useAppDispatch } from '@/store/hooks';
import { undo } from '@/store/library-thunks';
import { deleteItem } from '@/store/vocabulary-thunks';

export function useDeleteWord(): (item: VocabItem) => Promise<void> {
    const dispatch = useAppDispatch();
    return async ({ id, text }) => {
        const step = await dispatch(deleteItem(id));
        if (step) {
            showToast({ message: `Deleted “${text}”`, action: { label: 'Undo', onPress: () => dispatch(undo(step)) } });
        }
    };
}
