// The controls under the lyrics.
import { View } from 'react-native';

import { Scrubber } from '@/components/player/Scrubber';
import type { PlayerSession } from '@/components/player/session';
import { Chip, ChipChoice } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useKeys } from '@/hooks/use-keys';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setPreferences } from '@/store/preference-thunks';
import { selectPreferences } from '@/store/selectors';
import { useSignalPart } from '@/utils/signal';

const SPEEDS = ([0.5, 0.75, 1] as const).map((value) => ({ value, label: `${value}×` }));
const SKIP_MS = 5000;

function PlayButton({ session: { playback } }: { session: PlayerSession }) {
    const playing = useSignalPart(playback.phase, (phase) => phase === 'playing');
    const waiting = useSignalPart(playback.phase, (phase) => phase === 'loading' || phase === 'failed');
    return (
        <IconButton
            name={playing ? 'pause' : 'play'}
            size={26}
            color="on-accent"
            label={playing ? 'Pause' : 'Play'}
            disabled={waiting}
            className="h-14 w-14 bg-accent"
            onPress={playback.toggle}
        />
    );
}

export function Dock({ session }: { session: PlayerSession }) {
    const { playback } = session;
    const dispatch = useAppDispatch();
    const speed = useAppSelector((state) => selectPreferences(state).speed);
    const follow = useAppSelector((state) => selectPreferences(state).follow);
    const looping = useSignalPart(playback.loopedLine, (line) => line !== null);

    /** Moving through the song by hand brings Follow back. */
    const move = (step: () => void) => () => {
        session.wandered.set(false);
        step();
    };
    const skip = (ms: number) => move(() => playback.seek(playback.positionMs.get() + ms));

    useKeys({
        ' ': playback.toggle,
        arrowup: move(playback.previousLine),
        arrowdown: move(playback.nextLine),
        arrowleft: skip(-SKIP_MS),
        arrowright: skip(SKIP_MS),
        escape: session.clearSelection,
    });

    return (
        <>
            <Scrubber session={session} />
            <View className="flex-row items-center justify-center gap-8">
                <IconButton name="previous" label="Previous line" onPress={move(playback.previousLine)} />
                <PlayButton session={session} />
                <IconButton name="next" label="Next line" onPress={move(playback.nextLine)} />
            </View>
            <View className="-mx-3 mt-1 flex-row flex-wrap justify-evenly gap-x-1.5">
                <ChipChoice
                    label="Speed"
                    options={SPEEDS}
                    value={speed}
                    onChange={(value) => dispatch(setPreferences({ speed: value }))}
                />
                <View className="flex-row gap-x-1.5">
                    <Chip
                        role="switch"
                        label="Follow"
                        selected={follow}
                        onPress={move(() => dispatch(setPreferences({ follow: !follow })))}
                    />
                    <Chip role="switch" label="Loop" selected={looping} onPress={playback.toggleLoop} />
                </View>
            </View>
        </>
    );
}
