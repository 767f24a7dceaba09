import { randomBytes } from "node:crypto";

import { LIMITS } from "@/api/limits";
import { DiskFullError } from "@/platform/file-storage";
import { getContentPath } from "@/sync/files/content-path";
import { FileTooLargeError } from "@/sync/files/import-file";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import { selectDocuments } from "@/sync/views/row-selectors";

import { buildStoredDocument } from "../../support/stored-documents";
import { startFileCacheFixture } from "./file-cache-fixture";

it("uploads a queued photo after the data directory moves and the system cache is cleared", async () => {
  const fixture = await startFileCacheFixture();
  const { adapters, proxy, gateway } = fixture;
  const photo = randomBytes(4096);
  const uri = adapters.files.addSystemCacheFile("photo.jpg", photo);
  proxy.setFault("offline");
  const version = await fixture.client.files.importFile({
    uri,
    fileName: "photo.jpg",
    sizeBytes: null,
  });
  const payload = { typeId: "memo", name: "Photo", fields: {}, versionId: "photo-1", version };
  await fixture.client.outbox.enqueueActions([
    { entity: "document", op: "create", entityId: "photo", title: "Photo", payload },
  ]);

  adapters.files.rootUri = "file:///data/2/";
  adapters.files.systemCacheFilesByUri.clear();
  await fixture.restart();
  proxy.setFault(null);
  await fixture.syncAndPrefetch();

  expect(gateway.store.files.get("photo-1")).toEqual(photo);
});

it("keeps an edit readable and pending while its upload gets 503 and pulls succeed", async () => {
  const memo = buildStoredDocument("memo.txt", "Original");
  const { client, adapters, proxy, gateway, queueEdit, syncAndPrefetch } =
    await startFileCacheFixture([memo]);
  proxy.setFault("unavailable", { route: /PUT \/files/ });
  const edit = await queueEdit(memo, "Edited");
  gateway.store.upsertRows({ documents: [{ ...memo.document, name: "Renamed memo" }] });

  await syncAndPrefetch();

  const state = client.store.getState();
  expect(selectDocuments(state).get(memo.document.id)).toMatchObject({
    name: "Renamed memo",
    versions: [{ number: 1 }, { number: 2, hashSha256: edit.hashSha256 }],
  });
  expect(selectSyncState(state, "document", memo.document.id)).toBe("pending");
  expect(await adapters.files.hasFile(getContentPath(edit.hashSha256))).toBe(true);

  proxy.setFault(null);
  await syncAndPrefetch();

  expect(gateway.store.files.get(edit.id)).toEqual(Buffer.from("Edited"));
});

it("accepts a file of exactly the size limit", async () => {
  const { client } = await startFileCacheFixture();
  const bytes = new Uint8Array(LIMITS.fileSizeBytes);

  expect(await client.files.importFile({ fileName: "scan.PDF", bytes })).toMatchObject({
    mime: "application/pdf",
    sizeBytes: LIMITS.fileSizeBytes,
  });
});

it.each([LIMITS.fileSizeBytes + 1, null])(
  "refuses a larger file whose reported size is %s and stores nothing",
  async (sizeBytes) => {
    const { client, adapters } = await startFileCacheFixture();
    const uri = adapters.files.addSystemCacheFile(
      "scan.pdf",
      new Uint8Array(LIMITS.fileSizeBytes + 1),
    );

    const importing = client.files.importFile({ uri, fileName: "scan.pdf", sizeBytes });

    await expect(importing).rejects.toThrow(FileTooLargeError);
    expect(adapters.files.filesByPath.size).toBe(0);
  },
);

it("rejects with DiskFullError on a full disk", async () => {
  const { client, adapters } = await startFileCacheFixture();
  adapters.files.isDiskFull = true;

  const importing = client.files.importFile({ fileName: "note.txt", bytes: new Uint8Array(1) });

  await expect(importing).rejects.toThrow(DiskFullError);
});
