// Offers a higher rating for words that have stuck. A grade never changes a rating by itself.
import type { Rating } from '@song/core/records/schema';
import type { CardResult } from '@song/core/scheduling/summary';

import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/Toast';
import { useAppDispatch } from '@/store/hooks';
import { undo } from '@/store/library-thunks';
import { rateEach } from '@/store/vocabulary-thunks';
import { plural } from '@/utils/format';

/** The tabs and the summary's buttons. */
const BARS_HEIGHT = 128;

const nameOf = (rating: Rating) => (rating === 'known' ? 'Known' : rating);

export function RaiseOffers({ results }: { results: CardResult[] }) {
    const dispatch = useAppDispatch();
    const offers = results.flatMap(({ item, raiseTo }) => (raiseTo ? [{ item, id: item.id, rating: raiseTo }] : []));
    if (offers.length === 0) {
        return null;
    }

    async function raise(chosen: typeof offers) {
        const step = await dispatch(rateEach(chosen));
        if (step) {
            const message = `Raised ${chosen.length === 1 ? `“${chosen[0].item.text}”` : plural(chosen.length, 'word')}`;
            showToast({ message, above: BARS_HEIGHT, action: { label: 'Undo', onPress: () => dispatch(undo(step)) } });
        }
    }

    return (
        <Section title="Worth raising">
            <RowGroup>
                {offers.map((offer) => (
                    <Row key={offer.id} label={offer.item.text} detail={`Now at level ${offer.item.status}`}>
                        <TextButton
                            icon="raise"
                            label={`Raise to ${nameOf(offer.rating)}`}
                            onPress={() => raise([offer])}
                        />
                    </Row>
                ))}
                {offers.length > 1 && <TextButton label={`Raise all ${offers.length}`} onPress={() => raise(offers)} />}
            </RowGroup>
        </Section>
    );
}
