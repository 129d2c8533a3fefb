export { EditLyricsScreen as default } from '@/components/import/EditLyricsScreen';
