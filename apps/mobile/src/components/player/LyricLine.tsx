// One line with its translation. It watches only its own part of the song, so that other lines never render with it.
import type { Preferences } from '@song/core/records/preferences';
import type { Line } from '@song/core/song/schema';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { lineChunks, type Piece } from '@/components/player/line-chunks';
import { LyricWord, type Mark } from '@/components/player/LyricWord';
import type { PlayerSession, Selection } from '@/components/player/session';
import { Icon } from '@/components/ui/Icon';
import { languageProps, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/store/hooks';
import { selectStatus } from '@/store/selectors';
import { classNames } from '@/utils/class-names';
import { useSignalPart } from '@/utils/signal';

interface TranslationProps {
    line: Line;
    native: string;
    mode: Preferences['translations'];
}

function Translation({ line, native, mode }: TranslationProps) {
    const [revealed, setRevealed] = useState(false);
    if (mode === 'hidden' || !line.translation) {
        return null;
    }
    if (mode === 'tap' && !revealed) {
        return (
            <Touchable
                onPress={() => setRevealed(true)}
                className="-my-3 min-h-11 justify-center self-start pl-0.5 pr-6"
            >
                <Text tone="link">Show translation</Text>
            </Touchable>
        );
    }
    return (
        <Text tone="muted" lang={native} className="pl-0.5">
            {line.glossed ? `Word by word: ${line.translation}` : line.translation}
        </Text>
    );
}

function isSelected(selection: Selection | null, word: number): boolean {
    return (
        selection !== null &&
        word >= Math.min(selection.from, selection.to) &&
        word <= Math.max(selection.from, selection.to)
    );
}

export interface LyricLineProps {
    session: PlayerSession;
    index: number;
    follow: boolean;
    translations: Preferences['translations'];
}

export const LyricLine = memo(function LyricLine({ session, index, follow, translations }: LyricLineProps) {
    const { playback, pack } = session;
    const line = playback.timeline.lines[index];
    const words = playback.timeline.words[index];
    const sungWord = useSignalPart(playback.place, (place) => (place.line === index ? place.word : null));
    const looped = useSignalPart(playback.loopedLine, (looping) => looping === index);
    const selection = useSignalPart(session.selection, (selected) => (selected?.line === index ? selected : null));
    const marks = useAppSelector(
        (state) =>
            words.map(({ lemmaId }): Mark => {
                const status = selectStatus(state, lemmaId);
                return !status || status === 'seen' ? 'unrated' : status;
            }),
        shallowEqual,
    );
    const current = follow && sungWord !== null;
    const chunks = lineChunks(line.text, words);

    function draw({ text, word }: Piece, key: number) {
        if (word === null) {
            return (
                <Text key={key} variant="lyric" className="pt-0.5">
                    {text}
                </Text>
            );
        }
        return (
            <LyricWord
                key={key}
                session={session}
                line={index}
                word={word}
                text={text}
                mark={marks[word]}
                sung={follow && word === sungWord}
                selected={isSelected(selection, word)}
                tabbable={sungWord !== null}
            />
        );
    }

    return (
        <View
            ref={(node) => session.layout.placeLine(index, node)}
            testID={`line-${index}`}
            role="listitem"
            aria-current={current || undefined}
            className={classNames(
                'flex-row rounded-card border py-2.5 pl-2.5 web:contain-content ',
                current ? 'border-link bg-card' : 'border-transparent',
                line.opensSection && index > 0 && 'mt-5',
            )}
        >
            <View className="flex-1 gap-1.5">
                <View className="flex-row flex-wrap gap-x-1 gap-y-1.5" {...languageProps(pack.song.lang)}>
                    {chunks.map((chunk, key) =>
                        chunk.length === 1 ? (
                            draw(chunk[0], key)
                        ) : (
                            <View key={key} className="max-w-full flex-row flex-wrap">
                                {chunk.map(draw)}
                            </View>
                        ),
                    )}
                </View>
                <Translation line={line} native={pack.native} mode={translations} />
            </View>
            <PlayFromLine session={session} index={index} looped={looped} />
        </View>
    );
});

function PlayFromLine({ session, index, looped }: { session: PlayerSession; index: number; looped: boolean }) {
    function play() {
        session.wandered.set(false);
        session.playback.playLine(index);
    }

    return (
        <Touchable
            aria-label={`Play from line ${index + 1}`}
            tabIndex={-1}
            onPress={play}
            className="-mt-1 h-11 w-11 items-center justify-center"
        >
            <Icon name={looped ? 'loop' : 'playLine'} size={looped ? 20 : 16} color={looped ? 'link' : 'muted'} />
        </Touchable>
    );
}
