/** The choices with `choice` taken out if it was in, and put in if it wasn't. */
export function toggled<T>(choices: readonly T[], choice: T): T[] {
    return choices.includes(choice) ? choices.filter((other) => other !== choice) : [...choices, choice];
}
