// All text: `variant` is a step of the type scale, `tone` a colour.
import type { Ref } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { classNames } from '@/utils/class-names';

const VARIANTS = {
    badge: 'text-badge font-semibold',
    caption: 'text-caption',
    section: 'text-caption font-semibold uppercase tracking-wide',
    label: 'text-label font-semibold',
    body: 'text-body',
    row: 'text-row',
    action: 'text-row font-semibold',
    headword: 'text-headword font-bold',
    header: 'text-header font-bold',
    meaning: 'text-header',
    figure: 'text-figure font-bold',
    display: 'text-display font-bold',
    hero: 'text-display font-song-bold',
    title: 'text-headword font-song-bold',
    quote: 'text-headword font-song',
    lyric: 'text-lyric font-song',
};

const TONES = {
    ink: 'text-ink',
    muted: 'text-muted',
    link: 'text-link',
    error: 'text-error',
    'on-accent': 'text-on-accent',
    blue: 'text-blue',
    green: 'text-green',
    amber: 'text-amber',
    purple: 'text-purple',
};

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
    variant?: keyof typeof VARIANTS;
    tone?: Tone;
    /** The text's language, for screen readers. */
    lang?: string;
    ref?: Ref<NativeText>;
}

export function languageProps(lang: string | undefined) {
    return Platform.OS === 'web' ? { lang } : { accessibilityLanguage: lang };
}

export function Text({ variant = 'body', tone = 'ink', lang, className, ...props }: TextProps) {
    return (
        <NativeText
            className={classNames(VARIANTS[variant], TONES[tone], className)}
            {...languageProps(lang)}
            {...props}
        />
    );
}
