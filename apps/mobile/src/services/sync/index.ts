export { localOnlyStore as syncStore } from '@/services/sync/sync-store';
