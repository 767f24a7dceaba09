import { once } from "node:events";
import { open, readdir } from "node:fs/promises";
import { request } from "node:http";

import { eq } from "drizzle-orm";

import { auditEvents } from "../../src/audit/audit.tables.js";
import { FileStore } from "../../src/files/file-store.js";
import { LIMITS } from "../../src/validation/limits.js";
import {
  computeHash,
  createContractType,
  createDocument,
  sendFile,
} from "../documents/document-fixture.js";
import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";

const gateway = useGateway();
let author: TestUser;

beforeAll(() => createContractType(gateway));
beforeEach(async () => {
  author = await gateway.createUser();
});

function listTemporaryFiles() {
  return readdir(gateway.get(FileStore).temporaryDirectory);
}

function startUpload(headers: Record<string, string | number>) {
  return request(`${gateway.url}/files/partial`, {
    method: "PUT",
    headers: {
      Authorization: `Bearer ${author.token}`,
      "X-Content-SHA256": computeHash(""),
      ...headers,
    },
  });
}

describe("PUT /files", () => {
  afterEach(() => vi.restoreAllMocks());

  it.each([0, LIMITS.fileSizeBytes])("accepts %i bytes", async (sizeBytes) => {
    const content = Buffer.alloc(sizeBytes, 1);

    const { body } = await sendFile(author, "sized", content);

    expect(body).toMatchObject({ sizeBytes, hashSha256: computeHash(content) });
  });

  it("refuses a larger Content-Length before any byte is sent", async () => {
    const upload = startUpload({ "Content-Length": LIMITS.fileSizeBytes + 1 });
    upload.flushHeaders();

    const [response] = await once(upload, "response");

    expect(response.statusCode).toBe(413);
    upload.destroy();
  });

  it("refuses a larger chunked body", async () => {
    const upload = startUpload({ "Transfer-Encoding": "chunked" });
    upload.end(Buffer.alloc(LIMITS.fileSizeBytes + 1));

    const [response] = await once(upload, "response");

    expect(response.statusCode).toBe(413);
    upload.destroy();
  });

  it("refuses content that does not match its hash", async () => {
    const response = await sendFile(author, "corrupt", "Text").set(
      "X-Content-SHA256",
      computeHash(""),
    );

    expect(response.body.code).toBe("hash_mismatch");
  });

  it("removes the partial file of an aborted upload", async () => {
    const upload = startUpload({ "Content-Length": 100 });
    upload.write("Partial");
    await expect.poll(listTemporaryFiles).toHaveLength(1);

    await once(upload.destroy(), "error");

    await expect.poll(listTemporaryFiles).toEqual([]);
  });

  it("answers 507 on a full disk", async () => {
    const handle = await open(import.meta.filename);
    await handle.close();
    const error = Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
    vi.spyOn(Object.getPrototypeOf(handle), "appendFile").mockRejectedValue(error);

    const response = await sendFile(author, "full", Buffer.alloc(1_000_000));

    expect(response.body).toMatchObject({ status: 507, code: "storage_full" });
  });
});

describe("GET /files", () => {
  async function createDownload(content: string) {
    const { id, versions } = await createDocument(author, content);
    return { id, filePath: `/files/${versions[0].storageKey}` };
  }

  it("sends markup as an attachment that a browser does not render", async () => {
    const { filePath } = await createDownload("<h1>Title</h1>");

    expect((await author.request("get", filePath)).headers).toMatchObject({
      "content-type": "application/octet-stream",
      "content-disposition": "attachment",
      "x-content-type-options": "nosniff",
    });
  });

  it("sends the requested range", async () => {
    const { filePath } = await createDownload("0123456789");

    const response = await author.request("get", filePath).set("Range", "bytes=7-").expect(206);

    expect(response.body.toString()).toBe("789");
  });

  it("answers 416 for a range past the end", async () => {
    const { filePath } = await createDownload("0123456789");

    expect((await author.request("get", filePath).set("Range", "bytes=10-")).status).toBe(416);
  });

  it("audits a download that skips the first byte", async () => {
    const { id, filePath } = await createDownload("klmnopqrst");

    await author.request("get", filePath).set("Range", "bytes=1-");

    expect(await gateway.database.$count(auditEvents, eq(auditEvents.targetId, id))).toBe(1);
  });

  it("audits a download in several ranges once", async () => {
    const { id, filePath } = await createDownload("abcdefghij");

    await author.request("get", filePath).set("Range", "bytes=0-4");
    await author.request("get", filePath).set("Range", "bytes=5-9");

    const events = await gateway.database
      .select()
      .from(auditEvents)
      .where(eq(auditEvents.targetId, id));
    expect(events).toMatchObject([{ action: "file.download", actorId: author.id }]);
  });
});
