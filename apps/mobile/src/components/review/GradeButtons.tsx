// The four grades, each labelled with when the card would return.
import { type Card, type Grade, GRADES } from '@song/core/records/schema';
import { outcomes } from '@song/core/scheduling/scheduler';

import { GRADE_LOOK, returnLabel } from '@/components/review/wording';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

export function GradeButtons({ card, onGrade }: { card: Card; onGrade: (grade: Grade) => void }) {
    const today = useAppSelector(selectToday);
    const next = outcomes(card, { today, now: card.updatedAt });
    return GRADES.map((grade) => {
        const { name, tone } = GRADE_LOOK[grade];
        const when = returnLabel(today, next[grade].due);
        return (
            <Touchable
                key={grade}
                aria-label={`${name}, ${when}`}
                onPress={() => onGrade(grade)}
                className="min-h-15 flex-1 items-center justify-center gap-0.5 rounded-card border border-border bg-card py-1.5"
            >
                <Text variant="action" tone={tone} maxFontSizeMultiplier={1.4}>
                    {name}
                </Text>
                <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} className="text-center">
                    {when}
                </Text>
            </Touchable>
        );
    });
}
