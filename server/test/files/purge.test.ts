import { existsSync } from "node:fs";
import { readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout } from "node:timers/promises";

import { FilePurgeService } from "../../src/files/file-purge.service.js";
import { FileStore } from "../../src/files/file-store.js";
import {
  createContractType,
  createDocument,
  sendDocument,
  uploadVersion,
} from "../documents/document-fixture.js";
import { readFixture } from "../formalized/read-fixture.js";
import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";

const gateway = useGateway();
let author: TestUser;

beforeAll(() => createContractType(gateway));
beforeEach(async () => {
  author = await gateway.createUser();
});

function purgeAfterDays(dayCount: number) {
  return gateway.get(FilePurgeService).purgeOrphans(Date.now() + dayCount * 24 * 60 * 60 * 1000);
}

function isStored(storageKey: string) {
  return existsSync(gateway.get(FileStore).getFilePath(storageKey));
}

describe("the orphan purge", () => {
  it("deletes an upload that was never used", async () => {
    const { version } = await uploadVersion(author);

    await purgeAfterDays(9);

    expect(isStored(version.hashSha256)).toBe(false);
  });

  it("keeps a recent upload", async () => {
    const { version } = await uploadVersion(author);

    await purgeAfterDays(6);

    expect(isStored(version.hashSha256)).toBe(true);
  });

  it("keeps a version and its view", async () => {
    const { versions } = await createDocument(author, readFixture("act.xml"));

    await purgeAfterDays(9);

    expect(isStored(versions[0].storageKey)).toBe(true);
    expect(isStored(versions[0].formalizedView?.storageKey ?? "absent")).toBe(true);
  });

  it("keeps the file exactly when a concurrent use of it succeeds", async () => {
    for (let delayMs = 0; delayMs < 20; delayMs += 1) {
      const upload = await uploadVersion(author);

      const [response] = await Promise.all([
        sendDocument(author, upload),
        setTimeout(delayMs).then(() => purgeAfterDays(9)),
      ]);

      expect(isStored(upload.version.hashSha256)).toBe(response.ok);
    }
  });

  it("deletes a temporary file that a killed instance left", async () => {
    await uploadVersion(author);
    const { temporaryDirectory } = gateway.get(FileStore);
    await writeFile(path.join(temporaryDirectory, "partial"), "Partial");

    await purgeAfterDays(2);

    expect(await readdir(temporaryDirectory)).toEqual([]);
  });
});
