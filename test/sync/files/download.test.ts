import { randomBytes } from "node:crypto";

import { getContentPath } from "@/sync/files/content-path";
import { selectDownloadFraction } from "@/sync/files/file-selectors";

import { buildStoredDocument } from "../../support/stored-documents";
import { startFileCacheFixture } from "./file-cache-fixture";

const MEGABYTE = 1024 * 1024;
const memo = buildStoredDocument("memo.txt", "Travel memo");

it("resumes a 40 MB download that was cut at 90% without repeating its parts", async () => {
  const scan = buildStoredDocument("scan.pdf", randomBytes(40 * MEGABYTE));
  const fixture = await startFileCacheFixture([scan]);
  const { client, proxy, adapters } = fixture;
  const unsubscribe = client.store.subscribe(() => {
    if (selectDownloadFraction(client.store.getState(), scan.version) >= 0.9)
      proxy.setFault("offline");
  });
  await client.files.downloadVersion(scan.version);
  unsubscribe();
  expect(fixture.getDownloadState(scan)).toBe("interrupted");

  proxy.setFault(null);
  proxy.requestLog.length = 0;
  await fixture.syncAndPrefetch();

  expect(fixture.getDownloadState(scan)).toBe("downloaded");
  expect(fixture.listDownloadRequests()).toHaveLength(2);
  const { hashSha256 } = scan.version;
  expect(await adapters.files.hashFile(getContentPath(hashSha256))).toBe(hashSha256);
});

it("finishes a download for offline after a restart", async () => {
  const fixture = await startFileCacheFixture([memo]);
  fixture.proxy.setFault("offline");
  await fixture.client.files.pinVersion(memo.document, memo.version);

  await fixture.restart();
  fixture.proxy.setFault(null);
  await fixture.syncAndPrefetch();

  expect(fixture.getDownloadState(memo)).toBe("downloaded");
});

it("does not store bytes whose hash differs", async () => {
  const { client, gateway, adapters } = await startFileCacheFixture([memo]);
  gateway.store.saveFile(memo.version.storageKey, Buffer.from("Travel MEMO"));

  expect(await client.files.downloadVersion(memo.version)).toBe("hashMismatch");
  expect(adapters.files.filesByPath.size).toBe(0);
});

it("does not take a captive portal's page for the file", async () => {
  const { client, proxy, adapters } = await startFileCacheFixture([memo]);
  proxy.setFault("htmlPage");

  expect(await client.files.downloadVersion(memo.version)).toBe("interrupted");
  expect(adapters.files.filesByPath.size).toBe(0);
});

it("reports a file that the gateway no longer serves", async () => {
  const { client, gateway } = await startFileCacheFixture([memo]);
  gateway.store.files.clear();

  expect(await client.files.downloadVersion(memo.version)).toBe("unavailable");
});

it("reports a full disk", async () => {
  const { client, adapters } = await startFileCacheFixture([memo]);
  adapters.files.isDiskFull = true;

  expect(await client.files.downloadVersion(memo.version)).toBe("diskFull");
});

it("stores an empty file without a request", async () => {
  const emptyFile = buildStoredDocument("empty.txt", "");
  const { client, listDownloadRequests } = await startFileCacheFixture([emptyFile]);

  expect(await client.files.downloadVersion(emptyFile.version)).toBe("stored");
  expect(listDownloadRequests()).toEqual([]);
});

it("makes one request for two readers of a file", async () => {
  const { client, listDownloadRequests } = await startFileCacheFixture([memo]);

  await Promise.all([memo, memo].map(({ version }) => client.files.downloadVersion(version)));

  expect(listDownloadRequests()).toHaveLength(1);
});

it("aborts a download at sign-out and leaves no file", async () => {
  const scan = buildStoredDocument("scan.pdf", randomBytes(5 * MEGABYTE));
  const { client, adapters } = await startFileCacheFixture([scan]);
  const outcome = client.files.downloadVersion(scan.version);

  await client.signOut();

  expect(await outcome).toBe("paused");
  expect(adapters.files.filesByPath.size).toBe(0);
});
