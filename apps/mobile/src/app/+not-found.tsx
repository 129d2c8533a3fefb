import { router, Stack } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute() {
    return (
        <Screen>
            <Stack.Screen options={{ title: 'Not found' }} />
            <EmptyState
                title="There is no such page"
                action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
            />
        </Screen>
    );
}
