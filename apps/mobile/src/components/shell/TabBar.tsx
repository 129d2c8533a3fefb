// The five tabs. Review carries the number of cards due.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { COLUMN } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/store/hooks';
import { selectDueCount } from '@/store/selectors';

export const TABS: Record<string, { title: string; icon: IconName }> = {
    index: { title: 'Home', icon: 'home' },
    vocabulary: { title: 'Vocabulary', icon: 'vocabulary' },
    review: { title: 'Review', icon: 'review' },
    stats: { title: 'Stats', icon: 'stats' },
    settings: { title: 'Settings', icon: 'settings' },
};

/** Five labels share one row, so they grow only a little with the text setting. */
const LABEL_GROWTH = 1.2;

interface TabProps {
    name: string;
    selected: boolean;
    onPress: () => void;
}

function Tab({ name, selected, onPress }: TabProps) {
    const due = useAppSelector((state) => (name === 'review' ? selectDueCount(state) : 0));
    const { title, icon } = TABS[name];
    const tone = selected ? 'link' : 'muted';
    return (
        <Touchable
            role="tab"
            aria-selected={selected}
            aria-label={due > 0 ? `${title}, ${due} due` : title}
            onPress={onPress}
            className="min-h-14 flex-1 items-center justify-center gap-0.5"
        >
            <View>
                <Icon name={icon} size={24} color={tone} />
                {due > 0 && (
                    <View className="absolute -top-1 left-4 min-w-5 items-center rounded-full border-2 border-page bg-accent px-1">
                        <Text
                            variant="badge"
                            tone="on-accent"
                            maxFontSizeMultiplier={LABEL_GROWTH}
                            className="web:whitespace-nowrap"
                        >
                            {due > 99 ? '99+' : due}
                        </Text>
                    </View>
                )}
            </View>
            <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH}>
                {title}
            </Text>
        </Touchable>
    );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    return (
        <View role="navigation" className="border-t border-border bg-page" style={{ paddingBottom: insets.bottom }}>
            <View role="tablist" className={`flex-row ${COLUMN}`}>
                {state.routes.map(({ key, name }, index) => (
                    <Tab
                        key={key}
                        name={name}
                        selected={index === state.index}
                        onPress={() => navigation.navigate(name)}
                    />
                ))}
            </View>
        </View>
    );
}
