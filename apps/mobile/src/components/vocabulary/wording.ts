// How Vocabulary words its sort and filters.
import type { Sort, StatusGroup } from '@song/core/vocabulary/list';

import { capitalise } from '@/utils/format';

export const SORT_CAPTIONS: Record<Sort, string> = {
    frequency: 'Most common first',
    recent: 'Newest first',
    alphabetical: 'In alphabetical order',
};

interface ChosenFilter {
    statuses: StatusGroup[];
    levels: string[];
    song: { title: string } | null;
}

/** Empty when nothing is filtered. */
export function describeFilter({ statuses, levels, song }: ChosenFilter): string {
    const level = levels.length > 0 && `Level ${[...levels].sort().join(', ')}`;
    return [...statuses.map(capitalise), level, song?.title].filter(Boolean).join(' · ');
}
