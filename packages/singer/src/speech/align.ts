// Finds which word each phone of a line belongs to. eSpeak's own word events merge and split words,
// so the line's sounds are aligned, by edit distance, to the sounds of each word said alone.
import { baseLetters, isVowel } from './ipa';

const GAP_COST = 2;

interface Sound {
    letter: string;
    vowel: boolean;
    owner: number;
}

function soundsOf(spellings: readonly string[]): Sound[] {
    return spellings.flatMap((ipa, owner) =>
        baseLetters(ipa).map((letter) => ({ letter, vowel: isVowel(letter), owner })),
    );
}

function swapCost(a: Sound, b: Sound): number {
    if (a.letter === b.letter) {
        return 0;
    }
    return a.vowel === b.vowel ? 2 : 5;
}

/** Both lists are IPA. Gives a word index for each phone, never decreasing. */
export function alignPhones(phones: readonly string[], words: readonly string[]): number[] {
    const heard = soundsOf(phones);
    const expected = soundsOf(words);
    const cost = Array.from({ length: heard.length + 1 }, (_, i) =>
        Int32Array.from({ length: expected.length + 1 }, (_, j) => GAP_COST * (i + j)),
    );
    const matched = (i: number, j: number) => cost[i - 1][j - 1] + swapCost(heard[i - 1], expected[j - 1]);
    for (let i = 1; i <= heard.length; i++) {
        for (let j = 1; j <= expected.length; j++) {
            cost[i][j] = Math.min(cost[i - 1][j] + GAP_COST, cost[i][j - 1] + GAP_COST, matched(i, j));
        }
    }

    const owners = phones.map(() => 0);
    for (let i = heard.length, j = expected.length; i > 0 && j > 0;) {
        if (cost[i][j] === matched(i, j)) {
            owners[heard[--i].owner] = expected[--j].owner;
        } else if (cost[i][j] === cost[i][j - 1] + GAP_COST) {
            j--;
        } else {
            i--;
        }
    }
    // A phone that matched nothing (French liaison) stays with the word before it.
    for (let i = 1; i < owners.length; i++) {
        owners[i] = Math.max(owners[i], owners[i - 1]);
    }
    return owners;
}
