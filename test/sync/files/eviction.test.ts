import { getContentPath } from "@/sync/files/content-path";
import { selectDocuments } from "@/sync/views/row-selectors";

import { buildStoredDocument } from "../../support/stored-documents";
import { buildAssignmentFor, startFileCacheFixture } from "./file-cache-fixture";

const FILE_SIZE_BYTES = 100;
const first = buildStoredDocument("first.txt", "1".repeat(FILE_SIZE_BYTES));
const second = buildStoredDocument("second.txt", "2".repeat(FILE_SIZE_BYTES));
const third = buildStoredDocument("third.txt", "3".repeat(FILE_SIZE_BYTES));
const favourite = buildStoredDocument("favourite.txt", "Favourite", { favourite: true });

it("removes only the viewed file from a cache with a favourite and an unsent edit", async () => {
  const fixture = await startFileCacheFixture([first, favourite]);
  await fixture.viewVersion(first);
  fixture.proxy.setFault("offline");
  const edit = await fixture.queueEdit(first, "Unsent edit");
  await fixture.restart();

  await fixture.client.files.setCacheLimit(1);

  const keptPaths = [favourite.version, edit].map(({ hashSha256 }) => getContentPath(hashSha256));
  expect([...fixture.adapters.files.filesByPath.keys()]).toEqual(keptPaths);
  expect(selectDocuments(fixture.client.store.getState()).has(first.document.id)).toBe(true);
});

it("removes the least recently opened file first", async () => {
  const { client, viewVersion, getDownloadState } = await startFileCacheFixture([
    first,
    second,
    third,
  ]);
  await client.files.setCacheLimit(2 * FILE_SIZE_BYTES);

  for (const document of [first, second, first, third]) await viewVersion(document);

  expect([first, second, third].map(getDownloadState)).toEqual([
    "downloaded",
    "notDownloaded",
    "downloaded",
  ]);
});

it("removes a viewed file before an older pinned file and an attachment", async () => {
  const fixture = await startFileCacheFixture([first, second, third]);
  await fixture.client.files.pinVersion(first.document, first.version);
  fixture.gateway.store.upsertRows({ assignments: [buildAssignmentFor(second)] });
  await fixture.syncAndPrefetch();
  await fixture.viewVersion(third);

  await fixture.client.files.setCacheLimit(2 * FILE_SIZE_BYTES);

  expect([first, second, third].map(fixture.getDownloadState)).toEqual([
    "downloaded",
    "downloaded",
    "notDownloaded",
  ]);
});

it("keeps a file that is on the screen", async () => {
  const { client, getDownloadState } = await startFileCacheFixture([first]);
  await client.files.setCacheLimit(1);
  client.files.leaseVersion(first.version);

  await client.files.downloadVersion(first.version);

  expect(getDownloadState(first)).toBe("downloaded");
});

it("keeps an imported file that is not queued yet", async () => {
  const { client, adapters } = await startFileCacheFixture();
  const file = await client.files.importFile({ fileName: "note.txt", bytes: new Uint8Array(8) });

  await client.files.clearCache();

  expect(await adapters.files.hasFile(getContentPath(file.hashSha256))).toBe(true);
});

it("lets Clear remove an edit once the gateway has it", async () => {
  const { client, adapters, queueEdit, syncAndPrefetch } = await startFileCacheFixture([first]);
  await queueEdit(first, "Sent edit");
  await syncAndPrefetch();

  await client.files.clearCache();

  expect(adapters.files.filesByPath.size).toBe(0);
});

it("does not download a cleared file again", async () => {
  const { client, syncAndPrefetch, getDownloadState } = await startFileCacheFixture([first]);
  await client.files.pinVersion(first.document, first.version);

  await client.files.clearCache();
  await syncAndPrefetch();

  expect(getDownloadState(first)).toBe("notDownloaded");
});

it("removes the parts of a download that nothing will resume", async () => {
  const { adapters, syncAndPrefetch } = await startFileCacheFixture([first]);
  await adapters.files.appendBytes(`partial/${first.version.hashSha256}`, new Uint8Array(10));

  await syncAndPrefetch();

  expect(adapters.files.filesByPath.size).toBe(0);
});

it("keeps an unsent edit when the outbox could not be read at start-up", async () => {
  const fixture = await startFileCacheFixture([first]);
  fixture.proxy.setFault("offline");
  const edit = await fixture.queueEdit(first, "Unsent edit");
  jest
    .spyOn(fixture.adapters.storage, "listKeys")
    .mockRejectedValue(new Error("Storage is locked"));
  await fixture.restart();

  await fixture.client.files.clearCache();

  expect(await fixture.adapters.files.hasFile(getContentPath(edit.hashSha256))).toBe(true);
});
