/** The periodic task that the system runs while the app is not in the foreground. */
export interface BackgroundRefresh {
  /** Must be called at module scope, because the task can run without a React tree. */
  defineTask(runTask: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}
