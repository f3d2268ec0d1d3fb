import type {PermissionOptionName} from 'dev/devOptions';
import type {DevState} from 'dev/devState';
import type {Permission, PermissionStatus} from 'services/permission';

const STATUSES_AFTER_REQUEST = {
  willGrant: 'granted',
  willDeny: 'denied',
  granted: 'granted',
  denied: 'denied',
} as const;

export class FakePermission implements Permission {
  constructor(
    private readonly devState: DevState,
    private readonly optionName: PermissionOptionName,
  ) {}

  getStatus(): Promise<PermissionStatus> {
    const value = this.devState.settings[this.optionName];
    return Promise.resolve(value === 'granted' || value === 'denied' ? value : 'undetermined');
  }

  requestAccess(): Promise<PermissionStatus> {
    this.devState.updateSettings({[this.optionName]: STATUSES_AFTER_REQUEST[this.devState.settings[this.optionName]]});
    return this.getStatus();
  }
}
