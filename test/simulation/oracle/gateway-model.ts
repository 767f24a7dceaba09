import assert from "node:assert/strict";

import type { ActionRecord } from "./action-log";
import type { GatewayRows } from "./gateway-rows";

export type DocumentModel = ReturnType<typeof toDocumentModel>;
type Decision = { result: string; comment: string | null; forwardedToId: string | null };

export function toDocumentModel(row: GatewayRows["documents"][number]) {
  const { name, fields, deleted, versions, signatures } = row;
  const signatureIds = signatures.map(({ id }) => id).sort();
  return { name, fields: { ...fields }, deleted, versions: [...versions], signatureIds };
}

/** What the gateway must hold if it applies each accepted action once and nothing else. */
export class GatewayModel {
  readonly documents: Record<string, DocumentModel>;
  readonly subjectsByTaskId: Record<string, string>;
  readonly decisionsByAssignmentId: Record<string, Decision> = {};
  readonly abortedTaskIds = new Set<string>();
  readonly readAssignmentIds = new Set<string>();
  readonly readNotifications: { employeeId: string; id: string }[] = [];
  /** By employee id and document id, joined with a space. */
  readonly favouritesByKey = new Map<string, boolean>();

  constructor({ documents, tasks }: GatewayRows) {
    this.documents = Object.fromEntries(documents.map((row) => [row.id, toDocumentModel(row)]));
    this.subjectsByTaskId = Object.fromEntries(tasks.map(({ id, subject }) => [id, subject]));
  }

  /** Throws when the gateway must not have accepted the action. */
  applyAction({ action, employeeId, shownDocuments }: ActionRecord) {
    for (const { id, ...shown } of shownDocuments) {
      const { name, fields, versions } = this.documents[id]!;
      expect({ ...shown, versionIds: [...shown.versionIds].sort() }).toEqual({
        name,
        fields,
        versionIds: versions.map((version) => version.id).sort(),
      });
    }
    const { entityId: id } = action;
    if (action.entity === "assignment" && action.op === "complete") {
      assert(!this.decisionsByAssignmentId[id], `Guarantee 3: assignment ${id} was decided twice`);
      const { result, comment, forwardedToId } = action.payload;
      this.decisionsByAssignmentId[id] = { result, comment, forwardedToId };
    } else if (action.entity === "assignment") this.readAssignmentIds.add(id);
    else if (action.entity === "notification") this.readNotifications.push({ employeeId, id });
    else if (action.entity === "task" && action.op === "create")
      this.subjectsByTaskId[id] = action.payload.subject;
    else if (action.entity === "task") this.abortedTaskIds.add(id);
    else this.applyDocumentAction(action);
  }

  private applyDocumentAction(action: ActionRecord["action"]) {
    const { entityId: id } = action;
    if (action.entity === "signature") {
      const { signatureIds } = this.documents[action.payload.documentId]!;
      signatureIds.push(id);
      signatureIds.sort();
    } else if (action.entity === "documentVersion") {
      const { documentId, version } = action.payload;
      this.documents[documentId]!.versions.push({ id, hashSha256: version.hashSha256 });
    } else if (action.entity === "document" && action.op === "create") {
      const { name, fields, versionId, version } = action.payload;
      const versions = [{ id: versionId, hashSha256: version.hashSha256 }];
      this.documents[id] = {
        name,
        fields: { ...fields },
        deleted: false,
        versions,
        signatureIds: [],
      };
    } else if (action.entity === "document" && action.op === "delete") {
      this.documents[id]!.deleted = true;
    } else if (action.entity === "document") {
      const document = this.documents[id]!;
      for (const { key, baseValue, value } of action.payload.changes) {
        const storedValue = key === null ? document.name : (document.fields[key] ?? "");
        assert(
          storedValue === baseValue || storedValue === value,
          `Guarantee 3: ${action.title} with baseValue "${baseValue}" overwrote "${storedValue}"`,
        );
        if (key === null) document.name = value;
        else if (value === "") delete document.fields[key];
        else document.fields[key] = value;
      }
    }
  }
}
