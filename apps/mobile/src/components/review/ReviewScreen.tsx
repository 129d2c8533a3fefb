// Review's three phases: set-up, the round and its summary.
import { useEffect } from 'react';

import { ReviewSetup } from '@/components/review/ReviewSetup';
import { RoundSummary } from '@/components/review/RoundSummary';
import { RoundView } from '@/components/review/RoundView';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadWords } from '@/store/library-thunks';
import { selectRound } from '@/store/review-slice';

export function ReviewScreen() {
    const dispatch = useAppDispatch();
    const round = useAppSelector(selectRound);

    useEffect(() => {
        void dispatch(loadWords());
    }, [dispatch]);

    if (!round) {
        return <ReviewSetup />;
    }
    return round.position < round.turns.length ? <RoundView round={round} /> : <RoundSummary round={round} />;
}
