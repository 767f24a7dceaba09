import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import {
  createContractType,
  getDocument,
  importDocuments,
  sendChanges,
} from "./document-fixture.js";

const gateway = useGateway();
let author: TestUser;
let colleague: TestUser;

beforeAll(() => createContractType(gateway));
beforeEach(async () => {
  author = await gateway.createUser();
  colleague = await gateway.createUser();
});

describe("PUT /integration/documents", () => {
  it("stores more documents than fit in one statement's parameters", async () => {
    const inputs = Array.from({ length: 6000 }, (_, index) => ({
      id: `bulk-${index}`,
      authorId: author.id,
    }));

    expect((await importDocuments(gateway, inputs)).body).toEqual({ count: 6000 });
    expect(await getDocument(author, "bulk-5999")).toMatchObject({ status: "active" });
  });

  it("sends nothing to the feed for a repeated batch", async () => {
    const inputs = [{ id: "repeated", authorId: author.id, fields: { subject: "Steel" } }];
    await importDocuments(gateway, inputs);
    const { cursor } = await author.pullAll();

    expect((await importDocuments(gateway, inputs)).status).toBe(200);

    expect((await author.pullAll(cursor)).cursor).toBe(cursor);
  });

  it("appends an unknown version", async () => {
    const input = { id: "revised", authorId: author.id };
    await importDocuments(gateway, [input]);
    const version = { id: "revised-2", uploadId: "shared", fileName: "b.txt", mime: "text/plain" };

    await importDocuments(gateway, [{ ...input, versions: [version] }]);

    expect((await getDocument(author, "revised")).versions).toMatchObject([
      { number: 1 },
      { number: 2, id: "revised-2" },
    ]);
  });

  it("keeps a user's edit of a field that the batch omits", async () => {
    const input = { id: "edited", authorId: author.id };
    await importDocuments(gateway, [input]);
    await sendChanges(author, "edited", ["amount", "", "5"]).expect(200);

    await importDocuments(gateway, [{ ...input, fields: { subject: "Glass" } }]);

    expect((await getDocument(author, "edited")).fields).toEqual({ amount: "5", subject: "Glass" });
  });

  it("sends a deletion to the former author", async () => {
    await importDocuments(gateway, [{ id: "moved", authorId: author.id }]);
    const { cursor } = await author.pullAll();

    await importDocuments(gateway, [{ id: "moved", authorId: colleague.id }]);

    expect((await author.pullAll(cursor)).deletions).toEqual([
      { entity: "documents", id: "moved" },
    ]);
  });

  it.each([
    ["invalid_request", { authorId: "unknown" }],
    ["invalid_request", { versions: [] }],
    ["invalid_field_value", { typeId: "unknown" }],
    ["file_missing", { versions: [{ id: "absent", fileName: "a.txt", mime: "text/plain" }] }],
  ])("stores none of a batch and answers %s for %j", async (code, invalidValues) => {
    const response = await importDocuments(gateway, [
      { id: "valid", authorId: author.id },
      { id: "invalid", authorId: author.id, ...invalidValues },
    ]);

    expect(response.body.code).toBe(code);
    await gateway.requestIntegration("get", "/integration/documents/valid").expect(404);
  });
});
