import { Tabs } from 'expo-router';

import { ScreenHeader } from '@/components/shell/ScreenHeader';
import { TabBar, TABS } from '@/components/shell/TabBar';

export default function TabsLayout() {
    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ header: ({ options }) => <ScreenHeader title={options.title} /> }}
        >
            {Object.entries(TABS).map(([name, { title }]) => (
                <Tabs.Screen key={name} name={name} options={{ title }} />
            ))}
        </Tabs>
    );
}
