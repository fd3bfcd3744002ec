import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "onceover-sync";
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call from the entry file: a background launch mounts no screen. */
export function runInBackground(work: () => Promise<void>, onError: (error: unknown) => void) {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      (error: unknown) => {
        onError(error);
        return BackgroundTaskResult.Failed;
      },
    ),
  );
  // If the system refuses, uploads still run while the app is open, and the next launch asks again.
  registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(onError);
}
