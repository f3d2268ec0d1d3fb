import type {DisplaySettings} from 'content/format';

export interface SystemService {
  /** The units and time format of the device's locale. */
  getDisplayDefaults(): DisplaySettings;
  /** Calls `listener` with the current state and with each change. Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens Android's battery optimization list. Null on iOS. */
  openBatterySettings: (() => Promise<void>) | null;
  openUrl(url: string): Promise<void>;
  /** Returns the deep link that started the app. */
  getLaunchUrl(): Promise<string | null>;
  /** Calls `listener` with each deep link that arrives later. Returns the function that unsubscribes. */
  subscribeToLinks(listener: (url: string) => void): () => void;
}
