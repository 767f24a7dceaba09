import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import {
  createContractType,
  createDocument,
  getDocument,
  sendChanges,
  sendVersion,
} from "./document-fixture.js";
import { assignDocument } from "./task-fixture.js";

const gateway = useGateway();
let author: TestUser;
let colleague: TestUser;

beforeAll(() => createContractType(gateway));
beforeEach(async () => {
  author = await gateway.createUser();
  colleague = await gateway.createUser();
});

describe("editing content", () => {
  it("sends the new version to the other participants", async () => {
    const document = await createDocument(author);
    await assignDocument(author, colleague, document.id);
    const { cursor } = await author.pullAll();

    await sendVersion(colleague, document);

    const [{ versions }] = (await author.pullAll(cursor)).changes.documents;
    expect(versions).toMatchObject([{ number: 1 }, { number: 2, authorId: colleague.id }]);
  });

  it("accepts exactly one of several concurrent edits of one base version", async () => {
    const document = await createDocument(author);

    const responses = await Promise.all([1, 2, 3].map(() => sendVersion(author, document)));

    const codes = responses.map(({ body }): string => body.code ?? "accepted");
    expect(codes.toSorted()).toEqual(["accepted", "version_conflict", "version_conflict"]);
  });

  it("keeps both versions and sends a notice for asExtraVersion", async () => {
    const document = await createDocument(author);
    await sendVersion(author, document);

    await sendVersion(author, document, { asExtraVersion: true });

    expect((await author.pullAll()).changes).toMatchObject({
      documents: [{ versions: [{ number: 1 }, { number: 2 }, { number: 3 }] }],
      notifications: [{ event: "versionConflict", refId: document.id }],
    });
  });

  it("creates no version from an unchanged file", async () => {
    const document = await createDocument(author, "Same text");

    const response = await sendVersion(author, document, { content: "Same text" });

    expect(response.status).toBe(200);
    expect((await getDocument(author, document.id)).versions).toHaveLength(1);
  });
});

describe("editing fields", () => {
  it("merges concurrent edits of different fields", async () => {
    const { id } = await createDocument(author);

    await Promise.all([
      sendChanges(author, id, ["amount", "", "10.50"]),
      sendChanges(author, id, ["subject", "Steel", "Timber"], [null, "Supply contract", "Lease"]),
    ]);

    expect(await getDocument(author, id)).toMatchObject({
      name: "Lease",
      fields: { amount: "10.50", subject: "Timber" },
    });
  });

  it("reports both values when the field changed since its base", async () => {
    const { id } = await createDocument(author);
    await sendChanges(author, id, ["subject", "Steel", "Timber"]);

    const { body } = await sendChanges(author, id, ["subject", "Steel", "Glass"]);

    expect(body.details.conflicts).toEqual([
      { key: "subject", serverValue: "Timber", value: "Glass" },
    ]);
  });

  it("accepts a value that someone else has already set", async () => {
    const { id } = await createDocument(author);
    await sendChanges(author, id, ["subject", "Steel", "Timber"]);

    expect((await sendChanges(author, id, ["subject", "Steel", "Timber"])).status).toBe(200);
  });

  it("stores a cleared field as an absent key", async () => {
    const { id } = await createDocument(author, "Text", {
      fields: { subject: "Steel", amount: "1" },
    });

    await sendChanges(author, id, ["amount", "1", ""]);

    expect((await getDocument(author, id)).fields).toEqual({ subject: "Steel" });
  });

  it("refuses a name of 256 code points", async () => {
    const { id, name } = await createDocument(author);

    const { body } = await sendChanges(author, id, [null, name, "я".repeat(256)]);

    expect(body).toMatchObject({ code: "limit_exceeded", details: { limit: 255 } });
  });
});
