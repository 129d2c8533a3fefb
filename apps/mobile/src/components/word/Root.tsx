// The stem of a Turkish verb, or the root that an Indonesian dictionary files a word under.
import type { VocabItem } from '@song/core/records/schema';

import { Text } from '@/components/ui/Text';
import { useLexicon } from '@/hooks/use-lexicon';

export function Root({ item: { text, pos, lang } }: { item: VocabItem }) {
    const { lexicon } = useLexicon();
    const root = pos && lexicon?.lang === lang ? lexicon.rootOf({ lemma: text, pos }) : null;
    if (!root) {
        return null;
    }
    if (lang === 'tr') {
        return <Text tone="muted">Stem: {root}-</Text>;
    }
    const entry = lexicon?.lookUpLemma(root);
    return (
        <Text tone="muted">
            Root: {root}
            {entry?.meaningKind === 'exact' && entry.meaning ? ` (${entry.meaning})` : ''}
        </Text>
    );
}
