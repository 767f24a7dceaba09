import { waitFor } from "@testing-library/react-native";

import { selectPendingCount } from "@/sync/outbox/outbox-selectors";

import { fillTask, submitEditor } from "../features/tasks/editor-actions";
import { mountApp } from "../support/mount-app";
import { pressButton } from "../support/screen-actions";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;

beforeAll(async () => {
  gateway = await startTestGateway();
});

afterAll(() => gateway.stop());

it("links a subtask to its parent when both were created offline", async () => {
  const performer = await createEmployee(gateway, "Mark Ellis");
  const app = await mountApp(gateway.url, { user: await createEmployee(gateway), path: "/tasks" });
  await app.setOffline(true);
  await pressButton("New task");
  await fillTask("Plan the move", performer.name);
  await submitEditor();
  await pressButton(/^Plan the move/);
  await pressButton("Create subtask");
  await fillTask("Order the boxes", performer.name);
  await submitEditor();
  const parentId = app.getPathname().replace("/task/", "");
  expect(selectPendingCount(app.client.store.getState())).toBe(2);

  await app.setOffline(false);
  await waitFor(() => expect(selectPendingCount(app.client.store.getState())).toBe(0));

  const parent = await gateway.integration.getTask(parentId);
  expect(parent).toMatchObject({
    subject: "Plan the move",
    subtasks: [{ subject: "Order the boxes" }],
  });
  const subtask = await gateway.integration.getTask(parent.subtasks[0]!.id);
  expect(subtask.parentTaskId).toBe(parentId);
});
