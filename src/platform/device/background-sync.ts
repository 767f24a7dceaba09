import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundSync } from "../notifier";

const TASK_NAME = "background-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call from the entry file: a background launch runs that file and mounts no view. */
export function defineBackgroundSyncTask(runTask: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

export const deviceBackgroundSync: BackgroundSync = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
