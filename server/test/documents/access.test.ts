import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import {
  createContractType,
  createDocument,
  getDocument,
  importDocuments,
  sendChanges,
  sendMark,
} from "./document-fixture.js";
import { assignDocument, sendApproval, sendTask } from "./task-fixture.js";

const gateway = useGateway();
let author: TestUser;
let colleague: TestUser;

beforeAll(() => createContractType(gateway));
beforeEach(async () => {
  author = await gateway.createUser();
  colleague = await gateway.createUser();
});

describe("read access", () => {
  it("hides the card, file and search result from other employees", async () => {
    const { id, versions } = await createDocument(author);

    await colleague.request("get", `/documents/${id}`).expect(404);
    await colleague.request("get", `/files/${versions[0].storageKey}`).expect(404);
    const { body } = await colleague.request("get", "/search?query=supply");
    expect(body.documents).toEqual([]);
  });

  it("is not granted by a mark", async () => {
    const { id } = await createDocument(author);

    await sendMark(colleague, id, { favourite: true });

    expect((await colleague.pullAll()).changes.documents).toEqual([]);
  });

  it("is required to attach a document", async () => {
    const { id } = await createDocument(author);

    expect((await sendTask(colleague, colleague, id)).body.code).toBe("attachment_unavailable");
  });

  it("ends with a deletion when a document stops being organisation-wide", async () => {
    const input = { id: "policy", authorId: author.id };
    await importDocuments(gateway, [{ ...input, isOrganisationWide: true }]);
    await sendMark(colleague, "policy", { favourite: true });
    const { cursor, changes } = await colleague.pullAll();

    await importDocuments(gateway, [{ ...input, isOrganisationWide: false }]);

    expect(changes.documents).toMatchObject([{ id: "policy", favourite: true }]);
    expect((await colleague.pullAll(cursor)).deletions).toEqual([
      { entity: "documents", id: "policy" },
    ]);
  });
});

describe("edit access", () => {
  it("ends in the performer's feed when the assignment closes", async () => {
    const document = await createDocument(author);
    const assignmentId = await assignDocument(author, colleague, document.id);
    const { cursor, changes } = await colleague.pullAll();

    await sendApproval(colleague, assignmentId, [document]).expect(200);

    expect(changes.documents).toMatchObject([{ canEdit: true }]);
    expect((await colleague.pullAll(cursor)).changes.documents).toMatchObject([{ canEdit: false }]);
  });

  it("passes along open assignments and ends below a closed one", async () => {
    const delegate = await gateway.createUser();
    const document = await createDocument(author);
    const assignmentId = await assignDocument(author, colleague, document.id);
    await assignDocument(colleague, delegate, document.id);
    const { cursor, changes } = await delegate.pullAll();

    await sendApproval(colleague, assignmentId, [document]).expect(200);

    expect(changes.documents).toMatchObject([{ canEdit: true }]);
    expect((await delegate.pullAll(cursor)).changes.documents).toMatchObject([{ canEdit: false }]);
  });

  it("is not gained by assigning a readable document to oneself", async () => {
    await importDocuments(gateway, [
      { id: "rules", authorId: author.id, isOrganisationWide: true },
    ]);
    await assignDocument(colleague, colleague, "rules");

    expect((await sendChanges(colleague, "rules", ["amount", "", "1"])).body.code).toBe(
      "no_rights",
    );
  });

  it("ends for the author when the document is obsolete", async () => {
    await importDocuments(gateway, [{ id: "old", authorId: author.id, status: "obsolete" }]);

    expect((await getDocument(author, "old")).canEdit).toBe(false);
    expect((await sendChanges(author, "old", ["amount", "", "1"])).body.code).toBe(
      "document_read_only",
    );
  });
});

describe("a full download", () => {
  it("keeps old documents only if starred, recently opened or in open work", async () => {
    const ids = ["attached", "dormant", "opened", "starred"];
    const createdAt = "2020-01-01T00:00:00Z";
    await importDocuments(
      gateway,
      ids.map((id) => ({ id, authorId: author.id, createdAt })),
    );
    await sendMark(author, "starred", { favourite: true });
    await sendMark(author, "opened", { openedAt: new Date().toISOString() });
    await assignDocument(author, colleague, "attached");

    const { changes } = await author.pullAll();

    expect(changes.documents.map(({ id }) => id).toSorted()).toEqual([
      "attached",
      "opened",
      "starred",
    ]);
  });
});
