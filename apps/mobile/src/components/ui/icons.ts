// Each icon as an Ionicons glyph and as an SF Symbol.
import type { ColorName } from '@/styles/colors';

export const ICONS = {
    home: ['musical-notes', 'music.note.house.fill'],
    vocabulary: ['list', 'list.bullet'],
    review: ['albums', 'rectangle.stack.fill'],
    stats: ['stats-chart', 'chart.bar.fill'],
    settings: ['settings-sharp', 'gearshape.fill'],
    sun: ['sunny', 'sun.max.fill'],
    moon: ['moon', 'moon.fill'],
    add: ['add', 'plus'],
    remove: ['remove', 'minus'],
    back: ['chevron-back', 'chevron.left'],
    forward: ['chevron-forward', 'chevron.right'],
    close: ['close', 'xmark'],
    check: ['checkmark', 'checkmark'],
    search: ['search', 'magnifyingglass'],
    more: ['ellipsis-horizontal', 'ellipsis'],
    options: ['options-outline', 'slider.horizontal.3'],
    play: ['play', 'play.fill'],
    playLine: ['play-outline', 'play'],
    pause: ['pause', 'pause.fill'],
    previous: ['play-skip-back', 'backward.end.fill'],
    next: ['play-skip-forward', 'forward.end.fill'],
    loop: ['repeat', 'repeat'],
    follow: ['locate', 'scope'],
    speaker: ['volume-high', 'speaker.wave.2.fill'],
    note: ['musical-note', 'music.note'],
    edit: ['pencil', 'pencil'],
    undo: ['arrow-undo', 'arrow.uturn.backward'],
    replay: ['refresh', 'arrow.clockwise'],
    slow: ['hourglass-outline', 'tortoise.fill'],
    raise: ['arrow-up', 'arrow.up'],
    trash: ['trash-outline', 'trash'],
    download: ['cloud-download-outline', 'icloud.and.arrow.down'],
    offline: ['cloud-offline-outline', 'icloud.slash'],
    streak: ['flame', 'flame.fill'],
    alert: ['alert-circle-outline', 'exclamationmark.circle'],
    info: ['information-circle-outline', 'info.circle'],
    file: ['document-outline', 'doc'],
} as const;

export type IconName = keyof typeof ICONS;

export interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}
