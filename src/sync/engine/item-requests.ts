import { createResponseError, GatewayError } from "@/api/gateway-error";
import {
  type GatewayConnection,
  getAuthorizationHeaders,
  sendRequest,
} from "@/api/gateway-request";
import { sendOutboxItem, signWithServerCertificate } from "@/api/generated/sdk.gen";
import type { NewVersion, OutboxRequest, Receipt, SignRequest } from "@/api/generated/types.gen";
import { zReceipt, zStoredFile } from "@/api/generated/zod.gen";
import { parseJsonOrText } from "@/api/parse-json";

import { getContentPath } from "../files/content-path";
import { getIdempotencyKey, type OutboxItem } from "../outbox/outbox-item";
import type { SyncAdapters } from "../sync-context";

export type RunConnection = GatewayConnection & { signal: AbortSignal };

export async function postItem(connection: RunConnection, item: OutboxItem): Promise<Receipt> {
  const body = buildRequestBody(item);
  const receipt = await sendRequest(connection, zReceipt, (options) =>
    body.op === "sign"
      ? signWithServerCertificate({ ...options, body })
      : sendOutboxItem({ ...options, body }),
  );
  if (receipt.itemId !== body.id) throw new GatewayError("unexpected_response");
  return receipt;
}

export async function uploadItemFile(
  { files }: SyncAdapters,
  connection: RunConnection,
  file: NewVersion & { versionId: string },
): Promise<void> {
  const path = getContentPath(file.hashSha256);
  // The status is the one that the gateway gives for the same fault, so the item fails at once.
  if (!(await files.hasFile(path))) throw new GatewayError("file_missing", { status: 422 });
  const response = await files
    .uploadFile(path, {
      url: `${connection.serverUrl}/files/${encodeURIComponent(file.versionId)}`,
      headers: {
        ...getAuthorizationHeaders(connection),
        "Content-Type": "application/octet-stream",
        "X-Content-SHA256": file.hashSha256,
      },
      signal: connection.signal,
    })
    .catch((cause: unknown) => {
      throw new GatewayError("no_response", { cause });
    });
  const body = parseJsonOrText(response.body);
  if (!zStoredFile.safeParse(body).success) throw createResponseError(response.status, body);
}

/** The rest pattern keeps the union's members apart, which listing the sent fields would not. */
function buildRequestBody(item: OutboxItem): OutboxRequest | SignRequest {
  const {
    title: _title,
    status: _status,
    attempts: _attempts,
    lastError: _lastError,
    errorDetails: _errorDetails,
    holdUntil: _holdUntil,
    nextAttemptAt: _nextAttemptAt,
    sentAt: _sentAt,
    isFileUploaded: _isFileUploaded,
    renewedKey: _renewedKey,
    serverId: _serverId,
    ...body
  } = item;
  return { ...body, id: getIdempotencyKey(item) };
}
