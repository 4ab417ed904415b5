import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks } from '../../types/deviceServices.ts';

const SYNC_TASK_NAME = 'latvus-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const nativeBackgroundTasks: BackgroundTasks = {
  registerSyncHandler(syncHandler) {
    defineTask(SYNC_TASK_NAME, () =>
      syncHandler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    void registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
