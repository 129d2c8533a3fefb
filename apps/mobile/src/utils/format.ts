// Figures as the interface words them.

export function figure(count: number): string {
    // `toLocaleString` loads locale data at its first use, which would delay the first screen.
    return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function plural(count: number, noun: string): string {
    return `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;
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
