import type { LocalNotification, NotificationPermission, Notifier } from "@/platform/notifier";

/** Records what the system would show. Tests and the preview tap a notification through it. */
export class MemoryNotifier implements Notifier {
  permission: NotificationPermission = "granted";
  /** The user's answer to the system's permission dialog. */
  requestResult: NotificationPermission = "granted";
  shownNotifications: LocalNotification[] = [];
  readonly scheduledNotifications = new Map<string, LocalNotification>();
  badgeCount = 0;
  channelName: string | null = null;
  onShow: ((notification: LocalNotification) => void) | null = null;
  private tapListener: ((data: unknown) => void) | null = null;
  private launchNotification: LocalNotification | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === "undetermined") this.permission = this.requestResult;
    return this.permission;
  }

  async setChannelName(name: string): Promise<void> {
    this.channelName = name;
  }

  async postNotification(notification: LocalNotification): Promise<void> {
    if (notification.scheduledTimeMs !== undefined) {
      this.scheduledNotifications.set(notification.id, notification);
    } else if (this.permission === "granted") {
      this.shownNotifications.push(notification);
      this.onShow?.(notification);
    }
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduledNotifications.keys()];
  }

  async cancelScheduled(id: string): Promise<void> {
    this.scheduledNotifications.delete(id);
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }

  async clearAll(): Promise<void> {
    this.shownNotifications = [];
    this.scheduledNotifications.clear();
    this.badgeCount = 0;
  }

  addTapListener(listener: (data: unknown) => void): () => void {
    this.tapListener = listener;
    if (this.launchNotification) listener(this.launchNotification.data);
    this.launchNotification = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Without a listener, the tap is kept as the one that launches the app. */
  tapNotification(notification: LocalNotification): void {
    if (this.tapListener) this.tapListener(notification.data);
    else this.launchNotification = notification;
  }
}
