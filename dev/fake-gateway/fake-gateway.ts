import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { buffer } from "node:stream/consumers";
import { setTimeout as delay } from "node:timers/promises";

import type { ProblemCode, ProblemDetails, SyncChanges } from "@/api/generated";

import { closeServer, listenOnPort } from "../processes/ports";
import { FakeStore } from "./fake-store";
import { createProblemReply, type Reply } from "./replies";
import { answerRequest } from "./routes";
import { buildDocumentType, FAKE_COLLEAGUE, FAKE_USER } from "./row-builders";
import type { Switches } from "./switches";

const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Methods": "*",
  "Access-Control-Allow-Headers": "*, Authorization",
  "Access-Control-Expose-Headers": "*",
};

export type FakeGateway = {
  url: string;
  store: FakeStore;
  switches: Switches;
  refuseNextItem(status: number, code: ProblemCode, details?: ProblemDetails): void;
  stop(): Promise<void>;
};

type Options = { port?: number; host?: string; rows?: Partial<SyncChanges> };

export async function startFakeGateway({
  port,
  host,
  rows = {},
}: Options = {}): Promise<FakeGateway> {
  const switches: Switches = { mode: "normal", slowDelayMs: 3000, queuedRefusals: [] };
  const store = new FakeStore();
  store.upsertRows({
    employees: [FAKE_USER, FAKE_COLLEAGUE],
    documentTypes: [buildDocumentType()],
  });
  store.upsertRows(rows);

  async function getReply(request: IncomingMessage): Promise<Reply> {
    const { method = "GET", url = "/", headers } = request;
    if (method === "OPTIONS") return { status: 204, headers: {} };
    const body = await buffer(request);
    if (switches.mode === "slow") await delay(switches.slowDelayMs);
    return answerRequest(store, switches, {
      method,
      url: new URL(url, "http://localhost"),
      rangeHeader: headers.range,
      body,
    });
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (switches.mode === "offline") return void request.socket.destroy();
    const { status, headers, body } = await getReply(request).catch((error: unknown) => {
      console.error(`The fake gateway could not read ${request.method} ${request.url}`, error);
      return createProblemReply(400, "invalid_request");
    });
    response
      .writeHead(status, { ...CORS_HEADERS, "Cache-Control": "no-store", ...headers })
      .end(body);
  }

  const server = createServer((request, response) => void handleRequest(request, response));
  return {
    url: `http://127.0.0.1:${await listenOnPort(server, port, host)}`,
    store,
    switches,
    refuseNextItem: (status, code, details) => {
      switches.queuedRefusals.push(createProblemReply(status, code, details));
    },
    stop: () => closeServer(server),
  };
}
