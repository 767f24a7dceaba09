export type NotificationPermission = "granted" | "denied" | "undetermined";

export type LocalNotification = {
  /** A notification with the id of an earlier one replaces it. */
  id: string;
  title: string;
  body: string;
  /** Plain JSON that comes back when the user taps the notification. */
  data: Record<string, unknown>;
  /** Absent for a notification that shows at once. */
  scheduledTimeMs?: number;
};

/** The system's local notifications and the app icon's badge. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Android lists the channel under this name in its settings, and needs it before a request. */
  setChannelName(name: string): Promise<void>;
  postNotification(notification: LocalNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes shown and scheduled notifications and the badge. */
  clearAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that removes the listener. */
  addTapListener(listener: (data: unknown) => void): () => void;
}

/** Lets the system run the entry point's background task, at most every 15 minutes. */
export interface BackgroundSync {
  register(): Promise<void>;
  unregister(): Promise<void>;
}
