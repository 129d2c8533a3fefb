import { SONG_COST, type Product } from '@song/core/api/credits';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { plural } from '@/utils/format';

interface ProductCardProps {
    product: Product;
    /** Set while this subscription runs. */
    renewsAt?: number;
    busy: boolean;
    disabled: boolean;
    onBuy: () => void;
}

export function ProductCard({
    product: { title, credits, period, price },
    renewsAt,
    busy,
    disabled,
    onBuy,
}: ProductCardProps) {
    const often = period ? `a ${period}` : 'once';
    return (
        <Card role="group" aria-label={title} className="gap-3">
            <View className="flex-row items-start gap-3">
                <View className="flex-1 gap-0.5">
                    <Text variant="headword">{title}</Text>
                    <Text tone="muted">{`${plural(credits, 'credit')} ${often} · ${plural(credits / SONG_COST, 'song')}`}</Text>
                </View>
                {renewsAt ? <Badge label="Active" kind="filled" /> : <Text variant="headword">{price}</Text>}
            </View>
            {renewsAt ? (
                <Text>{`Renews on ${new Date(renewsAt).toLocaleDateString('en-GB', { month: 'long', day: 'numeric' })}`}</Text>
            ) : (
                <Button
                    label={period ? `Subscribe for ${price} ${often}` : `Buy for ${price}`}
                    kind={period ? 'secondary' : 'primary'}
                    busy={busy}
                    disabled={disabled}
                    onPress={onBuy}
                />
            )}
        </Card>
    );
}
