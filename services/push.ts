import type {Permission} from 'services/permission';

export interface AlertNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  /** Breaks through Focus modes on iOS. */
  isTimeSensitive: boolean;
}

/** Shows local notifications. */
export interface PushGateway {
  permission: Permission;
  /** Shows `alert` at once. With `silent`, it has no sound and no banner. */
  schedule(alert: AlertNotification, silent: boolean): Promise<void>;
  scheduleAt(alert: AlertNotification, time: number, silent: boolean): Promise<void>;
  /** Cancels a notification that `scheduleAt` has not shown yet. */
  cancelAlert(id: string): Promise<void>;
  /** Returns the ids of the notifications that the system still displays. */
  getPresentedIds(): Promise<string[]>;
  /** Returns, once, the `url` of the notification whose tap started the app. */
  takeLaunchUrl(): string | null;
  /** Calls `listener` with the `url` of each tapped notification. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
