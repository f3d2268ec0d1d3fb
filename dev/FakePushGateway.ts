import type {DevState} from 'dev/devState';
import {FakePermission} from 'dev/fakes/FakePermission';
import {ListenerSet} from 'dev/fakes/ListenerSet';
import type {AlertNotification, PushGateway} from 'services/push';

export interface RecordedNotification extends AlertNotification {
  time: number;
  silent: boolean;
}

export class FakePushGateway implements PushGateway {
  readonly permission: FakePermission;
  readonly deliveryListeners = new ListenerSet<RecordedNotification>();
  readonly tapListeners = new ListenerSet<string>();
  launchUrl: string | null = null;

  private notifications: RecordedNotification[] = [];

  constructor(private readonly devState: DevState) {
    this.permission = new FakePermission(devState, 'notificationPermission');
  }

  /** Returns every notification whose time has come, in the order of the calls. */
  getDelivered(): RecordedNotification[] {
    return this.notifications.filter(({time}) => time <= this.devState.clock.getTime());
  }

  getScheduled(): RecordedNotification[] {
    return this.notifications.filter(({time}) => time > this.devState.clock.getTime());
  }

  schedule(alert: AlertNotification, silent: boolean): Promise<void> {
    return this.scheduleAt(alert, this.devState.clock.getTime(), silent);
  }

  async scheduleAt(alert: AlertNotification, time: number, silent: boolean): Promise<void> {
    await this.cancelAlert(alert.id);
    const notification = {...alert, time, silent};
    this.notifications.push(notification);
    if (time <= this.devState.clock.getTime()) {
      this.deliveryListeners.emitValue(notification);
    }
  }

  cancelAlert(id: string): Promise<void> {
    const cancelled = this.getScheduled().filter(notification => notification.id === id);
    this.notifications = this.notifications.filter(notification => !cancelled.includes(notification));
    return Promise.resolve();
  }

  getPresentedIds(): Promise<string[]> {
    return Promise.resolve(this.getDelivered().map(({id}) => id));
  }

  takeLaunchUrl(): string | null {
    const url = this.launchUrl;
    this.launchUrl = null;
    return url;
  }

  subscribeToTaps(listener: (url: string) => void): () => void {
    return this.tapListeners.addListener(listener);
  }
}
