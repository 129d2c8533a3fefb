import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import { createICloudStore } from '@/services/sync/icloud';

// The app's own part of its container, which the Files app doesn't show.
export const syncStore = createICloudStore(
    new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData }),
);
