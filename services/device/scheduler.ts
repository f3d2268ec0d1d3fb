import {BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {Platform} from 'react-native';

import {NORMAL_INTERVAL_MINUTES} from 'domain/alerts/cadence';
import type {BackgroundScheduler} from 'services/scheduler';
import {logWarning} from 'utils/logger';

const ALERT_CHECK_TASK = 'alert-check';
const INTERVAL_TASK = 'alert-check-interval';

/** Call at module scope: the library unregisters a task that fires while it is undefined. */
export function defineBackgroundTasks(runCheck: () => Promise<unknown>): void {
  defineTask(ALERT_CHECK_TASK, async () => {
    try {
      await runCheck();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logWarning('background alert check failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
  defineTask(INTERVAL_TASK, () => Promise.resolve(BackgroundTaskResult.Success));
}

/**
 * A registered task's interval cannot be changed, and unregistering the only task cancels its running worker. But on
 * Android all tasks share the most recently registered interval, so registering an empty task sets it.
 */
async function setAndroidInterval(intervalMinutes: number): Promise<void> {
  await unregisterTaskAsync(INTERVAL_TASK);
  await registerTaskAsync(INTERVAL_TASK, {minimumInterval: intervalMinutes});
  await unregisterTaskAsync(INTERVAL_TASK);
}

/** iOS chooses its own run times, so a shorter interval has no effect there. */
export const deviceScheduler: BackgroundScheduler = {
  async scheduleChecks(intervalMinutes) {
    await registerTaskAsync(ALERT_CHECK_TASK, {minimumInterval: NORMAL_INTERVAL_MINUTES});
    if (Platform.OS === 'android') {
      await setAndroidInterval(intervalMinutes);
    }
  },
};
