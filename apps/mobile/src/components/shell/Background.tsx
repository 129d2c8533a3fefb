// Work that goes on behind whichever screen is showing. Each job is one hook.
import { useSoundReady } from '@/hooks/use-sound-ready';
import { useToday } from '@/hooks/use-today';

export function Background() {
    useToday();
    useSoundReady();
    return null;
}
