import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { expoBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

describe('expoBackgroundRefresh', () => {
  it('registers the defined task at an interval of 15 minutes', async () => {
    expoBackgroundRefresh.defineTask(jest.fn());

    await expoBackgroundRefresh.setEnabled(true);

    const [taskName] = defineTask.mock.lastCall;
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  it('reports a rejected run to the system as failed', async () => {
    expoBackgroundRefresh.defineTask(() => Promise.reject(new Error('Injected error')));

    const [, runTask] = defineTask.mock.lastCall;

    expect(await runTask()).toBe('failed');
  });
});
