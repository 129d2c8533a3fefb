// For costly selectors on a tab that stays mounted: while the tab is out of sight, its last result stands.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { RootState } from '@/store';
import { useAppSelector, useAppStore } from '@/store/hooks';

export function useFocusedSelector<T extends object>(select: (state: RootState) => T): T {
    const focused = useIsFocused();
    const store = useAppStore();
    const [last, setLast] = useState(() => select(store.getState()));
    const current = useAppSelector((state) => (focused ? select(state) : last));
    if (current !== last) {
        setLast(current);
    }
    return current;
}
