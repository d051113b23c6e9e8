import type { BackgroundRefresh } from '../src/services/backgroundRefresh';

/** Runs the task only when `triggerTask` is called. */
export class FakeBackgroundRefresh implements BackgroundRefresh {
  isEnabled = false;
  private runTask?: () => Promise<void>;

  defineTask(runTask: () => Promise<void>): void {
    this.runTask = runTask;
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
    return Promise.resolve();
  }

  async triggerTask(): Promise<void> {
    if (this.isEnabled) {
      await this.runTask?.();
    }
  }
}
