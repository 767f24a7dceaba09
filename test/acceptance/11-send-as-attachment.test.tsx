import { waitFor } from "@testing-library/react-native";

import { selectPendingCount } from "@/sync/outbox/outbox-selectors";
import { createSyncClient } from "@/sync/sync-client";
import { selectAssignments, selectDocuments } from "@/sync/views/row-selectors";

import { createFakeAdapters } from "../fakes/fake-adapters";
import { choosePerformers, submitEditor } from "../features/tasks/editor-actions";
import { addCleanup } from "../support/cleanup";
import { mountApp } from "../support/mount-app";
import { pressButton, typeText } from "../support/screen-actions";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;

beforeAll(async () => {
  gateway = await startTestGateway();
});

afterAll(() => gateway.stop());

async function createDocument(authorId: string) {
  await gateway.integration.putDocumentTypes([{ id: "memo", name: "Memo", fields: [] }]);
  await gateway.integration.putFile("memo-v1", Buffer.from("Book the hotel early."));
  const versions = [{ id: "memo-v1", fileName: "memo.txt", mime: "text/plain" }];
  await gateway.integration.putDocuments([
    { id: "memo", typeId: "memo", name: "Travel memo", authorId, versions },
  ]);
}

async function downloadState({ login, password }: { login: string; password: string }) {
  const client = createSyncClient(createFakeAdapters());
  addCleanup(() => client.stopSync());
  await client.signIn({ serverUrl: gateway.url, login, password });
  await client.requestSync("manual");
  return client.store.getState();
}

it("gives a colleague a simple task with the document card attached", async () => {
  const user = await createEmployee(gateway);
  const colleague = await createEmployee(gateway, "Mark Ellis");
  await createDocument(user.id);
  const app = await mountApp(gateway.url, { user, path: "/document/memo" });

  await pressButton("Send as attachment");
  await choosePerformers(colleague.name);
  await typeText("Message", "For your trip");
  await submitEditor("Send");
  await waitFor(() => expect(selectPendingCount(app.client.store.getState())).toBe(0));

  const colleagueState = await downloadState(colleague);
  expect([...selectAssignments(colleagueState).values()]).toMatchObject([
    {
      kind: "simple",
      subject: "Travel memo",
      instruction: "For your trip",
      attachmentRefs: [{ kind: "document", refId: "memo" }],
    },
  ]);
  expect(selectDocuments(colleagueState).has("memo")).toBe(true);
});
