import type { PushMessage } from "@/api/generated/types.gen";

export interface PushChannel {
  /** Starts receiving messages. Calling it again replaces a connection that may have gone stale. */
  register(): void;
  unregister(): void;
  /** Returns the function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export type PushChannelFactory = (
  readConnection: () => Promise<{ serverUrl: string; token: string }>,
) => PushChannel;
