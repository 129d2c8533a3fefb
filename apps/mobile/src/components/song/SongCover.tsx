// A cover drawn from the song: its genre gives the motif and colours, its id their arrangement.
import type { Song } from '@song/core/song/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COVER_COLORS } from '@/styles/colors';

/** `vary(n, low, high)` is the song's n-th number in that range. */
type Motif = (vary: (n: number, low: number, high: number) => number, first: string, second: string) => ReactNode;

const BARS = [0, 1, 2, 3, 4];

const MOTIFS: Record<keyof typeof COVER_COLORS, Motif> = {
    pop: (vary, first, second) => (
        <>
            <Circle cx={vary(0, 15, 85)} cy={vary(1, 65, 90)} r={42} fill={second} />
            <Circle cx={100 - vary(0, 30, 70)} cy={vary(3, 28, 45)} r={vary(4, 16, 26)} fill={first} />
        </>
    ),
    folk: (vary, first, second) => (
        <>
            <Circle cx={vary(0, 28, 72)} cy={vary(1, 30, 44)} r={16} fill={first} />
            <Path d={`M0 ${vary(2, 58, 72)}Q30 ${vary(3, 42, 60)} 55 68T100 ${vary(4, 52, 68)}V100H0Z`} fill={second} />
        </>
    ),
    rock: (vary, first, second) => (
        <>
            <Path d={`M${vary(0, 40, 62)} 0h30l-48 100h-30Z`} fill={first} />
            <Path d={`M${vary(1, 94, 112)} 0h7l-48 100h-7Z`} fill={second} />
        </>
    ),
    ballad: (vary, first, second) => (
        <>
            <Circle cx={vary(0, 35, 65)} cy={vary(1, 30, 40)} r={17} fill={first} />
            {BARS.slice(0, 3).map((n) => (
                <Rect
                    key={n}
                    x={vary(n + 2, 12, 40)}
                    y={66 + n * 10}
                    width={52 - n * 10}
                    height={4}
                    rx={2}
                    fill={second}
                />
            ))}
        </>
    ),
    reggae: (vary, first, second) => (
        <>
            <Circle cx={vary(0, 35, 65)} cy={100} r={vary(1, 58, 70)} fill={first} />
            <Circle cx={vary(0, 35, 65)} cy={100} r={vary(2, 30, 42)} fill={second} />
        </>
    ),
    electronic: (vary, first, second) =>
        BARS.map((n) => {
            const height = vary(n, 20, 72);
            return (
                <Rect
                    key={n}
                    x={13 + n * 16}
                    y={50 - height / 2}
                    width={10}
                    height={height}
                    rx={5}
                    fill={n % 2 ? second : first}
                />
            );
        }),
    imported: (vary, first, second) => (
        <>
            <Circle cx={vary(0, 44, 64)} cy={vary(1, 44, 64)} r={40} fill={first} />
            <Circle cx={vary(0, 44, 64)} cy={vary(1, 44, 64)} r={vary(2, 9, 15)} fill={second} />
        </>
    ),
};

const SIZE = 56;

export function SongCover({ song }: { song: Pick<Song, 'id' | 'genre' | 'source'> }) {
    const style = song.genre ?? 'imported';
    const seed = [...song.id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 7);
    // A learner makes many songs of one genre, so theirs also take the colours in their own order.
    const turn = song.source === 'starter' ? 0 : seed;
    const [ground, first, second] = COVER_COLORS[style].map((_, at, all) => all[(at + turn) % all.length]);
    const vary = (n: number, low: number, high: number) =>
        low + Math.round((Math.abs(Math.sin(seed * (n + 1)) * 1000) % 1) * (high - low));
    return (
        <View aria-hidden className="overflow-hidden rounded-input" style={{ backgroundColor: ground }}>
            <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
                {MOTIFS[style](vary, first, second)}
            </Svg>
        </View>
    );
}
