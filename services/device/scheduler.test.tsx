import {BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {Platform} from 'react-native';

import {defineBackgroundTasks, deviceScheduler} from 'services/device/scheduler';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1, Failed: 2},
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

it('shortens the interval on Android only, without unregistering the check', async () => {
  const calls = [];
  registerTaskAsync.mockImplementation((name, {minimumInterval}) => calls.push(`register ${name} ${minimumInterval}`));
  unregisterTaskAsync.mockImplementation(name => calls.push(`unregister ${name}`));

  await deviceScheduler.scheduleChecks(3);

  expect(calls).toEqual(
    Platform.select({
      ios: ['register alert-check 15'],
      android: [
        'register alert-check 15',
        'unregister alert-check-interval',
        'register alert-check-interval 3',
        'unregister alert-check-interval',
      ],
    }),
  );
});

it.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('disk full'))],
])('reports %s to the system', async (expectedResult, runCheck) => {
  defineBackgroundTasks(runCheck);
  const [, runTask] = defineTask.mock.calls.findLast(([name]) => name === 'alert-check');

  expect(await runTask()).toBe(BackgroundTaskResult[expectedResult]);
});
