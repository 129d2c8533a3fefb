// The Player's rarer options.
import type { Preferences } from '@song/core/records/preferences';
import { Platform } from 'react-native';

import { ChipChoice } from '@/components/ui/Chip';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setPreferences } from '@/store/preference-thunks';
import { selectPreferences } from '@/store/selectors';

const TRANSLATIONS = [
    { value: 'shown', label: 'Shown' },
    { value: 'tap', label: 'Line by line' },
    { value: 'hidden', label: 'Hidden' },
] as const;
const LONGEST_DELAY_MS = 1000;

export function OptionsSheet({ onClose }: { onClose: () => void }) {
    const dispatch = useAppDispatch();
    const { translations, pauseAfterLine, lyricDelayMs } = useAppSelector(selectPreferences);
    const set = (patch: Partial<Preferences>) => dispatch(setPreferences(patch));
    return (
        <Sheet open title="Player options" onClose={onClose}>
            <Section title="Translations">
                <ChipChoice
                    label="Translations"
                    options={TRANSLATIONS}
                    value={translations}
                    onChange={(value) => set({ translations: value })}
                />
            </Section>
            <RowGroup>
                <Row label="Pause after each line" detail="Time to read it, or sing it back">
                    <Toggle
                        label="Pause after each line"
                        value={pauseAfterLine}
                        onChange={(value) => set({ pauseAfterLine: value })}
                    />
                </Row>
                <Row label="Lyric delay" detail="For wireless headphones">
                    <Stepper
                        label="lyric delay"
                        value={lyricDelayMs}
                        valueText={`${lyricDelayMs} ms`}
                        min={0}
                        max={LONGEST_DELAY_MS}
                        step={50}
                        onChange={(value) => set({ lyricDelayMs: value })}
                    />
                </Row>
            </RowGroup>
            <Text variant="caption" tone="muted">
                Boxed words are not rated yet. The underline thins as a rating rises, and Known words are plain.
            </Text>
            {Platform.OS === 'web' && (
                <Text variant="caption" tone="muted">
                    Keys: Space plays, ↑ ↓ change line, ← → skip five seconds, 1–4 and K rate, Escape closes.
                </Text>
            )}
        </Sheet>
    );
}
