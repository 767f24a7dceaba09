import { selectOfflineReadiness } from "@/sync/files/file-selectors";
import { isPrefetchWifiOnlyValue } from "@/sync/files/file-settings";

import { buildStoredDocument, describeFile } from "../../support/stored-documents";
import { buildAssignmentFor, startFileCacheFixture } from "./file-cache-fixture";

const DAY_MS = 24 * 60 * 60 * 1000;
const contract = buildStoredDocument("contract.txt", "Supply contract");
const memo = buildStoredDocument("memo.txt", "Travel memo");

it("downloads the attachments of open assignments only", async () => {
  const { gateway, syncAndPrefetch, getDownloadState } = await startFileCacheFixture([
    contract,
    memo,
  ]);
  const completedAssignment = { ...buildAssignmentFor(memo), state: "completed" as const };
  gateway.store.upsertRows({ assignments: [buildAssignmentFor(contract), completedAssignment] });

  await syncAndPrefetch();

  expect([contract, memo].map(getDownloadState)).toEqual(["downloaded", "notDownloaded"]);
});

it("counts the open assignments whose attachments are all stored", async () => {
  const { client, gateway, syncAndPrefetch } = await startFileCacheFixture([contract]);
  gateway.store.upsertRows({ assignments: [contract, memo].map(buildAssignmentFor) });

  await syncAndPrefetch();

  expect(selectOfflineReadiness(client.store.getState())).toEqual({ readyCount: 1, openCount: 2 });
});

it("keeps a favourite at its latest version", async () => {
  const first = buildStoredDocument("policy.txt", "First", { id: "policy", favourite: true });
  const second = buildStoredDocument("policy.txt", "Second", { id: "policy", favourite: true });
  second.document.versions.unshift(first.version);
  const fixture = await startFileCacheFixture([first]);

  fixture.publishDocuments([second]);
  await fixture.syncAndPrefetch();

  expect(fixture.getDownloadState(second)).toBe("downloaded");
});

it("downloads a formalised view together with its file", async () => {
  const invoice = buildStoredDocument("invoice.xml", "<Invoice/>", { favourite: true });
  const viewBytes = Buffer.from("{}");
  invoice.version.formalizedView = describeFile(viewBytes);
  invoice.files[invoice.version.formalizedView.storageKey] = viewBytes;

  const { adapters } = await startFileCacheFixture([invoice]);

  expect(await adapters.files.listFiles("content")).toHaveLength(2);
});

describe("with the Wi-Fi preference on a mobile network", () => {
  async function startOnMobileNetwork() {
    const fixture = await startFileCacheFixture([contract]);
    await fixture.client.storedValues.setValue(isPrefetchWifiOnlyValue, true);
    fixture.adapters.network.setWifi(false);
    fixture.gateway.store.upsertRows({ assignments: [buildAssignmentFor(contract)] });
    await fixture.syncAndPrefetch();
    return fixture;
  }

  it("waits for Wi-Fi", async () => {
    const { adapters, syncAndPrefetch, getDownloadState } = await startOnMobileNetwork();
    expect(getDownloadState(contract)).toBe("notDownloaded");

    adapters.network.setWifi(true);
    await syncAndPrefetch();

    expect(getDownloadState(contract)).toBe("downloaded");
  });

  it("still downloads a file that the user opens", async () => {
    const { client } = await startOnMobileNetwork();

    expect(await client.files.downloadVersion(contract.version)).toBe("stored");
  });
});

it("does not download an attachment that would exceed the limit", async () => {
  const { client, gateway, syncAndPrefetch, listDownloadRequests } = await startFileCacheFixture([
    contract,
  ]);
  await client.files.setCacheLimit(contract.version.sizeBytes - 1);
  gateway.store.upsertRows({ assignments: [buildAssignmentFor(contract)] });

  await syncAndPrefetch();

  expect(listDownloadRequests()).toEqual([]);
});

it("marks a downloaded document as opened again before the gateway would drop its card", async () => {
  const fixture = await startFileCacheFixture([memo]);
  await fixture.client.files.pinVersion(memo.document, memo.version);
  await fixture.syncAndPrefetch();
  await fixture.restart();

  fixture.adapters.clock.advanceTime(60 * DAY_MS);
  await fixture.syncAndPrefetch();
  await fixture.syncAndPrefetch();

  const openedAt = new Date(fixture.adapters.clock.getTimeMs()).toISOString();
  expect(fixture.gateway.store.getRows().documents).toMatchObject([{ lastOpenedAt: openedAt }]);
});
