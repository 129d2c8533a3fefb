@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source('..');
@import 'nativewind/theme';

/* The colours' values are in colors.ts; the theme context sets them as variables. */
@theme inline {
    --color-page: var(--page);
    --color-card: var(--card);
    --color-input: var(--input);
    --color-ink: var(--ink);
    --color-muted: var(--muted);
    --color-border: var(--border);
    --color-accent: var(--accent);
    --color-on-accent: var(--on-accent);
    --color-link: var(--link);
    --color-tint: var(--tint);
    --color-error: var(--error);
    --color-rating: var(--rating);
    --color-scrim: var(--scrim);
    --color-blue: var(--blue);
    --color-green: var(--green);
    --color-amber: var(--amber);
    --color-purple: var(--purple);

    --spacing: 4px;
    --container-column: 720px;

    --radius-badge: 4px;
    --radius-input: 8px;
    --radius-card: 10px;
    --radius-sheet: 16px;

    --animate-rise: rise 140ms ease-out;
    @keyframes rise {
        from {
            transform: translateY(32px);
        }
    }

    --animate-flip: flip 220ms cubic-bezier(0.33, 1, 0.68, 1);
    @keyframes flip {
        from {
            transform: perspective(1200px) rotateY(-80deg);
        }
        to {
            transform: perspective(1200px) rotateY(0deg);
        }
    }

    --font-song: NotoSerif;
    --font-song-bold: NotoSerifSemiBold;

    --text-badge: 0.6875rem;
    --text-caption: 0.75rem;
    --text-label: 0.8125rem;
    --text-body: 0.875rem;
    --text-body--line-height: 1.43;
    --text-row: 0.9375rem;
    --text-headword: 1.0625rem;
    --text-header: 1.25rem;
    --text-lyric: 1.375rem;
    --text-figure: 1.5rem;
    --text-display: 2rem;
}

/* NativeWind reads its rem from this rule; without it a phone's is 14. A browser keeps the reader's own. */
:root {
    font-size: 16px;
}
html:root {
    font-size: 100%;
}
