// A tab's fields, which scroll, above the balance, the cost and the button that fits them.
import { SONG_COST } from '@song/core/api/credits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCredits } from '@/components/account/use-credits';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { COLUMN } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { plural } from '@/utils/format';

import type { Order } from './use-order';

interface OrderFormProps {
    order: Order;
    /** The fields are still waiting for the server. */
    waiting?: boolean;
    /** Why they got no answer, and how to ask again. */
    trouble?: { failure: string | null; retry: () => void };
    onGenerate: () => void;
    children: ReactNode;
}

export function OrderForm({ order, waiting, trouble, onGenerate, children }: OrderFormProps) {
    const { bottom } = useSafeAreaInsets();
    const { account, balance, failure, refresh } = useCredits();
    const short = balance !== null && balance < SONG_COST;
    const unanswered = trouble?.failure ?? failure;

    function askAgain() {
        refresh();
        trouble?.retry();
    }

    return (
        <>
            <FormScreen>
                <View className="gap-4">{children}</View>
            </FormScreen>
            <View role="region" aria-label="Cost" className="border-t border-border" style={{ paddingBottom: bottom }}>
                <View className={`gap-2.5 px-4 py-3 ${COLUMN}`}>
                    {unanswered && (
                        <Notice kind="error" message={unanswered} action={{ label: 'Retry', onPress: askAgain }} />
                    )}
                    {order.failure && !unanswered && (
                        <Notice
                            kind="error"
                            message={order.failure}
                            action={short ? undefined : { label: 'Retry', onPress: onGenerate }}
                        />
                    )}
                    <View className="flex-row flex-wrap justify-between gap-x-4">
                        <Text>{`Cost: ${plural(SONG_COST, 'credit')}`}</Text>
                        {balance !== null && (
                            <Text tone={short ? 'error' : 'muted'}>{`Balance: ${plural(balance, 'credit')}`}</Text>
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
                                disabled={balance === null || short || waiting}
                                busy={order.sending}
                                onPress={onGenerate}
                            />
                            {short && <Button grow label="Buy Credits" onPress={() => router.push('/store')} />}
                        </View>
                    )}
                </View>
            </View>
        </>
    );
}
