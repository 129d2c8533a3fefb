import { showToast } from '@/components/ui/Toast';
import { restoreBackup } from '@/store/backup-thunks';
import { useAppDispatch } from '@/store/hooks';
import { plural } from '@/utils/format';

/** Asks for a backup file, restores it, and says what it held. */
export function useRestore(): () => Promise<void> {
    const dispatch = useAppDispatch();
    return async () => {
        const held = await dispatch(restoreBackup());
        if (held) {
            showToast({ message: `Restored ${plural(held.words, 'word')} and ${plural(held.reviews, 'review')}.` });
        }
    };
}
