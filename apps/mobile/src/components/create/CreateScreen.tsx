// Create: a song from a description or from the learner's own lyrics, and the way to Import.
import type { Profile } from '@song/core/records/schema';
import { router } from 'expo-router';
import { View } from 'react-native';

import { FormScreen } from '@/components/ui/FormScreen';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Draft } from '@/store/draft-slice';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';
import { classNames } from '@/utils/class-names';

import { DescribeForm } from './DescribeForm';
import { LyricsForm } from './LyricsForm';
import { useOrder } from './use-order';

const TABS: { tab: Draft['tab']; label: string }[] = [
    { tab: 'describe', label: 'Describe' },
    { tab: 'lyrics', label: 'My lyrics' },
];

function CreateForms({ profile }: { profile: Profile }) {
    const order = useOrder(profile);
    const chosen = order.draft.tab;
    return (
        <FormScreen>
            <RowGroup>
                <Row
                    icon="file"
                    label="Import a song you own"
                    detail="Free, and needs no account"
                    onPress={() => router.push('/import')}
                />
            </RowGroup>
            <View className="-mt-3 gap-4">
                <View role="tablist" className="flex-row">
                    {TABS.map(({ tab, label }) => (
                        <Touchable
                            key={tab}
                            role="tab"
                            aria-selected={tab === chosen}
                            onPress={() => order.edit({ tab })}
                            className={classNames(
                                'min-h-11 flex-1 items-center justify-center border-b-2',
                                tab === chosen ? 'border-link' : 'border-border',
                            )}
                        >
                            <Text variant="action" tone={tab === chosen ? 'link' : 'muted'}>
                                {label}
                            </Text>
                        </Touchable>
                    ))}
                </View>
                {chosen === 'describe' ? <DescribeForm order={order} /> : <LyricsForm order={order} />}
            </View>
        </FormScreen>
    );
}

export function CreateScreen() {
    const profile = useAppSelector(selectProfile);
    return profile ? <CreateForms profile={profile} /> : null;
}
