import { Stack } from 'expo-router';

import { CreateScreen } from '@/components/create/CreateScreen';

export default function CreateRoute() {
    return (
        <>
            <Stack.Screen options={{ title: 'Create' }} />
            <CreateScreen />
        </>
    );
}
