import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundRefresh } from './BackgroundRefresh';

const TASK_NAME = 'check-alerts';

/** A lower bound: the system chooses the actual interval. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundRefresh: BackgroundRefresh = {
  defineTask: (runTask) => {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
