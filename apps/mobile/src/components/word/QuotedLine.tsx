// A line of a song with a word marked in it, or blanked out.
import type { Language } from '@song/core/language';
import type { VocabItem } from '@song/core/records/schema';
import { Fragment } from 'react';
import { Text as Span } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

interface QuotedLineProps extends TextProps {
    line: Pick<VocabItem['line'], 'text' | 'spans'>;
    lang: Language;
    blank?: boolean;
}

export function QuotedLine({ line: { text, spans }, blank, ...props }: QuotedLineProps) {
    const ends = [0, ...spans.map(({ offset, length }) => offset + length)];
    return (
        <Text variant="quote" {...props}>
            {spans.map(({ offset }, index) => (
                <Fragment key={index}>
                    {text.slice(ends[index], offset)}
                    <Span className="font-song-bold text-link">
                        {blank ? '_____' : text.slice(offset, ends[index + 1])}
                    </Span>
                </Fragment>
            ))}
            {text.slice(ends[spans.length])}
        </Text>
    );
}
