// One lexicon a language, for what doesn't depend on the learner: ranks, and English meanings.
import type { Language } from '@song/core/language';

import { loadLexicon } from './lexicon/load';

/** A pack pairs two different languages. */
export const defaultNative = (lang: Language): Language => (lang === 'en' ? 'es' : 'en');

export const defaultLexicon = (lang: Language) => loadLexicon(lang, defaultNative(lang));
