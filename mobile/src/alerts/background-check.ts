import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { restoreSession } from '@/auth/open-session';
import { useAccount } from '@/auth/session';
import { announceNews, notifier } from './notifier';
import { readPermission } from './system-notifications';

const TASK = 'check-for-alerts';
const SHORTEST_INTERVAL_MINUTES = 15;

TaskManager.defineTask(TASK, async () => {
  try {
    if (!useAccount.getState()) await restoreSession();
    const account = useAccount.getState();
    // Without permission the news is left for the open app to show.
    if (account?.onboarded && (await readPermission()) === 'granted') {
      await notifier.register();
      await announceNews(account.id);
    }
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

/** Asks the system to run the check now and then while the app is closed. It decides when. */
export const scheduleBackgroundCheck = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
