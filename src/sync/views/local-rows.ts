import type {
  Document,
  DocumentVersion,
  Signature,
  Task,
  TaskState,
} from "@/api/generated/types.gen";

import type { LayeredMap } from "../replica/layered-map";

/** The gateway's rows, widened for what exists only on the device so far. */

export type LocalTask = Omit<Task, "serverId" | "state"> & {
  serverId: string | null;
  state: TaskState | "queued";
};

export type LocalVersion = Omit<DocumentVersion, "storageKey"> & { storageKey: string | null };

export type PendingSignature = Pick<
  Signature,
  "id" | "versionId" | "signerId" | "kind" | "certThumbprint" | "signedAt"
> & {
  valid: null;
  file: null;
};

export type LocalDocument = Omit<Document, "serverId" | "versions" | "signatures"> & {
  serverId: string | null;
  versions: LocalVersion[];
  signatures: (Signature | PendingSignature)[];
};

export function updateRow<Row>(
  table: LayeredMap<Row>,
  id: string,
  changeRow: (row: Row) => Row,
): void {
  const row = table.get(id);
  if (row !== undefined) table.set(id, changeRow(row));
}
