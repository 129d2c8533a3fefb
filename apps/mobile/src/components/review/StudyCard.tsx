// One card: its face, the way to change its rating or meaning, and its sound.
import type { Card, VocabItem } from '@song/core/records/schema';
import { ScrollView, View } from 'react-native';

import { CardBack, CardFront } from '@/components/review/CardFaces';
import { CardMotion } from '@/components/review/CardMotion';
import { Shown } from '@/components/review/Shown';
import { SLOW_RATE, useCardAudio } from '@/components/review/use-card-audio';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useKeys } from '@/hooks/use-keys';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

interface StudyCardProps {
    /** Differs from one turn to the next, also when the card is the same. */
    turnKey: string;
    item: VocabItem;
    card: Card;
    revealed: boolean;
    listening: boolean;
    /** It has been graded in this turn. */
    answered: boolean;
    onReveal: () => void;
    onEdit: () => void;
}

function stageOf({ reps, intervalDays, due }: Card, today: string): string {
    if (intervalDays === 0) {
        return reps === 0 ? 'New' : 'Relearning';
    }
    return due > today ? 'Extra practice' : 'Due';
}

export function StudyCard({ turnKey, item, card, revealed, listening, answered, onReveal, onEdit }: StudyCardProps) {
    const today = useAppSelector(selectToday);
    const { play, songMissing, failed } = useCardAudio(item, { turnKey, revealed, listening });
    const audible = revealed || listening;
    useKeys({ r: () => play(), s: () => play(SLOW_RATE) }, { enabled: audible });

    return (
        <CardMotion revealed={revealed}>
            <View className="flex-1 overflow-hidden rounded-sheet border border-link bg-card">
                <View className="min-h-12 flex-row items-center justify-between gap-3 px-4">
                    <Badge label={answered ? 'Graded' : stageOf(card, today)} />
                    <Shown when={revealed}>
                        <TextButton
                            icon="edit"
                            label={`${item.status === 'known' ? 'Known' : `Level ${item.status}`} · Edit`}
                            onPress={onEdit}
                        />
                    </Shown>
                </View>
                <ScrollView
                    tabIndex={revealed ? 0 : undefined}
                    className="flex-1 web:touch-pan-y"
                    contentContainerStyle={{ flexGrow: 1 }}
                >
                    {revealed ? (
                        <CardBack item={item} />
                    ) : (
                        <CardFront item={item} listening={listening} onReveal={onReveal} />
                    )}
                    {audible && (failed || songMissing) && (
                        <Text variant="caption" tone="muted" className="px-4 text-center">
                            {failed
                                ? 'No sound for this card right now.'
                                : 'The song isn’t on this device, so the word is spoken.'}
                        </Text>
                    )}
                </ScrollView>
                <View className="min-h-13 justify-center">
                    <Shown when={audible} className="flex-row justify-center gap-8">
                        <TextButton icon="speaker" label="Replay" onPress={() => play()} />
                        <TextButton icon="slow" label="Slowly" onPress={() => play(SLOW_RATE)} />
                    </Shown>
                </View>
            </View>
        </CardMotion>
    );
}
