import type {DisplaySettings} from 'content/format';
import type {DevState} from 'dev/devState';
import {ListenerSet} from 'dev/fakes/ListenerSet';
import type {SystemService} from 'services/system';

export class FakeSystem implements SystemService {
  /** Also records the system pages, as `app-settings:` and `battery-settings:`. */
  readonly openedUrls: string[] = [];
  readonly openedUrlListeners = new ListenerSet<string>();
  readonly linkListeners = new ListenerSet<string>();
  launchUrl: string | null = null;
  openBatterySettings: SystemService['openBatterySettings'] = () => this.openUrl('battery-settings:');

  private readonly connectivityListeners = new ListenerSet<boolean>();

  constructor(private readonly devState: DevState) {}

  getDisplayDefaults(): DisplaySettings {
    const units = this.devState.settings.locale;
    return {units, timeFormat: units === 'metric' ? '24h' : '12h'};
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    listener(this.devState.scenario.network !== 'offline');
    return this.connectivityListeners.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.devState.updateScenario({network: isOnline ? 'online' : 'offline'});
    this.connectivityListeners.emitValue(isOnline);
  }

  openAppSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.openedUrlListeners.emitValue(url);
    return Promise.resolve();
  }

  getLaunchUrl(): Promise<string | null> {
    return Promise.resolve(this.launchUrl);
  }

  subscribeToLinks(listener: (url: string) => void): () => void {
    return this.linkListeners.addListener(listener);
  }
}
