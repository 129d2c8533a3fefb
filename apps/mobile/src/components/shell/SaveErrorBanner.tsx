// Tells the learner that a save failed, until they dismiss it.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissSaveError } from '@/store/library-slice';
import { selectSaveError } from '@/store/selectors';

export function SaveErrorBanner() {
    const dispatch = useAppDispatch();
    const message = useAppSelector(selectSaveError);
    const { top } = useSafeAreaInsets();
    if (!message) {
        return null;
    }
    return (
        <View pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ top: top + 8 }}>
            <View className="w-full max-w-120 rounded-card border border-error">
                <Notice
                    kind="error"
                    message={message}
                    action={{ label: 'Dismiss', onPress: () => dispatch(dismissSaveError()) }}
                />
            </View>
        </View>
    );
}
