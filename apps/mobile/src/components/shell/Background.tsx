// Work that goes on behind whichever screen is showing. Each job is one hook.
import { useAccountUpkeep } from '@/hooks/use-account-upkeep';
import { useDictionaryDownload } from '@/hooks/use-dictionary-download';
import { useReminder } from '@/hooks/use-reminder';
import { useSoundReady } from '@/hooks/use-sound-ready';
import { useSync } from '@/hooks/use-sync';
import { useTabPreload } from '@/hooks/use-tab-preload';
import { useToday } from '@/hooks/use-today';

/** Runs before onboarding too: a new phone's profile may come from iCloud, and an erased one's reminder must stop. */
export function DeviceBackground() {
    useSync();
    useReminder();
    return null;
}

export function Background() {
    useToday();
    useSoundReady();
    useDictionaryDownload();
    useAccountUpkeep();
    useTabPreload();
    return null;
}
