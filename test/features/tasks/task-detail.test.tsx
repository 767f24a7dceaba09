import { screen } from "@testing-library/react-native";

import { buildRecord, buildTask } from "../../../dev/fake-gateway/row-builders";
import { pressButton } from "../../support/screen-actions";
import { fillTask, submitEditor } from "./editor-actions";
import { buildStep, renderTasks, waitForItems } from "./task-fixture";

const ANCESTOR = {
  id: "root",
  subject: "Annual plan",
  authorId: "nina",
  state: "inProgress",
} as const;

function renderTask(overrides: Parameters<typeof buildTask>[0] = {}) {
  const tasks = [buildTask({ id: "task", ...overrides })];
  return renderTasks({ tasks, records: [buildRecord({ id: "northwind" })] }, "/task/task");
}

it("shows a rejection with its comment and those whom the task did not reach", async () => {
  await renderTask({
    state: "completed",
    routing: "sequential",
    performerIds: ["colleague", "nina"],
    steps: [buildStep({ result: "rejected", resultComment: "Too costly" })],
  });

  expect(await screen.findByText("Mark Ellis rejected")).toBeOnTheScreen();
  expect(screen.getByText(/Too costly.*Did not reach Nina Ford/s)).toBeOnTheScreen();
});

it("does not link an ancestor that the user takes no part in", async () => {
  await renderTask({ ancestors: [ANCESTOR] });

  expect(await screen.findByText("Annual plan")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Annual plan/ })).toBeNull();
});

it("aborts a task after confirmation", async () => {
  const app = await renderTask();

  await pressButton("Abort");
  await pressButton("Abort task");

  expect(await waitForItems(app)).toMatchObject([
    { entityId: "task", payload: { state: "aborted" } },
  ]);
});

it("offers Abort only to the author", async () => {
  await renderTask({ authorId: "colleague" });

  await screen.findByRole("button", { name: "Create subtask" });
  expect(screen.queryByRole("button", { name: "Abort" })).toBeNull();
});

it("offers the parent's attachments to a subtask", async () => {
  const attachmentRefs = [{ kind: "record" as const, refId: "northwind" }];
  const app = await renderTask({ attachmentRefs });
  await pressButton("Create subtask");
  await fillTask("Call them", "Nina Ford");

  await pressButton("Add the parent task’s attachment");
  await submitEditor();

  expect(await waitForItems(app)).toMatchObject([
    { payload: { parentTaskId: "task", attachmentRefs } },
  ]);
});

it("refuses a subtask past the depth limit", async () => {
  await renderTask({
    ancestors: Array.from({ length: 50 }, (_, index) => ({ ...ANCESTOR, id: `ancestor-${index}` })),
  });

  await pressButton("Create subtask");

  expect(await screen.findByText("Subtasks can go at most 50 levels deep")).toBeOnTheScreen();
});

it("starts a finished task again as a new one", async () => {
  const app = await renderTask({ state: "aborted", deadline: "2020-01-01T00:00:00.000Z" });

  await pressButton("Start again");
  await submitEditor();

  const [item] = await waitForItems(app);
  expect(item).toMatchObject({ payload: { subject: "Prepare the budget", deadline: null } });
  expect(item?.entityId).not.toBe("task");
});

it("says that a task is not found once a sync has not brought it", async () => {
  await renderTasks({}, "/task/unknown");

  expect(await screen.findByText("Task not found")).toBeOnTheScreen();
});
