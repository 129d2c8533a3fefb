import { ProfileRows, type Choices } from '@/components/profile/ProfileRows';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveProfile } from '@/store/library-thunks';
import { selectProfile } from '@/store/selectors';

export function SettingsScreen() {
    const dispatch = useAppDispatch();
    const profile = useAppSelector(selectProfile);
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
            </Section>
        </ScrollScreen>
    );
}
