import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { readFileSync } from 'node:fs';
import { expoBackgroundScheduler } from './expoBackgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

it('defines the task synchronously and registers it for every 15 minutes', () => {
  void expoBackgroundScheduler.schedulePeriodicTask(jest.fn());

  expect(defineTask).toHaveBeenCalledWith('senda-background-sync', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('senda-background-sync', { minimumInterval: 15 });
});

it('reports a rejection to the system as a failed run', async () => {
  await expoBackgroundScheduler.schedulePeriodicTask(() => Promise.reject(new Error('Failed')));

  const [, runTask] = (defineTask as jest.Mock).mock.lastCall;

  expect(await runTask()).toBe(2);
});

it('uses a copy of Expo that leaves React Native running for Notifee after an Android task', () => {
  const source = readFileSync(
    'node_modules/expo-modules-core/android/src/main/java/expo/modules/adapters/react/apploader/RNHeadlessAppLoader.kt',
    'utf8',
  );

  expect(source).not.toContain('reactHost.destroy(');
});
