import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { defineBackgroundSyncTask, deviceBackgroundSync } from "@/platform/device/background-sync";

jest.mock("expo-background-task", () => ({ registerTaskAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

it("registers the defined task with an interval of 15 minutes", async () => {
  defineBackgroundSyncTask(async () => true);

  await deviceBackgroundSync.register();

  const taskName = jest.mocked(defineTask).mock.calls[0]?.[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
