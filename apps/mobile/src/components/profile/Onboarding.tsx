// The first screen of a fresh install. Saving its choices makes the profile, which opens the app.
import { DAILY_GOAL } from '@song/core/records/schema';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProfileRows, type Choices } from '@/components/profile/ProfileRows';
import { useRestore } from '@/components/settings/use-restore';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useTask } from '@/hooks/use-task';
import { useAppDispatch } from '@/store/hooks';
import { saveProfile } from '@/store/library-thunks';

const STEPS = [
    { icon: 'note', text: 'Follow the lyrics, translated line by line' },
    { icon: 'speaker', text: 'Tap any word to hear it and rate it' },
    { icon: 'review', text: 'Review it on a card that sings its line' },
] as const;

export function Onboarding() {
    const dispatch = useAppDispatch();
    const restore = useRestore();
    const { running, error, run } = useTask();
    const { top } = useSafeAreaInsets();
    const [choices, setChoices] = useState<Choices>({
        targetLang: null,
        nativeLang: 'en',
        accent: null,
        dailyGoal: DAILY_GOAL.initial,
    });
    const { targetLang, nativeLang } = choices;

    function start() {
        if (targetLang && nativeLang) {
            void dispatch(saveProfile({ ...choices, targetLang, nativeLang }));
        }
    }

    return (
        <View className="flex-1" style={{ paddingTop: top }}>
            <ScrollScreen>
                <View className="w-full max-w-120 grow justify-center gap-6 self-center">
                    <Image
                        source={require('@/assets/icon.png')}
                        aria-hidden
                        style={{ width: 64, height: 64, borderRadius: 16 }}
                    />
                    <Text role="heading" aria-level={1} variant="hero">
                        Learn a language through its songs
                    </Text>
                    <View className="gap-3">
                        {STEPS.map(({ icon, text }) => (
                            <View key={icon} className="flex-row items-center gap-3">
                                <Icon name={icon} size={20} color="link" />
                                <Text variant="row" className="flex-1">
                                    {text}
                                </Text>
                            </View>
                        ))}
                    </View>
                    <ProfileRows choices={choices} onChange={setChoices} />
                    <Button label="Start learning" disabled={!targetLang || !nativeLang} onPress={start} />
                    <View className="-mt-4">
                        <TextButton
                            label={running ? 'Restoring…' : 'Restore a backup'}
                            disabled={running !== null}
                            onPress={() => run('restore', restore)}
                        />
                        {error && <Notice kind="error" message={error} />}
                    </View>
                </View>
            </ScrollScreen>
        </View>
    );
}
