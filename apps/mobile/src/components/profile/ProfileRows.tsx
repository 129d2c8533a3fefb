// The languages, accent and daily goal, as onboarding asks for them and Settings changes them.
import { ACCENT_NAMES, ACCENTS, LANGUAGE_NAMES, type Language } from '@song/core/language';
import { DAILY_GOAL, type Profile } from '@song/core/records/schema';
import { useState } from 'react';

import { LanguageSheet } from '@/components/profile/LanguageSheet';
import { ChipChoice } from '@/components/ui/Chip';
import { Row, RowGroup } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';

export interface Choices extends Pick<Profile, 'accent' | 'dailyGoal'> {
    targetLang: Language | null;
    nativeLang: Language | null;
}

const ROLES = {
    targetLang: { label: 'I’m learning', other: 'nativeLang' },
    nativeLang: { label: 'I speak', other: 'targetLang' },
} as const;
const ACCENT_OPTIONS = ACCENTS.map((accent) => ({ value: accent, label: ACCENT_NAMES[accent] }));

/** The two languages always differ: picking the other one's swaps them. */
function withLanguage(choices: Choices, role: keyof typeof ROLES, lang: Language): Choices {
    const { other } = ROLES[role];
    const next = { ...choices, [role]: lang, [other]: choices[other] === lang ? choices[role] : choices[other] };
    return { ...next, accent: next.targetLang === 'pt' ? (next.accent ?? 'pt-BR') : null };
}

export function ProfileRows({ choices, onChange }: { choices: Choices; onChange: (choices: Choices) => void }) {
    const [picking, setPicking] = useState<keyof typeof ROLES | null>(null);
    const nameOf = (lang: Language | null) => (lang ? LANGUAGE_NAMES[lang].english : 'Choose');
    return (
        <>
            <RowGroup>
                <Row
                    label={ROLES.targetLang.label}
                    value={nameOf(choices.targetLang)}
                    onPress={() => setPicking('targetLang')}
                />
                {choices.targetLang === 'pt' && (
                    <Row label="Accent">
                        <ChipChoice
                            label="Accent"
                            options={ACCENT_OPTIONS}
                            value={choices.accent}
                            onChange={(accent) => onChange({ ...choices, accent })}
                        />
                    </Row>
                )}
                <Row
                    label={ROLES.nativeLang.label}
                    detail="For meanings and translations"
                    value={nameOf(choices.nativeLang)}
                    onPress={() => setPicking('nativeLang')}
                />
                <Row label="Daily goal" detail="Cards a day">
                    <Stepper
                        label="daily goal"
                        value={choices.dailyGoal}
                        min={DAILY_GOAL.min}
                        max={DAILY_GOAL.max}
                        step={5}
                        onChange={(dailyGoal) => onChange({ ...choices, dailyGoal })}
                    />
                </Row>
            </RowGroup>
            {picking && (
                <LanguageSheet
                    title={ROLES[picking].label}
                    value={choices[picking]}
                    onClose={() => setPicking(null)}
                    onPick={(lang) => {
                        setPicking(null);
                        onChange(withLanguage(choices, picking, lang));
                    }}
                />
            )}
        </>
    );
}
