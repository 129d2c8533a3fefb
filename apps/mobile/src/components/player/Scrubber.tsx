import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import type { PlayerSession } from '@/components/player/session';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { clockTime } from '@/utils/format';
import { useSignalPart } from '@/utils/signal';

export function Scrubber({ session }: { session: PlayerSession }) {
    const { playback, pack } = session;
    // Deferred, so that drawing the slider never holds up the lyrics.
    const playing = useDeferredValue(useSignalPart(playback.positionMs, (ms) => Math.floor(ms / 1000)));
    const [dragged, setDragged] = useState<number | null>(null);
    const seconds = dragged ?? playing;
    const elapsed = clockTime(seconds * 1000);

    function seek(second: number) {
        setDragged(null);
        session.wandered.set(false);
        playback.seek(second * 1000);
    }

    return (
        <View className="flex-row items-center gap-1">
            <Text testID="elapsed" variant="caption" tone="muted" className="min-w-8 tabular-nums">
                {elapsed}
            </Text>
            <View className="flex-1">
                <Slider
                    label="Position in the song"
                    value={seconds}
                    valueText={elapsed}
                    max={Math.max(1, Math.floor(pack.song.durationMs / 1000))}
                    step={1}
                    stride={5}
                    onChange={setDragged}
                    onChangeEnd={seek}
                />
            </View>
            <Text variant="caption" tone="muted" className="min-w-8 text-right tabular-nums">
                {clockTime(pack.song.durationMs)}
            </Text>
        </View>
    );
}
