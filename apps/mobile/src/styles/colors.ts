// Every colour of the app. Class names (`bg-card`, `text-muted`), gluestack and the navigator all read these.
const light = {
    page: '#ffffff',
    card: '#f5f8fa',
    input: '#f9f9f9',
    ink: '#11181c',
    muted: '#727272',
    border: '#e0e0e0',
    accent: '#1572cc',
    'on-accent': '#ffffff',
    /** The accent as text. */
    link: '#1b73c8',
    /** Behind unrated words. Only `ink` has enough contrast on it. */
    tint: '#e0eefb',
    error: '#c44848',
    /** Underlines rated words. */
    rating: '#c77c02',
    scrim: '#00000066',
    blue: '#2563eb',
    green: '#047857',
    amber: '#a35a06',
    purple: '#7c3aed',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
    page: '#151718',
    card: '#1e2426',
    input: '#252b2d',
    ink: '#ecedee',
    muted: '#8b9195',
    border: '#2d3438',
    accent: '#1572cc',
    'on-accent': '#ffffff',
    link: '#3294f0',
    tint: '#1b3246',
    error: '#e46b6b',
    rating: '#f59e0b',
    scrim: '#00000066',
    blue: '#60a5fa',
    green: '#34d399',
    amber: '#fbbf24',
    purple: '#a78bfa',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

export function colorVariables(colors: Colors): Record<`--${string}`, string> {
    return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));
}

/** A cover's ground and its two inks, the same in both themes. */
export const COVER_COLORS = {
    pop: ['#f2704f', '#ffd9a0', '#b83b5e'],
    folk: ['#f0d9a6', '#d9822b', '#3f7d58'],
    rock: ['#23262b', '#e5484d', '#f1f1f1'],
    ballad: ['#27356e', '#f4e9c9', '#5468b5'],
    reggae: ['#1f7a4d', '#f7c948', '#d64545'],
    electronic: ['#2b1a5c', '#4fd8e8', '#e254c7'],
    imported: ['#1572cc', '#0d3f73', '#e0eefb'],
} as const;
