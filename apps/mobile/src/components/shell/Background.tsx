// Work that goes on behind whichever screen is showing. Each job is one hook.
import { useAccountUpkeep } from '@/hooks/use-account-upkeep';
import { useSoundReady } from '@/hooks/use-sound-ready';
import { useToday } from '@/hooks/use-today';

export function Background() {
    useToday();
    useSoundReady();
    useAccountUpkeep();
    return null;
}
