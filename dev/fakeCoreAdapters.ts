import axios from 'axios';

import type {DevState} from 'dev/devState';
import {FakeBilling} from 'dev/FakeBilling';
import {FakePushGateway} from 'dev/FakePushGateway';
import type {FakeClock} from 'dev/fakes/FakeClock';
import {FakeLocation} from 'dev/fakes/FakeLocation';
import {FakeScheduler} from 'dev/fakes/FakeScheduler';
import {FakeSystem} from 'dev/fakes/FakeSystem';
import {createFakeWidgetAdapters, type FakeWidgetAdapters} from 'dev/fakes/widgets';
import {FakeProviders} from 'dev/providers/FakeProviders';
import {createHttpStub} from 'dev/providers/httpStub';
import type {KeyValueStorage} from 'services/keyValueStorage';
import type {CoreAdapters, SharedState} from 'services/services';

interface FakeCoreAdapters extends Omit<CoreAdapters, keyof FakeWidgetAdapters>, FakeWidgetAdapters {
  devState: DevState;
  providers: FakeProviders;
  clock: FakeClock;
  system: FakeSystem;
  location: FakeLocation;
  push: FakePushGateway;
  scheduler: FakeScheduler;
}

export type FakeCoreServices = FakeCoreAdapters & SharedState;

/** Imports no React Native, so that the replay command and the benchmarks can use it. */
export function createFakeCoreAdapters(devState: DevState, storage: KeyValueStorage): FakeCoreAdapters {
  const providers = new FakeProviders(devState);
  return {
    devState,
    providers,
    http: devState.scenario.network === 'live' ? axios.create() : createHttpStub(providers.getResponse),
    clock: devState.clock,
    storage,
    system: new FakeSystem(devState),
    location: new FakeLocation(devState),
    push: new FakePushGateway(devState),
    billing: new FakeBilling(devState),
    scheduler: new FakeScheduler(),
    ...createFakeWidgetAdapters(devState),
  };
}
