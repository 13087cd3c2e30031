import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'synchronize';
/** The shortest interval that Android allows. iOS chooses its own, longer one. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this at module scope, because the system starts the task without rendering the app. */
export function registerBackgroundTask(task: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await task();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
