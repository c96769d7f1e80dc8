export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a tap on a notification opens. */
export type NotificationTarget = { profileId: string } & (
  | { screen: 'home' | 'reports' | 'register' }
  | { screen: 'pay'; obligationId: string }
  | { screen: 'payroll'; monthStart: string }
);

export interface ScheduledNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  /** Replaces a pending notification with the same `id`. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  getPendingIds(): Promise<string[]>;
  getPermissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
