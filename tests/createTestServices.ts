import {GRANTED_PERMISSIONS, parseDevSettings} from 'dev/devOptions';
import {DevState} from 'dev/devState';
import {createFakeCoreAdapters} from 'dev/fakeCoreAdapters';
import {MemoryStorage} from 'dev/fakes/MemoryStorage';
import {seedOnboardedState} from 'dev/seedState';
import {createServices} from 'services/services';

/**
 * Returns the state of a device with every permission granted and a clock that stands still.
 * `settings` are developer options, and `scenarioChanges` replace fields of the selected scenario.
 */
export function createTestDevState(settings = {}, scenarioChanges = {}) {
  const devState = new DevState(parseDevSettings({...GRANTED_PERMISSIONS, ...settings}));
  devState.updateScenario(scenarioChanges);
  devState.clock.setTime(scenarioChanges.startTime ?? devState.clock.getTime());
  devState.clock.timeZone = devState.scenario.location.timeZone;
  return devState;
}

/** Returns the services of an onboarded user, without the native views, for a `*.test.ts` file. */
export async function createTestServices(settings = {}, scenarioChanges = {}) {
  const services = createServices(
    createFakeCoreAdapters(createTestDevState(settings, scenarioChanges), new MemoryStorage()),
  );
  await seedOnboardedState(services);
  return services;
}

/** Returns the services of a new process on the same device: the adapters stay, and everything in memory is lost. */
export function restartServices(services) {
  return createServices(services);
}
