import { router } from 'expo-router';

import { AccountRows } from '@/components/account/AccountRows';
import { ProfileRows, type Choices } from '@/components/profile/ProfileRows';
import { DataRows } from '@/components/settings/DataRows';
import { DeleteAccountRow } from '@/components/settings/DeleteAccountRow';
import { ReminderRows } from '@/components/settings/ReminderRows';
import { ChipChoice } from '@/components/ui/Chip';
import { Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveProfile } from '@/store/library-thunks';
import { setPreferences } from '@/store/preference-thunks';
import { selectPreferences, selectProfile } from '@/store/selectors';

const THEMES = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
    const dispatch = useAppDispatch();
    const profile = useAppSelector(selectProfile);
    const theme = useAppSelector((state) => selectPreferences(state).theme);
    if (!profile) {
        return null;
    }

    function save({ targetLang, nativeLang, accent, dailyGoal }: Choices) {
        if (targetLang && nativeLang) {
            void dispatch(saveProfile({ targetLang, nativeLang, accent, dailyGoal }));
        }
    }

    return (
        <ScrollScreen>
            <Section title="Learning">
                <ProfileRows choices={profile} onChange={save} />
                <ReminderRows time={profile.reminderTime} />
            </Section>
            <Section title="Appearance">
                <RowGroup>
                    <Row label="Theme">
                        <ChipChoice
                            label="Theme"
                            options={THEMES}
                            value={theme}
                            onChange={(value) => dispatch(setPreferences({ theme: value }))}
                        />
                    </Row>
                </RowGroup>
            </Section>
            <Section title="Account">
                <AccountRows />
            </Section>
            <Section title="Your data">
                <DataRows />
            </Section>
            <Section title="About">
                <RowGroup>
                    <Row label="Sources and licences" onPress={() => router.push('/licences')} />
                </RowGroup>
            </Section>
            <DeleteAccountRow />
        </ScrollScreen>
    );
}
