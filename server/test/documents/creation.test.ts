import { readFixture } from "../formalized/read-fixture.js";
import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import {
  createContractType,
  createDocument,
  sendChanges,
  sendDeletion,
  sendDocument,
  sendFile,
  sendVersion,
  uploadVersion,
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

describe("creating a document", () => {
  it("sends the draft to its author's feed", async () => {
    const { id } = await createDocument(author);

    expect((await author.pullAll()).changes.documents).toMatchObject([
      { id, status: "draft", regNumber: null, canEdit: true, versions: [{ number: 1 }] },
    ]);
  });

  it("refuses another employee's upload", async () => {
    const response = await sendDocument(author, await uploadVersion(colleague));

    expect(response.body.code).toBe("file_missing");
  });

  it("refuses a hash that differs from the upload", async () => {
    const { versionId, version } = await uploadVersion(author);

    const response = await sendDocument(author, {
      versionId,
      version: { ...version, hashSha256: "0".repeat(64) },
    });

    expect(response.body.code).toBe("hash_mismatch");
  });

  it("refuses an id that is taken", async () => {
    const { id } = await createDocument(colleague);

    const response = await sendDocument(author, await uploadVersion(author), id);

    expect(response.body.code).toBe("id_conflict");
  });

  it.each([
    ["subject", {}],
    ["amount", { subject: "Steel", amount: "1,5" }],
    ["validUntil", { subject: "Steel", validUntil: "2027-02-30" }],
    ["party", { subject: "Steel", party: "unknown-record" }],
    ["colour", { subject: "Steel", colour: "Grey" }],
  ])("names the invalid field %s", async (field, fields) => {
    const response = await sendDocument(author, { ...(await uploadVersion(author)), fields });

    expect(response.body).toMatchObject({ code: "invalid_field_value", details: { field } });
  });
});

describe("a formalised document", () => {
  const xml = readFixture("transfer-5.03.xml");

  it("has a view that its reader can download", async () => {
    const { versions } = await createDocument(author, xml);

    const response = await author.request(
      "get",
      `/files/${versions[0].formalizedView?.storageKey}`,
    );

    expect(JSON.parse(response.body)).toMatchObject({ number: "418", payableTotal: "979200.00" });
  });

  it("refuses a new version", async () => {
    const document = await createDocument(author, xml);

    expect((await sendVersion(author, document)).body.code).toBe("document_read_only");
  });

  it("refuses a field edit", async () => {
    const { id } = await createDocument(author, xml);

    expect((await sendChanges(author, id, ["amount", "", "1"])).body.code).toBe(
      "document_read_only",
    );
  });

  it.each([
    ["is truncated", xml.slice(0, -20), "formalized_unreadable"],
    ["has a DTD", xml.replace("<Файл", "<!DOCTYPE Файл><Файл"), "formalized_unreadable"],
    ["has an invalid character", xml.replace("</Файл>", "\uFFFD</Файл>"), "formalized_unreadable"],
    ["is too deep", xml.replace("</Файл>", "<a>".repeat(64)), "formalized_too_large"],
  ])("is refused when its XML %s", async (_description, content, code) => {
    const response = await sendFile(author, "version", content);

    expect(response.body).toMatchObject({ status: 422, code });
  });

  it.each(["<!DOCTYPE html><html><br></html>", "<Invoice>", "<"])(
    "is not recognised in %s",
    async (content) => {
      const document = await createDocument(author, content);

      expect(document).toMatchObject({ isFormalized: false, versions: [{ formalizedView: null }] });
    },
  );
});

describe("deleting a document", () => {
  it("sends a deletion for the author's draft", async () => {
    const { id } = await createDocument(author);
    const { cursor } = await author.pullAll();

    await sendDeletion(author, id).expect(200);

    expect((await author.pullAll(cursor)).deletions).toEqual([{ entity: "documents", id }]);
  });

  it("accepts a second deletion from the author", async () => {
    const { id } = await createDocument(author);
    await sendDeletion(author, id).expect(200);

    expect((await sendDeletion(author, id)).status).toBe(200);
  });

  it("answers no_rights once the draft is active", async () => {
    const { id } = await createDocument(author);
    await assignDocument(author, colleague, id);

    expect((await sendDeletion(author, id)).body.code).toBe("no_rights");
  });
});

it("refuses a document id that the back end could use later", async () => {
  const response = await sendDocument(author, await uploadVersion(author), "contract-1042");

  expect(response.body).toMatchObject({ status: 400, details: { field: "entityId" } });
});
