// Splits lyrics, as people paste them, into the lines that are sung and the sections they fall in.
import { searchFold } from './fold';
import { hasWords } from './tokenise';

export const SECTION_KINDS = ['verse', 'chorus', 'bridge'] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

export interface LyricLine {
    text: string;
    section: SectionKind;
    opensSection: boolean;
}

const LABELS: Record<SectionKind, string> = {
    verse: 'verse intro outro verso estrofa estrofe couplet strophe strofa strofe vers sakeisto zwrotka sloka versszak kita bait куплет вступление κουπλε στροφη',
    chorus: 'chorus hook refrain coro estribillo refrao ritornello refrein refrang refreng omkvaed kertosae refren nakarat reff припев приспів ρεφρεν',
    bridge: 'bridge prechorus pre-chorus pre-coro pre-refrain interlude instrumental puente pont ponte brucke brug brygga bro бридж γεφυρα',
};
const KIND_OF_LABEL = new Map(
    SECTION_KINDS.flatMap((kind) => LABELS[kind].split(' ').map((label) => [label, kind] as const)),
);
const LONGEST_LABEL = 80;

export function splitLines(text: string): string[] {
    return text.replace(/^\ufeff/, '').split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/);
}

/**
 * The section that a line such as `[Chorus]`, `(Refrain x2)` or `Verse 2:` names, or null for a sung line.
 * Anything alone in square brackets is a label; a bare `Puente` could be sung, so it needs a number or a colon.
 */
export function sectionLabel(line: string): SectionKind | null {
    const text = line.trim();
    if (text.length > LONGEST_LABEL || !/^[[(]|[:\d]$|^(chorus|verse|refrain)$/i.test(text)) {
        return null;
    }
    const words = searchFold(text)
        .split(/[\s\d[\]():.×]+/)
        .filter((word) => word !== '' && word !== 'x');
    const kind = KIND_OF_LABEL.get(words[0]);
    if (/^\[[^\]]*\]:?$/.test(text)) {
        return kind ?? 'verse';
    }
    return kind && words.length === 1 ? kind : null;
}

function readSections(text: string): { kind: SectionKind | null; lines: string[] }[] {
    const sections: ReturnType<typeof readSections> = [{ kind: null, lines: [] }];
    for (const line of splitLines(text)) {
        const current = sections[sections.length - 1];
        const kind = sectionLabel(line);
        if (kind) {
            sections.push({ kind, lines: [] });
        } else if (hasWords(line)) {
            current.lines.push(line.normalize('NFC').replace(/\s+/g, ' ').trim());
        } else if (current.lines.length > 0) {
            sections.push({ kind: null, lines: [] });
        }
    }
    return sections.filter(({ lines }) => lines.length > 0);
}

/** Labels and blank lines end a section and are not sung. An unlabelled section that returns is a chorus. */
export function splitLyrics(text: string): LyricLine[] {
    const sections = readSections(text).map((section) => ({ ...section, key: searchFold(section.lines.join('\n')) }));
    const counts = new Map<string, number>();
    sections.forEach(({ key }) => counts.set(key, (counts.get(key) ?? 0) + 1));
    return sections.flatMap(({ kind, lines, key }) => {
        const section = kind ?? (counts.get(key) === 1 ? 'verse' : 'chorus');
        return lines.map((line, index) => ({ text: line, section, opensSection: index === 0 }));
    });
}
