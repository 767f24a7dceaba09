import { z } from "zod";

import { downloadFile, getDocument } from "@/api/generated/sdk.gen";

import { DOCUMENT_TYPE_ID, FIELD_KEYS } from "../setup/organisation";
import {
  type ActionContext,
  listDocuments,
  type PrepareAction,
  submitActions,
} from "./action-context";

function importUniqueFile({ history, device }: ActionContext) {
  const bytes = new Uint8Array(Buffer.from(history.createLabel("content")));
  return device.client.files.importFile({ fileName: "memo.txt", bytes });
}

/** Prefers the contract, which every employee may edit at first, so that edits collide. */
function chooseEditableDocument({ state, chooseOne }: ActionContext) {
  const documents = listDocuments(state).filter(({ canEdit }) => canEdit);
  const contract = documents.find(({ id }) => id === "contract");
  return chooseOne([contract, contract, undefined]) ?? chooseOne(documents);
}

export const createDocument: PrepareAction = (context) => async () => {
  const entityId = context.history.createId();
  const payload = {
    typeId: DOCUMENT_TYPE_ID,
    name: entityId,
    fields: { summary: context.history.createLabel("value") },
    versionId: context.history.createId(),
    version: await importUniqueFile(context),
  };
  if (!context.device.getState().account) return;
  await submitActions(context, [{ entity: "document", op: "create", entityId, payload }]);
};

export const editFields: PrepareAction = (context) => {
  const { history, chooseOne } = context;
  const document = chooseEditableDocument(context);
  if (!document) return undefined;
  const keys = [null, ...FIELD_KEYS];
  const changes = [...new Set([chooseOne(keys) ?? null, chooseOne(keys) ?? null])].map((key) => {
    const baseValue = key === null ? document.name : (document.fields[key] ?? "");
    const isCleared = key !== null && baseValue !== "" && chooseOne([false, false, true]);
    return { key, baseValue, value: isCleared ? "" : history.createLabel("value") };
  });
  const target = { entity: "document", entityId: document.id } as const;
  return () => submitActions(context, [{ ...target, op: "update", payload: { changes } }]);
};

export const addVersion: PrepareAction = (context) => {
  const document = chooseEditableDocument(context);
  if (!document) return undefined;
  return async () => {
    const entityId = context.history.createId();
    const payload = {
      documentId: document.id,
      baseVersionId: document.versions.at(-1)!.id,
      asExtraVersion: false,
      version: await importUniqueFile(context),
    };
    if (!context.device.getState().account) return;
    await submitActions(context, [{ entity: "documentVersion", op: "create", entityId, payload }]);
  };
};

export const deleteDocument: PrepareAction = (context) => {
  const drafts = listDocuments(context.state).filter(({ status }) => status === "draft");
  const entityId = context.chooseOne(drafts)?.id;
  if (!entityId) return undefined;
  return () =>
    submitActions(context, [{ entity: "document", op: "delete", entityId, payload: {} }]);
};

/** The policy is always on offer, as a search result that the user may no longer be able to read. */
export const markDocument: PrepareAction = (context) => {
  const { device, state, chooseOne } = context;
  const entityId = chooseOne(["policy", ...listDocuments(state).map(({ id }) => id)])!;
  const favourite = chooseOne([true, true, false, null]) ?? null;
  const openedAt = favourite === null ? new Date(device.clock.getTimeMs()).toISOString() : null;
  const payload = { favourite, openedAt };
  return () =>
    submitActions(context, [{ entity: "documentMark", op: "update", entityId, payload }]);
};

/** Asks for any document and its file, whether or not the user may read them. */
export const fetchDocument: PrepareAction = ({ history, device: { client }, chooseOne }) => {
  const [id, { versions }] = chooseOne(Object.entries(history.model.documents))!;
  const storageKey = chooseOne(versions)!.hashSha256;
  return () =>
    Promise.allSettled([
      client.callGateway(z.unknown(), (options) => getDocument({ ...options, path: { id } })),
      client.callGateway(z.unknown(), (options) =>
        downloadFile({ ...options, path: { storageKey } }),
      ),
    ]);
};

export const clearFileCache: PrepareAction = ({ device }) => device.client.files.clearCache;
