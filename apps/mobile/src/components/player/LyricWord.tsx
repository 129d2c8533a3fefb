// One tappable word, which shows its status by shape as well as colour.
import type { Rating } from '@song/core/records/schema';
import { memo } from 'react';
import { Platform, Text } from 'react-native';

import type { PlayerSession } from '@/components/player/session';

export type Mark = Rating | 'unrated';

/** The underline and the padding under the word always add up to 4, so that a rating moves nothing. */
const MARKS: Record<Mark, { shape: string; spoken: string }> = {
    unrated: { shape: 'pb-1', spoken: 'not rated' },
    1: { shape: 'border-b-4 border-rating', spoken: 'rated 1' },
    2: { shape: 'border-b-3 border-rating pb-px', spoken: 'rated 2' },
    3: { shape: 'border-b-2 border-rating pb-0.5', spoken: 'rated 3' },
    4: { shape: 'border-b border-rating pb-0.75', spoken: 'rated 4' },
    known: { shape: 'pb-1', spoken: 'known' },
};

const SELECT_ACTION = [{ name: 'longpress', label: 'Start a phrase here' }];

function fillOf(mark: Mark, sung: boolean, selected: boolean): string {
    if (selected) {
        return 'rounded-badge bg-ink text-page';
    }
    if (sung) {
        return 'rounded-badge bg-accent text-on-accent';
    }
    return mark === 'unrated' ? 'rounded-badge bg-tint text-ink' : 'text-ink';
}

interface LyricWordProps {
    session: PlayerSession;
    line: number;
    word: number;
    text: string;
    mark: Mark;
    sung: boolean;
    selected: boolean;
    /** Only the current line's words are tab stops, so that the controls stay within reach. */
    tabbable: boolean;
}

export const LyricWord = memo(function LyricWord({
    session,
    line,
    word,
    text,
    mark,
    sung,
    selected,
    tabbable,
}: LyricWordProps) {
    const platformProps =
        Platform.OS === 'web'
            ? { tabIndex: tabbable ? 0 : -1, 'aria-current': sung || undefined }
            : {
                  accessibilityLanguage: session.pack.song.lang,
                  accessibilityActions: SELECT_ACTION,
                  onAccessibilityAction: () => session.startSelection(line, word),
              };
    return (
        <Text
            ref={(node) => session.layout.placeWord(line, word, node)}
            role="button"
            aria-label={`${text}, ${MARKS[mark].spoken}`}
            onPress={() => session.tapWord(line, word)}
            className={`max-w-full shrink px-0.5 pt-0.5 font-song text-lyric ${MARKS[mark].shape} ${fillOf(mark, sung, selected)}`}
            {...platformProps}
        >
            {text}
        </Text>
    );
});
