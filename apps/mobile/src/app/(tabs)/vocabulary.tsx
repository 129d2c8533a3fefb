export { VocabularyScreen as default } from '@/components/vocabulary/VocabularyScreen';
