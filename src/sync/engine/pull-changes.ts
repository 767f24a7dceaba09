import type { DeviceStatus, SyncPage } from "@/api/generated/types.gen";
import { fetchSyncPage } from "@/api/sync-page";

import { selectOutboxItems } from "../outbox/outbox-slice";
import { deleteItems, writeItems } from "../outbox/outbox-storage";
import type { Replica } from "../replica/replica";
import { appendPage, EMPTY_SNAPSHOT } from "../replica/replica-snapshot";
import { selectAccount } from "../session/account-slice";
import { saveAccount } from "../session/account-storage";
import { syncNoticeValue } from "../session/session-values";
import type { StoredValues } from "../stored-values/stored-values";
import type { SyncContext } from "../sync-context";
import type { RunConnection } from "./item-requests";
import { syncStatusSlice } from "./sync-status-slice";

export type EngineContext = SyncContext & { replica: Replica; storedValues: StoredValues };

/** The write order makes a crash safe: rows, then the cursor, then the confirmed items' removal. */
export async function pullChanges(
  context: EngineContext,
  connection: RunConnection,
): Promise<void> {
  const { adapters, store, replica } = context;
  const confirmedIds = new Set(
    selectOutboxItems(store.getState())
      .filter(({ status }) => status === "confirmed")
      .map(({ id }) => id),
  );
  // A replacement for a replica that the user already sees is committed only once it is complete.
  let isReplacement =
    replica.getSnapshot().cursor === null && Boolean(selectAccount(store.getState())?.lastSyncAt);
  let snapshot = replica.getSnapshot().cursor === null ? EMPTY_SNAPSHOT : replica.getSnapshot();
  let receivedCount = 0;
  let page: SyncPage;
  do {
    const receivedPage = await fetchSyncPage(connection, snapshot.cursor);
    page = receivedPage.page;
    if (page.reset === "restored") await handleRestoredGateway(context);
    if (page.reset !== null) {
      isReplacement = true;
      snapshot = EMPTY_SNAPSHOT;
    }
    snapshot = await appendPage(adapters, snapshot, receivedPage);
    if (!isReplacement || !page.hasMore) await replica.commitSnapshot(snapshot);
    receivedCount += Object.values(page.changes).reduce((count, rows) => count + rows.length, 0);
    const downloadProgress = page.hasMore
      ? receivedCount / (receivedCount + page.remainingCount || 1)
      : null;
    store.dispatch(
      syncStatusSlice.actions.updateSyncStatus({ connection: "online", downloadProgress }),
    );
  } while (page.hasMore);

  await deleteItems(context, (items) =>
    items
      .filter(({ id, status }) => confirmedIds.has(id) && status === "confirmed")
      .map(({ id }) => id),
  );
  await recordCompletedPull(context, page.deviceStatus);
}

/** The restore may have undone confirmed items; sending one that it kept only repeats the receipt. */
async function handleRestoredGateway(context: EngineContext): Promise<void> {
  await writeItems(context, (items) =>
    items
      .filter(({ status }) => status === "confirmed")
      .map((item) => ({ ...item, status: "queued", nextAttemptAt: null, isFileUploaded: false })),
  );
  await context.storedValues.setValue(syncNoticeValue, "serverRestored");
}

async function recordCompletedPull(
  context: SyncContext,
  deviceStatus: DeviceStatus,
): Promise<void> {
  const state = context.store.getState();
  const account = selectAccount(state);
  if (account === null) return;
  const employee = state.replica.employees.get(account.id);
  await saveAccount(context, {
    ...account,
    ...deviceStatus,
    displayName: employee?.name ?? account.displayName,
    department: employee?.department ?? account.department,
    lastSyncAt: new Date(context.adapters.clock.getTimeMs()).toISOString(),
  });
}
