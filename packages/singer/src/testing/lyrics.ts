// Builds the singer's input from plain lines, with the app's own tokeniser.
import type { Language } from '@song/core/language';
import { tokenise } from '@song/core/text/tokenise';

import type { LyricLine, Part } from '../types';

export function lyrics(lang: Language, part: Part, ...texts: string[]): LyricLine[] {
    return texts.map((text) => ({ part, text, words: tokenise(text, lang) }));
}
