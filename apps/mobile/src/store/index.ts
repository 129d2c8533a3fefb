// The app's one store, over this device's storage.
import { Database } from '@/storage/database';
import { deviceStore } from '@/storage/device-store';
import { compactWhenQuiet } from '@/storage/upkeep';

import { createAppStore } from './create-store';

export type { AppThunk, RootState } from './create-store';

export const database = new Database(deviceStore);
export const store = createAppStore(database);

compactWhenQuiet(database);
