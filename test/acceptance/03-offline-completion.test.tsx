import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findRow } from "../features/inbox/inbox-actions";
import { mountApp } from "../support/mount-app";
import { chooseOption, pressButton } from "../support/screen-actions";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

const SUBJECT = "Check the stock count";

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startTestGateway();
});
afterAll(() => gateway.stop());

it("completes an assignment offline and confirms it within a minute of reconnecting", async () => {
  const user = await createEmployee(gateway);
  const author = await createEmployee(gateway, "Mark Ellis");
  const taskId = randomUUID();
  await gateway.integration.putTasks([
    { id: taskId, authorId: author.id, performerIds: [user.id], subject: SUBJECT },
  ]);
  const app = await mountApp(gateway.url, { user });
  await app.setOffline(true);

  fireEvent.press(await findRow(SUBJECT));
  fireEvent.changeText(await screen.findByLabelText("Comment"), "Everything matches");
  await screen.findByDisplayValue("Everything matches");
  await pressButton("Complete");
  await screen.findByText("No assignments");
  await chooseOption("Done");
  await app.advanceTime(10_000);

  expect(await findRow(SUBJECT)).toHaveAccessibleName(/Completed, Pending$/);
  expect(await gateway.integration.getTask(taskId)).toMatchObject({ state: "inProgress" });

  await app.setOffline(false);

  await waitFor(async () => expect(await findRow(SUBJECT)).toHaveAccessibleName(/Completed$/));
  expect(await gateway.integration.getTask(taskId)).toMatchObject({
    state: "completed",
    steps: [{ result: "done", resultComment: "Everything matches" }],
  });
});
