import type { PushMessage } from "@/api/generated/types.gen";
import { zPushMessage } from "@/api/generated/zod.gen";

import type { Clock } from "./adapters";
import type { PushChannel, PushChannelFactory } from "./push-channel";

const FIRST_RECONNECTION_DELAY_MS = 1000;
const MAX_RECONNECTION_DELAY_MS = 60_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** Receives the gateway's `/events` WebSocket, and reconnects with exponential back-off. */
export class GatewayPushChannel implements PushChannel {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private closeConnection: (() => void) | null = null;
  private failureCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly readConnection: Parameters<PushChannelFactory>[0],
  ) {}

  register(): void {
    this.failureCount = 0;
    this.openConnection();
  }

  unregister(): void {
    this.closeConnection?.();
    this.closeConnection = null;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  private openConnection(): void {
    this.unregister();
    let socket: WebSocket | null = null;
    const close = (): void => socket?.close();
    const isCurrent = (): boolean => this.closeConnection === close;
    this.closeConnection = close;

    this.readConnection()
      .then(({ serverUrl, token }) => {
        if (!isCurrent()) return;
        socket = new WebSocket(`${serverUrl.replace(/^http/, "ws")}/events`);
        // The token goes in a message because proxies log URLs.
        socket.addEventListener("open", () =>
          socket?.send(JSON.stringify({ type: "authenticate", token })),
        );
        socket.addEventListener(
          "message",
          ({ data }) => isCurrent() && this.handleText(String(data)),
        );
        // A close event follows every error event, and handles both.
        socket.addEventListener("error", () => undefined);
        socket.addEventListener("close", ({ code }) => isCurrent() && this.handleClose(code));
      })
      .catch(() => isCurrent() && this.scheduleReconnection());
  }

  private handleText(text: string): void {
    const message = parseMessage(text);
    if (message === null) return;
    this.failureCount = 0;
    this.emitMessage(message);
  }

  private handleClose(code: number | undefined): void {
    // The sync that this triggers learns whether the session expired or the device was wiped.
    if (code === SESSION_ENDED_CLOSE_CODE) this.emitMessage({ type: "change" });
    else this.scheduleReconnection();
  }

  private emitMessage(message: PushMessage): void {
    for (const handler of this.handlers) handler(message);
  }

  private scheduleReconnection(): void {
    const maxDelayMs = Math.min(
      FIRST_RECONNECTION_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECTION_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter keeps every device from reconnecting at once after a gateway restart.
    this.closeConnection = this.clock.startTimer(
      () => this.openConnection(),
      maxDelayMs * (0.5 + Math.random() / 2),
    );
  }
}

/** Returns null for text that this version does not understand; sync still delivers the change. */
function parseMessage(text: string): PushMessage | null {
  try {
    return zPushMessage.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
