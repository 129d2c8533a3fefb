// Create's second tab: the learner's own words, sung exactly as written.
import { lyricsSchema, MAX_LYRICS_LENGTH, tidyText } from '@song/core/api/jobs';
import { useState } from 'react';

import { Field } from '@/components/ui/Field';
import { fieldError } from '@/utils/fields';

import { GenreChoice } from './Choices';
import { LyricsLevel } from './LyricsLevel';
import { OrderForm } from './OrderForm';
import type { Order } from './use-order';

export function LyricsForm({ order }: { order: Order }) {
    const { draft, edit } = order;
    const [tried, setTried] = useState(false);
    const lyrics = tidyText(draft.lyrics);
    const problem = fieldError(lyricsSchema, lyrics);
    const count = `${lyrics.length.toLocaleString('en')} / ${MAX_LYRICS_LENGTH.toLocaleString('en')}`;

    function generate() {
        setTried(true);
        if (!problem) {
            order.send({ lyrics }, { lyrics: '' });
        }
    }

    return (
        <OrderForm order={order} onGenerate={generate}>
            <LyricsLevel lyrics={lyrics.slice(0, MAX_LYRICS_LENGTH)} />
            <Field
                label="Your lyrics"
                placeholder="Type or paste the lines to be sung. Leave a blank line between verses, and put [Chorus] above a chorus."
                hint={`${order.sungIn} · ${count}`}
                error={problem && (tried || lyrics.length > MAX_LYRICS_LENGTH) ? `${problem} (${count})` : null}
                value={draft.lyrics}
                onChangeText={(text) => edit({ lyrics: text })}
                autoCorrect={false}
                multiline
                className="h-60"
            />
            <GenreChoice value={draft.genre} onChange={(genre) => edit({ genre })} />
        </OrderForm>
    );
}
