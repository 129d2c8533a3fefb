// Create's first tab: the learner says what the song is about, and a writer writes it.
import { DESCRIPTION_LENGTH, descriptionSchema, tidyText } from '@song/core/api/jobs';
import { mixWithin } from '@song/core/writing/mix';
import type { Topic } from '@song/core/writing/topics';
import { useState } from 'react';

import { Field } from '@/components/ui/Field';
import { Skeleton } from '@/components/ui/Skeleton';
import { showToast } from '@/components/ui/Toast';
import { fieldError } from '@/utils/fields';

import { GenreChoice, LevelChoice, TopicChoice } from './Choices';
import { MixSlider } from './MixSlider';
import { OrderForm } from './OrderForm';
import type { Order } from './use-order';
import { useReach } from './use-reach';

const FOOTER_HEIGHT = 104;

export function DescribeForm({ order }: { order: Order }) {
    const { learner, draft, edit } = order;
    const description = tidyText(draft.description);
    const { reach, current, failure, retry } = useReach({ ...learner, description, topic: draft.topic });
    const [tried, setTried] = useState(false);
    const problem = fieldError(descriptionSchema, description);
    const unmatched = !problem && current && Boolean(reach?.topics) && !reach?.topic;

    function pickTopic(topic: Topic | null) {
        edit({
            topic: topic === draft.topic ? null : topic,
            description: description ? draft.description : `A song about ${topic}`,
        });
    }

    function generate() {
        setTried(true);
        if (problem || unmatched) {
            // The field may have scrolled out of sight.
            showToast({ message: problem ?? 'Pick a topic first.', above: FOOTER_HEIGHT });
        } else if (reach) {
            const details = {
                description,
                topic: reach.topic,
                level: draft.level,
                newRatio: mixWithin(reach.mix, draft.mix),
            };
            order.send(details, { description: '', topic: null });
        }
    }

    return (
        <OrderForm order={order} waiting={!problem && !current} trouble={{ failure, retry }} onGenerate={generate}>
            <Field
                label="What is the song about?"
                placeholder="A long train journey to see an old friend"
                hint={`${order.sungIn} · ${description.length} / ${DESCRIPTION_LENGTH.max}`}
                error={tried || description.length > DESCRIPTION_LENGTH.max ? problem : null}
                value={draft.description}
                onChangeText={(text) => edit({ description: text })}
                multiline
                className="h-20"
            />
            {reach?.topics && (
                <TopicChoice
                    topics={reach.topics}
                    value={draft.topic ?? reach.topic}
                    unmatched={unmatched}
                    onChange={pickTopic}
                />
            )}
            <GenreChoice value={draft.genre} onChange={(genre) => edit({ genre })} />
            <LevelChoice value={draft.level} onChange={(level) => edit({ level })} />
            {reach && (
                <MixSlider
                    range={reach.mix}
                    value={mixWithin(reach.mix, draft.mix)}
                    onChange={(mix) => edit({ mix })}
                />
            )}
            {!reach && !failure && <Skeleton className="h-20" />}
        </OrderForm>
    );
}
