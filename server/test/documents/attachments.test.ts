import { sql } from "drizzle-orm";

import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import {
  createContractType,
  createDocument,
  getDocument,
  importDocuments,
  sendChanges,
  sendVersion,
} from "./document-fixture.js";
import { assignDocument, sendApproval } from "./task-fixture.js";

const gateway = useGateway();
let author: TestUser;
let colleague: TestUser;

beforeAll(() => createContractType(gateway));
beforeEach(async () => {
  author = await gateway.createUser();
  colleague = await gateway.createUser();
});

describe("activation", () => {
  it("numbers concurrent drafts consecutively and skips the back end's numbers", async () => {
    const series = `Д-${new Date().getFullYear()}/`;
    await importDocuments(gateway, [
      { id: "taken", authorId: author.id, regNumber: `${series}002` },
    ]);
    const drafts = [await createDocument(author), await createDocument(author)];

    await Promise.all(drafts.map(({ id }) => assignDocument(author, colleague, id)));

    const { documents } = (await colleague.pullAll()).changes;
    expect(documents.map(({ status, regNumber }) => `${status} ${regNumber}`).toSorted()).toEqual([
      `active ${series}001`,
      `active ${series}003`,
    ]);
  });

  it("keeps the number when the document is attached again", async () => {
    const { id } = await createDocument(author);
    await assignDocument(author, colleague, id);
    const { regNumber } = await getDocument(author, id);

    await assignDocument(author, colleague, id);

    expect((await getDocument(author, id)).regNumber).toBe(regNumber);
  });
});

describe("an approval", () => {
  async function createApproval(kind = "approval") {
    const document = await createDocument(author);
    return { document, assignmentId: await assignDocument(author, colleague, document.id, kind) };
  }

  it("is refused after a new version", async () => {
    const { document, assignmentId } = await createApproval();
    await sendVersion(author, document);

    const { body } = await sendApproval(colleague, assignmentId, [document]);

    expect(body).toMatchObject({ code: "document_changed", details: { documentId: document.id } });
  });

  it("is refused after a field edit", async () => {
    const { document, assignmentId } = await createApproval();
    await sendChanges(author, document.id, ["amount", "", "1"]);

    expect((await sendApproval(colleague, assignmentId, [document])).status).toBe(412);
  });

  it("is refused when it omits an attached document", async () => {
    const { assignmentId } = await createApproval();

    expect((await sendApproval(colleague, assignmentId, [])).status).toBe(412);
  });

  it("waits for an uncommitted edit and is then refused", async () => {
    const { document, assignmentId } = await createApproval();

    const { approval } = await gateway.database.transaction(async (transaction) => {
      await transaction.execute(sql`update documents set name = 'Lease' where id = ${document.id}`);
      const pendingStatus = sendApproval(colleague, assignmentId, [document]).then(
        ({ status }) => status,
      );
      const blockedSessions = sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await expect
        .poll(async () => (await gateway.database.execute(blockedSessions)).rowCount, {
          timeout: 10_000,
        })
        .toBe(1);
      return { approval: pendingStatus };
    });

    expect(await approval).toBe(412);
  });

  it("needs a signature in a sign task", async () => {
    const { document, assignmentId } = await createApproval("sign");

    expect((await sendApproval(colleague, assignmentId, [document])).body.code).toBe(
      "signature_required",
    );
  });
});
