// Create: a song from a description or from the learner's own lyrics, and the way to Import.
import type { Profile } from '@song/core/records/schema';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COLUMN } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Draft } from '@/store/draft-slice';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';

import { DescribeForm } from './DescribeForm';
import { LyricsForm } from './LyricsForm';
import { useOrder } from './use-order';

const TABS: { tab: Draft['tab']; label: string }[] = [
    { tab: 'describe', label: 'Describe' },
    { tab: 'lyrics', label: 'My lyrics' },
];
const TAB = 'min-h-12 flex-1 flex-row items-center justify-center gap-0.5 border-b-2';

function CreateForms({ profile }: { profile: Profile }) {
    const order = useOrder(profile);
    const chosen = order.draft.tab;
    return (
        <View className="flex-1">
            <View role="navigation" aria-label="Ways to add a song" className={`flex-row px-4 ${COLUMN}`}>
                <View role="tablist" className="flex-2 flex-row">
                    {TABS.map(({ tab, label }) => (
                        <Touchable
                            key={tab}
                            role="tab"
                            aria-selected={tab === chosen}
                            onPress={() => order.edit({ tab })}
                            className={`${TAB} ${tab === chosen ? 'border-link' : 'border-border'}`}
                        >
                            <Text variant="action" tone={tab === chosen ? 'link' : 'muted'}>
                                {label}
                            </Text>
                        </Touchable>
                    ))}
                </View>
                <Touchable
                    aria-label="Import a song you own"
                    onPress={() => router.push('/import')}
                    className={`${TAB} border-border`}
                >
                    <Text variant="action" tone="muted">
                        Import
                    </Text>
                    <Icon name="forward" size={14} color="muted" />
                </Touchable>
            </View>
            {chosen === 'describe' ? <DescribeForm order={order} /> : <LyricsForm order={order} />}
        </View>
    );
}

export function CreateScreen() {
    const profile = useAppSelector(selectProfile);
    return profile ? <CreateForms profile={profile} /> : null;
}
