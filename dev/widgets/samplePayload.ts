import {type DevSettings, parseDevSettings} from 'dev/devOptions';
import {DevState} from 'dev/devState';
import {createFakeCoreAdapters} from 'dev/fakeCoreAdapters';
import {MemoryStorage} from 'dev/fakes/MemoryStorage';
import {seedFeedCache, seedOnboardedState} from 'dev/seedState';
import {createServices} from 'services/services';
import {loadPayload} from 'widgets/loadPayload';
import type {WidgetPayload} from 'widgets/payload';

/** Returns a Pro user's payload after one check. `settings` are developer options. */
export async function loadSamplePayload(settings: Partial<DevSettings> = {}): Promise<WidgetPayload> {
  const devState = new DevState(parseDevSettings({subscription: 'pro', ...settings}));
  const services = createServices(createFakeCoreAdapters(devState, new MemoryStorage()));
  await seedOnboardedState(services);
  await seedFeedCache(services, 0);
  return loadPayload(services);
}
