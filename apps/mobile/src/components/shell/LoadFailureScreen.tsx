// Shown in place of the app when its records can't be read. Nothing is written until the learner chooses.
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadLibrary, repairLibrary } from '@/store/library-thunks';
import { selectLoadFailure } from '@/store/selectors';

export function LoadFailureScreen() {
    const dispatch = useAppDispatch();
    const failure = useAppSelector(selectLoadFailure);
    const action =
        failure?.kind === 'damaged'
            ? { label: 'Repair', onPress: () => dispatch(repairLibrary()) }
            : { label: 'Try again', onPress: () => dispatch(loadLibrary()) };
    return (
        <Screen>
            <EmptyState icon="alert" title="Your words can’t be opened" detail={failure?.message} action={action} />
        </Screen>
    );
}
