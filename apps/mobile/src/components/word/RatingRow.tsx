// The five ratings, each one tap.
import { RATINGS, type Rating, type Status } from '@song/core/records/schema';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classNames } from '@/utils/class-names';

export const RATING_NAMES: Record<Rating, string> = {
    1: 'New',
    2: 'Shaky',
    3: 'Familiar',
    4: 'Learned',
    known: 'Known',
};

interface RatingRowProps {
    status: Status | null;
    onRate: (rating: Rating) => void;
    /** Leaves out the captions, for lists. */
    compact?: boolean;
    label?: string;
}

export function RatingRow({ status, onRate, compact, label = 'How well do you know it?' }: RatingRowProps) {
    return (
        <View role="group" aria-label={label} className="flex-row gap-1.5">
            {RATINGS.map((rating) => (
                <RatingButton
                    key={rating}
                    rating={rating}
                    chosen={rating === status}
                    compact={compact}
                    onRate={onRate}
                />
            ))}
        </View>
    );
}

function RatingButton({
    rating,
    chosen,
    compact,
    onRate,
}: Pick<RatingRowProps, 'compact' | 'onRate'> & { rating: Rating; chosen: boolean }) {
    const known = rating === 'known';
    const label = known ? RATING_NAMES.known : `${rating}, ${RATING_NAMES[rating]}`;
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onRate(rating)}
            className={classNames(
                'flex-1 items-center justify-center rounded-card border',
                compact ? 'min-h-11' : 'min-h-14',
                chosen ? 'border-accent bg-accent' : 'border-border bg-card',
            )}
        >
            <Text
                variant={known && compact ? 'label' : 'headword'}
                tone={chosen ? 'on-accent' : 'ink'}
                numberOfLines={1}
            >
                {known ? (compact ? RATING_NAMES.known : '✓') : rating}
            </Text>
            {!compact && (
                <Text variant="badge" tone={chosen ? 'on-accent' : 'muted'} numberOfLines={1} adjustsFontSizeToFit>
                    {RATING_NAMES[rating]}
                </Text>
            )}
        </Touchable>
    );
}
