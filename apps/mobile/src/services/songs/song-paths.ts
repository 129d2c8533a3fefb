// Where a song's files lie on the device.
export const SONGS = 'songs';
export const LYRICS = 'package.json';
export const CLIPS = 'clips.mp3';

export const songFolder = (songId: string) => `${SONGS}/${songId}`;
export const songPath = (songId: string, file: string) => `${songFolder(songId)}/${file}`;
export const fileOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
export const isAudio = (file: string) => file.startsWith('audio.');
