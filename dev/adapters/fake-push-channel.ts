import type { PushMessage } from "@/api/generated/types.gen";
import type { PushChannel } from "@/platform/push-channel";

type EventFields = { notificationId?: string; refId: string; title: string };

/** Emits assignment and notice events on demand, while it is registered. */
export class FakePushChannel implements PushChannel {
  isRegistered = false;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  register(): void {
    this.isRegistered = true;
  }

  unregister(): void {
    this.isRegistered = false;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emitEvent(
    type: "assignment" | "notice",
    { refId, title, notificationId = refId }: EventFields,
  ): void {
    if (!this.isRegistered) return;
    for (const handler of this.handlers) handler({ type, notificationId, refId, title });
  }
}
