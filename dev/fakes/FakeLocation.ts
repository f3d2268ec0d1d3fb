import type {DevState} from 'dev/devState';
import {FakePermission} from 'dev/fakes/FakePermission';
import type {Coordinates} from 'domain/sphere';
import type {LocationService} from 'services/location';

/** Reports the scenario's location as the device's position. */
export class FakeLocation implements LocationService {
  readonly foregroundPermission: FakePermission;
  readonly backgroundPermission: FakePermission;
  hasPosition = true;

  constructor(private readonly devState: DevState) {
    this.foregroundPermission = new FakePermission(devState, 'locationPermission');
    this.backgroundPermission = new FakePermission(devState, 'backgroundLocationPermission');
  }

  getCurrentPosition(): Promise<Coordinates | null> {
    const {lat, lon} = this.devState.scenario.location;
    return Promise.resolve(this.hasPosition ? {lat, lon} : null);
  }

  getLastKnownPosition(): Promise<Coordinates | null> {
    return this.getCurrentPosition();
  }
}
