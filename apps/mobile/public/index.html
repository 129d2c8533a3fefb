<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="color-scheme" content="light dark" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <noscript>This app needs JavaScript.</noscript>
        <div id="root"></div>
        <script>
            // The router's first comparison loads the browser's collation data. Do that while the app still compiles.
            setTimeout(() => 'a'.localeCompare('b'));
            // expo-audio drops the promise of `play()`, which rejects when a pause comes before the sound has begun.
            addEventListener(
                'unhandledrejection',
                (event) =>
                    /play\(\)/.test(event.reason?.message) &&
                    event.reason.name === 'AbortError' &&
                    event.preventDefault(),
            );
            // The development server has no such file, and the app works without it.
            addEventListener('load', () =>
                setTimeout(() => navigator.serviceWorker?.register('/offline.js').catch(() => {}), 1000),
            );
        </script>
    </body>
</html>
