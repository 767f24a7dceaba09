import { randomUUID } from "node:crypto";

import type {
  CancelOutcome,
  OutboxRequest,
  SearchResult,
  Session,
  SignRequest,
  VersionInfo,
} from "@/api/generated";
import { zOutboxRequest, zSignInRequest, zSignRequest } from "@/api/generated/zod.gen";

import type { FakeStore } from "./fake-store";
import { createFileReply, createJsonReply, createProblemReply, type Reply } from "./replies";
import { FAKE_USER } from "./row-builders";
import { storeItem } from "./store-item";
import { getRouteRefusal, type Switches, takeItemRefusal } from "./switches";

export type FakeRequest = { method: string; url: URL; rangeHeader?: string; body: Buffer };

function receiveItem(
  store: FakeStore,
  switches: Switches,
  item: OutboxRequest | SignRequest,
): Reply {
  const storedReceipt = store.receipts.get(item.id);
  if (storedReceipt) return createJsonReply(storedReceipt);
  const refusal = takeItemRefusal(switches, item);
  if (refusal) return refusal;

  storeItem(store, item);
  const receipt = {
    itemId: item.id,
    serverId: item.entityId,
    receivedAt: new Date().toISOString(),
  };
  store.receipts.set(item.id, receipt);
  return createJsonReply(receipt);
}

export function answerRequest(store: FakeStore, switches: Switches, request: FakeRequest): Reply {
  const { method, url, body } = request;
  const [, id = ""] = /^\/(?:outbox|files|documents)\/(.+)$/.exec(url.pathname) ?? [];
  const route = `${method} ${id ? `${url.pathname.slice(0, -id.length)}{id}` : url.pathname}`;
  const refusal = getRouteRefusal(switches, route);
  if (refusal) return refusal;

  switch (route) {
    case "GET /version":
      return createJsonReply({
        product: "paraph-gateway",
        gatewayVersion: "0.0.0",
        backendVersion: store.deviceStatus.backendVersion,
        organisationName: "Fake organisation",
      } satisfies VersionInfo);
    case "POST /auth/login":
      return createJsonReply({
        token: randomUUID(),
        user: FAKE_USER,
        login: zSignInRequest.parse(JSON.parse(body.toString())).login,
        deviceStatus: store.deviceStatus,
      } satisfies Session);
    case "POST /auth/logout":
    case "POST /auth/password":
      return { status: 204, headers: {} };
    case "GET /sync":
      return createJsonReply(store.getChanges(url.searchParams.get("since")));
    case "POST /outbox":
      return receiveItem(store, switches, zOutboxRequest.parse(JSON.parse(body.toString())));
    case "POST /sign":
      return receiveItem(store, switches, zSignRequest.parse(JSON.parse(body.toString())));
    case "DELETE /outbox/{id}":
      return createJsonReply({ receipt: store.receipts.get(id) ?? null } satisfies CancelOutcome);
    case "PUT /files/{id}":
      return createJsonReply(store.saveFile(id, body));
    case "GET /files/{id}": {
      const bytes = store.files.get(id);
      return bytes
        ? createFileReply(bytes, request.rangeHeader)
        : createProblemReply(404, "not_found");
    }
    case "GET /documents/{id}": {
      const document = store.getRows().documents.find((row) => row.id === id);
      return document ? createJsonReply(document) : createProblemReply(404, "not_found");
    }
    case "GET /search": {
      const query = (url.searchParams.get("query") ?? "").toLowerCase();
      const documents = store
        .getRows()
        .documents.filter((row) =>
          `${row.name} ${row.regNumber ?? ""}`.toLowerCase().includes(query),
        );
      return createJsonReply({ documents, hasMore: false } satisfies SearchResult);
    }
    default:
      return createProblemReply(404, "not_found");
  }
}
