import type {FakeCoreServices} from 'dev/fakeCoreAdapters';
import {CURRENT_LOCATION_ID} from 'domain/location';
import {refreshFeed} from 'network/feed';
import {solarWindFeed} from 'network/solarWind';
import {LOCATIONS_STORE} from 'storage/locations';
import {PREFERENCES_STORE} from 'storage/preferences';
import {downloadCheckFeeds} from 'tasks/alerts/downloadCheckFeeds';
import {refreshEntitlement} from 'tasks/entitlement';
import {MINUTE_MS} from 'utils/duration';

const WIND_HISTORY_AGES_MINUTES = [350, 300, 250, 200, 150, 100, 50];

/** Stores what a completed onboarding at the scenario's location leaves behind. */
export async function seedOnboardedState(services: FakeCoreServices): Promise<void> {
  const {getStore, devState, clock} = services;
  const location = {
    ...devState.scenario.location,
    id: CURRENT_LOCATION_ID,
    isCurrent: true,
    createdAt: clock.getTime(),
  };
  await getStore(LOCATIONS_STORE).updateValue(locations => [location, ...locations.filter(saved => !saved.isCurrent)]);
  await getStore(PREFERENCES_STORE).updateValue(preferences => ({...preferences, hasCompletedOnboarding: true}));
  await refreshEntitlement(services);
}

/** Runs `download` as if the device had been online `ageMinutes` ago. */
async function downloadInPast(
  {devState, clock}: FakeCoreServices,
  ageMinutes: number,
  download: () => Promise<unknown>,
): Promise<void> {
  const {network} = devState.scenario;
  devState.updateScenario({network: 'online'});
  clock.advanceTime(-ageMinutes * MINUTE_MS);
  await download();
  clock.advanceTime(ageMinutes * MINUTE_MS);
  devState.updateScenario({network});
}

/** Fills the six hours of solar wind that background checks collect on a phone. */
export async function seedSolarWindHistory(services: FakeCoreServices): Promise<void> {
  for (const ageMinutes of WIND_HISTORY_AGES_MINUTES) {
    await downloadInPast(services, ageMinutes, () => refreshFeed(services, solarWindFeed));
  }
}

/** Stores the downloads of a check that ran `ageMinutes` ago. */
export async function seedFeedCache(services: FakeCoreServices, ageMinutes: number): Promise<void> {
  await downloadInPast(services, ageMinutes, () =>
    downloadCheckFeeds(services, services.devState.scenario.location, true),
  );
  await services.feedCache.saveQueries();
}
