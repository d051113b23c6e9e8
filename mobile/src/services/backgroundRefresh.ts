import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The periodic task that the system runs while the app is not in the foreground. */
export interface BackgroundRefresh {
  /** Must be called at module scope, because the task can run without a React tree. */
  defineTask(runTask: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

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
