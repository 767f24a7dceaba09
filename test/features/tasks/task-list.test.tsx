import { screen, waitFor } from "@testing-library/react-native";

import { buildTask } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { chooseOption, pressButton, typeText } from "../../support/screen-actions";
import { buildStep, renderTasks } from "./task-fixture";

const TASKS = [
  buildTask({
    subject: "Budget",
    body: "For the first quarter",
    performerIds: ["colleague", "nina"],
    steps: [buildStep({ result: "done" }), buildStep({ performerId: "nina", stepIndex: 1 })],
  }),
  buildTask({ subject: "Shelter", deadline: "2020-01-01T00:00:00.000Z", steps: [buildStep()] }),
  buildTask({ subject: "Lease", state: "completed", steps: [buildStep({ result: "rejected" })] }),
  buildTask({ subject: "Inventory", authorId: "colleague" }),
];

function listSubjects() {
  return TASKS.map(({ subject }) => subject).filter((subject) => screen.queryByText(subject));
}

it("lists the active tasks that the user started", async () => {
  await renderTasks({ tasks: TASKS });

  await waitFor(() => expect(listSubjects()).toEqual(["Budget", "Shelter"]));
});

it("shows a task's progress and whom it waits for", async () => {
  await renderTasks({ tasks: TASKS });

  const name = "Budget, Nina Ford, Task, In progress, 1 of 2";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it.each([
  ["Overdue, 1", ["Shelter"]],
  ["Finished", ["Lease"]],
])("filters by %s", async (filter, expectedSubjects) => {
  await renderTasks({ tasks: TASKS });

  await chooseOption(filter);

  await waitFor(() => expect(listSubjects()).toEqual(expectedSubjects));
});

it("searches by performer", async () => {
  await renderTasks({ tasks: TASKS });

  await pressButton("Search tasks");
  await typeText("Subject or performer", "FORD");

  await waitFor(() => expect(listSubjects()).toEqual(["Budget"]));
});

it("opens a task beside the list on a tablet", async () => {
  const app = await renderApp({ rows: { tasks: TASKS }, path: "/tasks", isTablet: true });

  await pressButton(/^Budget/);

  expect(await screen.findByText("For the first quarter")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/tasks");
});
