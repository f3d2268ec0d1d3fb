import type {QueryClient} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';

import type {BillingService} from 'services/billing';
import type {Clock} from 'services/clock';
import type {KeyValueStorage} from 'services/keyValueStorage';
import type {LocationService} from 'services/location';
import type {PushGateway} from 'services/push';
import type {BackgroundScheduler} from 'services/scheduler';
import type {SystemService} from 'services/system';
import type {WidgetAdapters} from 'services/widgets';
import type {StoreDefinition} from 'storage/definition';
import {createFeedCache, createQueryClient, type FeedCache} from 'storage/feedCache';
import {Store} from 'storage/store';
import {createSerialQueue, type SerialQueue} from 'utils/serialQueue';

/** What differs between a phone and a test, for code that runs without the user interface. */
export interface CoreAdapters extends WidgetAdapters {
  http: AxiosInstance;
  clock: Clock;
  storage: KeyValueStorage;
  system: SystemService;
  location: LocationService;
  push: PushGateway;
  billing: BillingService;
  scheduler: BackgroundScheduler;
}

/** The state that the screens and the background task of one process share. */
export interface SharedState {
  queryClient: QueryClient;
  feedCache: FeedCache;
  /** Returns the one store of `definition`. */
  getStore: <Value>(definition: StoreDefinition<Value>) => Store<Value>;
  /** Runs the decisions of overlapping alert checks one at a time. */
  enqueueAlertDecision: SerialQueue;
}

export type CoreServices = CoreAdapters & SharedState;

export function createServices<Adapters extends CoreAdapters>(adapters: Adapters): Adapters & SharedState {
  const queryClient = createQueryClient();
  const storesByKey = new Map<string, unknown>();

  function getStore<Value>(definition: StoreDefinition<Value>): Store<Value> {
    if (!storesByKey.has(definition.key)) {
      storesByKey.set(definition.key, new Store(adapters.storage, definition));
    }
    return storesByKey.get(definition.key) as Store<Value>;
  }

  return {
    ...adapters,
    queryClient,
    feedCache: createFeedCache(queryClient, adapters.storage),
    getStore,
    enqueueAlertDecision: createSerialQueue(),
  };
}
