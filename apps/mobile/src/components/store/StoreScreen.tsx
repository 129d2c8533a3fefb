// The Store: the balance, what is on sale, and restoring purchases.
import { SONG_COST, type Grant, type Product } from '@song/core/api/credits';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useCredits } from '@/components/account/use-credits';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { hideToast, showToast } from '@/components/ui/Toast';
import { useDebounced } from '@/hooks/use-debounced';
import { useTask } from '@/hooks/use-task';
import type { Billing, Entitlement } from '@/services/billing/billing';
import { balanceReported } from '@/store/account-slice';
import { useAppDispatch } from '@/store/hooks';
import { errorMessage, plural } from '@/utils/format';

import { ProductCard } from './ProductCard';

const SLOW_MS = 10_000;

function outcomeOf(grant: Grant | null): string {
    if (!grant) {
        return 'There are no purchases to restore.';
    }
    return grant.granted > 0 ? `${plural(grant.granted, 'credit')} added.` : 'Your purchases are all in your balance.';
}

export function StoreScreen({ billing }: { billing: Billing }) {
    const dispatch = useAppDispatch();
    const { account, balance, failure, refresh } = useCredits();
    const task = useTask();
    const [offer, setOffer] = useState<{ products: Product[]; running: Entitlement[] } | null>(null);
    const [offerError, setOfferError] = useState<string | null>(null);
    const [loads, setLoads] = useState(0);
    const waited = useDebounced(task.running, SLOW_MS);
    const load = () => setLoads((count) => count + 1);

    useEffect(() => {
        Promise.all([billing.getProducts(), billing.entitlements()]).then(
            ([products, running]) => setOffer({ products, running }),
            (error: unknown) => setOfferError(errorMessage(error)),
        );
    }, [billing, loads]);

    // Its message would cover the button of the screen underneath.
    useEffect(() => hideToast, []);

    function transact(name: string, action: () => Promise<Grant | null>) {
        if (!account) {
            router.push('/sign-in');
            return;
        }
        task.run(name, async () => {
            const grant = await action();
            if (grant) {
                dispatch(balanceReported(grant.balance));
            }
            showToast({ message: outcomeOf(grant), above: 0 });
            load();
        });
    }

    return (
        <ScrollScreen>
            <View className="items-center gap-1">
                <Text variant="figure">{balance === null ? 'Credits' : plural(balance, 'credit')}</Text>
                <Text tone="muted">{`Each song you create costs ${plural(SONG_COST, 'credit')}.`}</Text>
                {billing.simulated && <Text tone="amber">This is a test store. No money is taken.</Text>}
            </View>
            <View className="gap-2.5">
                {account === null && (
                    <Notice
                        message="Sign in to buy credits."
                        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
                    />
                )}
                {failure && !task.error && (
                    <Notice kind="error" message={failure} action={{ label: 'Retry', onPress: refresh }} />
                )}
                {task.error && <Notice kind="error" message={task.error} />}
                {task.running && waited === task.running && (
                    <Notice message="This is taking longer than usual. Your credits will be added once it finishes." />
                )}
                {!offer && offerError && (
                    <Notice kind="error" message={offerError} action={{ label: 'Retry', onPress: load }} />
                )}
                {!offer && !offerError && [0, 1, 2].map((row) => <Skeleton key={row} className="h-32" />)}
                {offer?.products.map((product) => (
                    <ProductCard
                        key={product.id}
                        product={product}
                        renewsAt={offer.running.find(({ productId }) => productId === product.id)?.renewsAt}
                        busy={task.running === product.id}
                        disabled={task.running !== null && task.running !== product.id}
                        onBuy={() => transact(product.id, () => billing.purchase(product.id))}
                    />
                ))}
                <Button
                    kind="plain"
                    label="Restore purchases"
                    busy={task.running === 'restore'}
                    onPress={() => transact('restore', () => billing.restore())}
                />
            </View>
        </ScrollScreen>
    );
}
