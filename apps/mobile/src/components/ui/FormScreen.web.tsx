// A browser keeps the focused field in view by itself.
export { ScrollScreen as FormScreen } from '@/components/ui/Screen';
