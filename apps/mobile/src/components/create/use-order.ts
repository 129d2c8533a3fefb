// What both tabs of Create share: the learner, the draft, and sending the order.
import { MAX_KNOWN_LEMMAS } from '@song/core/api/jobs';
import type { Profile } from '@song/core/records/schema';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { languageName } from '@/components/profile/language-name';
import { useTask } from '@/hooks/use-task';
import { draftEdited, selectDraft, type Draft } from '@/store/draft-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { orderSong, type SongOrder } from '@/store/job-thunks';
import { selectFamiliarLemmaIds } from '@/store/selectors';

export function useOrder({ targetLang: lang, accent, nativeLang: native }: Profile) {
    const dispatch = useAppDispatch();
    const draft = useAppSelector(selectDraft);
    const familiar = useAppSelector(selectFamiliarLemmaIds);
    const knownLemmas = useMemo(() => familiar.slice(0, MAX_KNOWN_LEMMAS), [familiar]);
    const task = useTask();
    const learner = { lang, accent, native, knownLemmas };
    const edit = (patch: Partial<Draft>) => void dispatch(draftEdited(patch));

    /** `afterwards` is applied to the draft once the server has the order. */
    function send(details: Partial<SongOrder>, afterwards: Partial<Draft>) {
        task.run('order', async () => {
            await dispatch(orderSong({ ...learner, genre: draft.genre, ...details }));
            edit(afterwards);
            router.dismissTo('/');
        });
    }

    const sungIn = `Sung in ${languageName(lang, accent)}`;
    return { learner, sungIn, draft, edit, send, sending: task.running !== null, failure: task.error };
}

export type Order = ReturnType<typeof useOrder>;
