// Figures as the interface words them.

export function plural(count: number, noun: string): string {
    // The first use of a locale loads its data, which would delay the first screen.
    const figure = count < 1000 ? count : count.toLocaleString('en');
    return `${figure} ${noun}${count === 1 ? '' : 's'}`;
}

export function clockTime(ms: number): string {
    const seconds = Math.floor(ms / 1000);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function capitalise(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function errorMessage(error: unknown): string {
    return error instanceof Error ? error.message : String(error);
}
