// Keeps the web app's own files, so that it opens offline. The build puts BUILD and FILES before this.
/* global BUILD, FILES */
const CACHE = `app-${BUILD}`;
/** After this long without an answer, the kept page opens. */
const PAGE_WAIT_MS = 3000;

addEventListener('install', (event) => {
    event.waitUntil(
        caches
            .open(CACHE)
            .then((cache) => cache.addAll(FILES))
            .then(() => self.skipWaiting()),
    );
});

addEventListener('activate', (event) => {
    const dropOld = (names) =>
        Promise.all(
            names.filter((name) => name.startsWith('app-') && name !== CACHE).map((name) => caches.delete(name)),
        );
    event.waitUntil(
        caches
            .keys()
            .then(dropOld)
            .then(() => self.clients.claim()),
    );
});

async function page(request) {
    const fresh = fetch(request).catch(() => null);
    const answer = await Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS))]);
    return answer && answer.status < 500 ? answer : ((await caches.match('/index.html')) ?? fresh);
}

addEventListener('fetch', (event) => {
    const { request } = event;
    const { pathname } = new URL(request.url);
    if (request.mode === 'navigate') {
        event.respondWith(page(request));
    } else if (FILES.includes(pathname)) {
        event.respondWith(caches.match(pathname).then((kept) => kept ?? fetch(request)));
    }
});
