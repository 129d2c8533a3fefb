// Lyrics in; audio and word timings out. Rendering blocks the thread, so servers call it in a worker.
export { renderClips, type ClipsRequest } from './clips';
export { UnsingableError } from './errors';
export { renderSong } from './song';
export type { RenderedSong, SongRequest, Span } from './types';

/** Part of every cache key: raise it whenever the same request would sound different. */
export const SINGER_VERSION = 3;
