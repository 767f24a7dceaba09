import type { GatewayErrorCode } from "@/api/gateway-error";
import type {
  NewVersion,
  OutboxRequest,
  ProblemDetails,
  SignRequest,
} from "@/api/generated/types.gen";

type WireRequest = OutboxRequest | SignRequest;
type WithoutEnvelope<Request> = Request extends WireRequest
  ? Omit<Request, "id" | "createdAt">
  : never;

/** What the user did. `title` is the subject or name, so the item reads well without its row. */
export type OutboxAction = WithoutEnvelope<WireRequest> & { title: string };

export type DeliveryState = {
  /**
   * `exhausted`: failed, and the gateway may have applied it. `refused`: failed and not applied.
   * `confirmed`: applied, and kept until a pull has brought its rows.
   */
  status: "queued" | "exhausted" | "refused" | "confirmed";
  attempts: number;
  lastError: GatewayErrorCode | null;
  errorDetails: ProblemDetails;
  /** The end of the Undo period. */
  holdUntil: string | null;
  nextAttemptAt: string | null;
  /** Stored before the first request; from then on the gateway may have applied the item. */
  sentAt: string | null;
  isFileUploaded: boolean;
  /** Replaces `id` in requests once the gateway has cancelled that id or the payload is corrected. */
  renewedKey: string | null;
  serverId: string | null;
};

export type OutboxItem = OutboxAction & DeliveryState & { id: string; createdAt: string };

export const UNDO_PERIOD_MS = 5000;

export const UNSENT_STATE: DeliveryState = {
  status: "queued",
  attempts: 0,
  lastError: null,
  errorDetails: {},
  holdUntil: null,
  nextAttemptAt: null,
  sentAt: null,
  isFileUploaded: false,
  renewedKey: null,
  serverId: null,
};

export function getIdempotencyKey({ id, renewedKey }: OutboxItem): string {
  return renewedKey ?? id;
}

export function isFailedItem({ status }: OutboxItem): boolean {
  return status === "exhausted" || status === "refused";
}

/** Read marks and favourites sync, but are neither counted as changes nor shown in the queue. */
export function isMarkItem({ entity, op }: OutboxAction): boolean {
  return (
    entity === "documentMark" ||
    entity === "notification" ||
    (entity === "assignment" && op === "update")
  );
}

/** True when the gateway has certainly not applied the item, so removing it needs no request. */
export function isLocallyCancellable({ status, sentAt }: OutboxItem): boolean {
  return sentAt === null || status === "refused";
}

export function getItemFile(action: OutboxAction): (NewVersion & { versionId: string }) | null {
  if (action.entity === "documentVersion")
    return { ...action.payload.version, versionId: action.entityId };
  if (action.entity !== "document" || action.op !== "create") return null;
  return { ...action.payload.version, versionId: action.payload.versionId };
}
