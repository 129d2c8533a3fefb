// The balance, the cost, and the button that fits them: Sign in, Generate or Buy Credits.
import { SONG_COST } from '@song/core/api/credits';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useCredits } from '@/components/account/use-credits';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { plural } from '@/utils/format';

import type { Order } from './use-order';

interface CheckoutProps {
    order: Order;
    /** The form is still waiting for something of its own. */
    waiting?: boolean;
    onGenerate: () => void;
}

export function Checkout({ order, waiting, onGenerate }: CheckoutProps) {
    const { account, balance, failure, refresh } = useCredits();
    const short = balance !== null && balance < SONG_COST;
    return (
        <View className="gap-2.5">
            {order.failure && (
                <Notice
                    kind="error"
                    message={order.failure}
                    action={short ? undefined : { label: 'Retry', onPress: onGenerate }}
                />
            )}
            {failure && <Notice kind="error" message={failure} action={{ label: 'Retry', onPress: refresh }} />}
            <View className="flex-row flex-wrap justify-between gap-x-4">
                <Text variant="row">{`Cost: ${plural(SONG_COST, 'credit')}`}</Text>
                {balance !== null && (
                    <Text
                        variant="row"
                        tone={short ? 'error' : 'muted'}
                    >{`Balance: ${plural(balance, 'credit')}`}</Text>
                )}
            </View>
            {account === null ? (
                <Button label="Sign in to generate" onPress={() => router.push('/sign-in')} />
            ) : (
                <View className="flex-row gap-2.5">
                    <Button
                        grow
                        label="Generate"
                        icon="note"
                        kind={short ? 'secondary' : 'primary'}
                        disabled={balance === null || short || waiting}
                        busy={order.sending}
                        onPress={onGenerate}
                    />
                    {short && <Button grow label="Buy Credits" onPress={() => router.push('/store')} />}
                </View>
            )}
        </View>
    );
}
