import { createHash, randomUUID } from "node:crypto";

import { useGateway } from "../support/gateway.js";
import { reviewDocuments } from "./document-review.js";
import {
  buildImportedTask,
  buildTaskItem,
  createUsers,
  decideTask,
  getDaysAgo,
  importTasks,
  startTask,
} from "./task-actions.js";

const gateway = useGateway();

const putBatch = (path: string, body: object) =>
  gateway.requestIntegration("put", `/integration/${path}`).send(body).expect(200);

async function importDocument(author: { id: string }) {
  const id = randomUUID();
  await gateway
    .requestIntegration("put", `/integration/files/${id}`)
    .set("X-Content-SHA256", createHash("sha256").update(id).digest("hex"))
    .send(Buffer.from(id))
    .expect(200);
  const versions = [{ id, fileName: "memo.txt", mime: "text/plain", createdAt: getDaysAgo(200) }];
  const document = {
    id,
    typeId: "memo",
    name: "Memo",
    authorId: author.id,
    createdAt: getDaysAgo(200),
    versions,
  };
  await putBatch("documents", { documents: [document] });
  return { document, attachmentRefs: [{ kind: "document", refId: id }] };
}

beforeAll(() => putBatch("document-types", { documentTypes: [{ id: "memo", name: "Memo" }] }));

it("refuses to attach a document that the author cannot read", async () => {
  const [owner, stranger] = await createUsers(gateway, 2);
  const { attachmentRefs } = await importDocument(owner);

  const response = await stranger.sendItem(buildTaskItem([stranger], { attachmentRefs }));

  expect(response.body.code).toBe("attachment_unavailable");
});

it("sends the attachments to the recipient of a forward", async () => {
  const [author, performer, deputy] = await createUsers(gateway, 3);
  const { document, attachmentRefs } = await importDocument(author);
  const taskId = await startTask(author, [performer], { attachmentRefs });

  await decideTask(performer, taskId, { result: "forwarded", forwardedToId: deputy.id });

  expect((await deputy.pullAll()).changes.documents).toMatchObject([{ id: document.id }]);
});

it("refuses an approval of a document that changed after it was shown", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const { document, attachmentRefs } = await importDocument(author);
  const taskId = await startTask(author, [performer], { attachmentRefs });
  const reviewedDocuments = await reviewDocuments(performer);
  await putBatch("documents", { documents: [{ ...document, name: "Revised memo" }] });

  const response = await decideTask(performer, taskId, { reviewedDocuments });

  expect(response.body).toMatchObject({ status: 412, details: { documentId: document.id } });
});

it("refuses to complete a sign assignment without a signature", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const { attachmentRefs } = await importDocument(author);
  const taskId = await startTask(author, [performer], { kind: "sign", attachmentRefs });

  const response = await decideTask(performer, taskId, {
    reviewedDocuments: await reviewDocuments(performer),
  });

  expect(response.body.code).toBe("signature_required");
});

it("resends an older task with its attachments when it changes", async () => {
  const [author, first, second] = await createUsers(gateway, 3);
  const { document, attachmentRefs } = await importDocument(author);
  const results = [{ performerId: first.id, result: "done", completedAt: getDaysAgo(150) }];
  const task = buildImportedTask(author, [first, second], {
    createdAt: getDaysAgo(200),
    attachmentRefs,
    results,
  });
  await importTasks(gateway, [task]).expect(200);
  const { cursor } = await first.pullAll();

  await decideTask(second, task.id, { result: "done" });

  expect((await first.pullAll(cursor)).changes).toMatchObject({
    tasks: [{ id: task.id }],
    documents: [{ id: document.id }],
  });
});
