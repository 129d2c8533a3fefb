// Sync status, backup and export.
import { DictionaryRow } from '@/components/settings/DictionaryRow';
import { useRestore } from '@/components/settings/use-restore';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { useTask } from '@/hooks/use-task';
import { exportBackup, exportWords } from '@/store/backup-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSyncStatus, type SyncStatus } from '@/store/sync-slice';

const SYNC: Record<SyncStatus, { value: string; banner?: string }> = {
    starting: { value: 'Checking…' },
    synced: { value: 'Up to date' },
    waiting: { value: 'Waiting for iCloud' },
    'local-only': {
        value: 'Local only',
        banner: 'Your words are on this device only. Sync needs an iPhone signed in to iCloud; elsewhere, keep a backup.',
    },
    outdated: {
        value: 'Update needed',
        banner: 'Another device runs a newer version of the app. Update this one to get its changes.',
    },
    failed: {
        value: 'Will try again',
        banner: 'iCloud could not be read or written. Everything is safe on this device.',
    },
};

export function DataRows() {
    const dispatch = useAppDispatch();
    const { value, banner } = SYNC[useAppSelector(selectSyncStatus)];
    const restore = useRestore();
    const { running, error, run } = useTask();
    const action = (name: string, work: () => Promise<unknown>) => ({
        value: running === name ? 'Working…' : undefined,
        disabled: running !== null,
        onPress: () => run(name, work),
    });
    return (
        <>
            {banner && <Notice icon="offline" message={banner} />}
            <RowGroup>
                <Row label="iCloud sync" value={value} />
                <DictionaryRow />
                <Row
                    label="Export a backup"
                    detail="Your profile, words, cards, review history and list of songs. It holds no audio and no song’s full lyrics."
                    {...action('backup', () => dispatch(exportBackup()))}
                />
                <Row
                    label="Restore a backup"
                    detail="Adds to what is here. The newer change wins."
                    {...action('restore', restore)}
                />
                <Row
                    label="Export words"
                    detail="One table, for Anki or a spreadsheet"
                    {...action('words', () => dispatch(exportWords()))}
                />
            </RowGroup>
            {error && <Notice kind="error" message={error} />}
        </>
    );
}
