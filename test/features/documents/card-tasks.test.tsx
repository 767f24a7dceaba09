import { screen, waitFor } from "@testing-library/react-native";

import { buildTask, FAKE_COLLEAGUE } from "../../../dev/fake-gateway/row-builders";
import { chooseOption, pressButton } from "../../support/screen-actions";
import { choosePerformers, submitEditor } from "../tasks/editor-actions";
import { listQueuedItems, renderCard } from "./document-fixture";

const attachmentRefs = [{ kind: "document" as const, refId: "lease" }];

it("sends the document for signing from its card", async () => {
  const app = await renderCard();
  await app.setOffline(true);

  await pressButton("Send as attachment");
  await chooseOption("Signing");
  await choosePerformers(FAKE_COLLEAGUE.name);
  await submitEditor("Send");

  expect(listQueuedItems(app)).toMatchObject([{ payload: { kind: "sign", attachmentRefs } }]);
});

it("opens a task that has the document attached", async () => {
  const task = buildTask({ id: "approval", subject: "Approve the lease", attachmentRefs });
  const app = await renderCard({}, { tasks: [task] });

  await pressButton(/Approve the lease/);

  await waitFor(() => expect(app.getPathname()).toBe("/task/approval"));
});

it("does not list a task without the document", async () => {
  await renderCard({}, { tasks: [buildTask({ subject: "Order paper" })] });

  expect(screen.queryByText("Order paper")).not.toBeOnTheScreen();
});
