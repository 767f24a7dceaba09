import { screen } from "@testing-library/react-native";

import { pressButton } from "../../support/screen-actions";
import { choosePerformers, fillTask, submitEditor } from "./editor-actions";
import { renderEditor, waitForItems } from "./task-fixture";

async function queueTaskWithSubtask() {
  const app = await renderEditor();
  await app.setOffline(true);
  await app.syncNow();
  await fillTask("Parent", "Mark Ellis");
  await submitEditor();
  await pressButton(/^Parent/);
  await pressButton("Create subtask");
  await fillTask("Child", "Nina Ford");
  await submitEditor();
  return app;
}

it("deletes an unsent task together with its subtask", async () => {
  await queueTaskWithSubtask();

  await pressButton("Delete");
  await pressButton("Discard");

  expect(await screen.findByText("No active tasks")).toBeOnTheScreen();
});

it("sends the subtask after its refused parent is corrected", async () => {
  const app = await queueTaskWithSubtask();
  app.gateway.refuseNextItem(422, "performer_inactive", { employeeId: "colleague" });
  await app.setOffline(false);

  await pressButton("Correct");
  await pressButton("Remove Mark Ellis");
  await choosePerformers("Nina Ford");
  await submitEditor();

  const [parent, subtask] = await waitForItems(app, 2);
  expect(parent).toMatchObject({ payload: { subject: "Parent", performerIds: ["nina"] } });
  expect(subtask).toMatchObject({ payload: { parentTaskId: parent?.entityId } });
});
