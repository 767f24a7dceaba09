import type { Assignment } from "@/api/generated";
import { selectDownloadState } from "@/sync/files/file-selectors";
import { createSyncClient } from "@/sync/sync-client";

import { startFakeGateway } from "../../../dev/fake-gateway/fake-gateway";
import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { createFakeAdapters } from "../../fakes/fake-adapters";
import { addCleanup } from "../../support/cleanup";
import { startFaultProxy } from "../../support/fault-proxy";
import type { StoredDocument } from "../../support/stored-documents";

export function buildAssignmentFor({ document }: StoredDocument): Assignment {
  return buildAssignment({ attachmentRefs: [{ kind: "document", refId: document.id }] });
}

/** A signed-in client whose replica and fake gateway hold `storedDocuments`. */
export async function startFileCacheFixture(storedDocuments: StoredDocument[] = []) {
  const gateway = await startFakeGateway();
  const proxy = await startFaultProxy(gateway.url);
  const adapters = createFakeAdapters();

  const fixture = {
    gateway,
    proxy,
    adapters,
    client: createSyncClient(adapters),
    publishDocuments(published: StoredDocument[]) {
      gateway.store.upsertRows({ documents: published.map(({ document }) => document) });
      for (const [storageKey, bytes] of published.flatMap(({ files }) => Object.entries(files))) {
        gateway.store.saveFile(storageKey, bytes);
      }
    },
    async syncAndPrefetch() {
      await fixture.client.requestSync("manual");
      await fixture.client.files.prefetchFiles();
    },
    async restart() {
      await fixture.client.stopSync();
      fixture.client = createSyncClient(adapters);
      await fixture.client.load();
    },
    /** Reads the version as the viewer does, and closes it. */
    async viewVersion({ version }: StoredDocument) {
      const releaseVersion = fixture.client.files.leaseVersion(version);
      await fixture.client.files.downloadVersion(version);
      releaseVersion();
    },
    async queueEdit({ document, version: baseVersion }: StoredDocument, text: string) {
      const bytes = new Uint8Array(Buffer.from(text));
      const version = await fixture.client.files.importFile({ fileName: "memo.txt", bytes });
      const payload = {
        documentId: document.id,
        baseVersionId: baseVersion.id,
        asExtraVersion: false,
        version,
      };
      const entityId = adapters.random.createUuid();
      await fixture.client.outbox.enqueueActions([
        { entity: "documentVersion", op: "create", entityId, title: document.name, payload },
      ]);
      return { ...version, id: entityId };
    },
    getDownloadState: ({ version }: StoredDocument) =>
      selectDownloadState(fixture.client.store.getState(), version),
    listDownloadRequests: () => proxy.requestLog.filter((route) => route.startsWith("GET /files")),
  };
  addCleanup(async () => {
    await fixture.client.stopSync();
    await proxy.stop();
    await gateway.stop();
  });

  fixture.publishDocuments(storedDocuments);
  await fixture.client.signIn({ serverUrl: proxy.url, login: "anna", password: "test-password" });
  await fixture.syncAndPrefetch();
  return fixture;
}
