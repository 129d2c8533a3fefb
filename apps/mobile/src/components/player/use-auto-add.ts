// Adds sung words to the vocabulary as Seen, a few at a time.
import type { SungWord } from '@song/core/vocabulary/items';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PlayerSession } from '@/components/player/session';
import { useAppStore } from '@/store/hooks';
import { selectStatus } from '@/store/selectors';
import { addSeenWords } from '@/store/vocabulary-thunks';
import { afterPaint } from '@/utils/after-paint';

const BATCH_MS = 4000;

export function useAutoAdd(session: PlayerSession): void {
    const store = useAppStore();
    useEffect(() => {
        let waiting: SungWord[] = [];
        let since = 0;

        function flush() {
            if (waiting.length > 0) {
                void store.dispatch(addSeenWords(waiting));
                waiting = [];
            }
        }

        const subscriptions = [
            session.playback.onHeard((tokens) => {
                for (const token of tokens.filter(({ lemmaId }) => !session.heard.has(lemmaId))) {
                    const word = session.sungWord(token);
                    session.heard.set(token.lemmaId, word);
                    if (selectStatus(store.getState(), token.lemmaId) === null) {
                        since = waiting.length === 0 ? Date.now() : since;
                        waiting.push(word);
                    }
                }
            }),
            // Just after the highlight is drawn there is most time to spare. In the background no frame comes.
            session.playback.place.subscribe(() => {
                if (waiting.length === 0 || Date.now() - since < BATCH_MS) {
                    return;
                }
                if (AppState.currentState === 'active') {
                    afterPaint(flush);
                } else {
                    flush();
                }
            }),
            session.playback.phase.subscribe(flush),
        ];
        return () => {
            subscriptions.forEach((unsubscribe) => unsubscribe());
            flush();
        };
    }, [session, store]);
}
