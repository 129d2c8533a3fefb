import { Stack } from 'expo-router';

import { StoreScreen } from '@/components/store/StoreScreen';
import { billing } from '@/services/billing';

export default function StoreRoute() {
    return (
        <>
            <Stack.Screen options={{ title: 'Store' }} />
            <StoreScreen billing={billing} />
        </>
    );
}
