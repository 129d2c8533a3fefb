// The Word sheet for a saved word or phrase, outside the Player.
import type { VocabItem } from '@song/core/records/schema';
import { useRef, type ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { WordDetails, type WordDetailsHandle } from '@/components/word/WordDetails';

export function WordSheet({
    item,
    onClose,
    children,
}: {
    item: VocabItem | null | undefined;
    onClose: () => void;
    children?: ReactNode;
}) {
    const details = useRef<WordDetailsHandle>(null);
    if (!item) {
        return null;
    }
    return (
        <Sheet open bare title={item.text} onClose={() => details.current?.close()}>
            <WordDetails ref={details} active subject={{ item, target: item.id }} onClose={onClose} />
            {children}
        </Sheet>
    );
}
