import {resolveDisplaySettings} from 'content/format';
import {isProActive} from 'domain/entitlement';
import {readCachedFeedData} from 'network/feedData';
import type {CoreServices} from 'services/services';
import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {PREFERENCES_STORE} from 'storage/preferences';
import {loadSelectedLocation} from 'tasks/savedLocations';
import {buildPayload, getMessagePayload} from 'widgets/buildPayload';
import type {WidgetPayload} from 'widgets/payload';

/** Builds the payload from storage, also in a process that has loaded nothing yet. Rejects when storage fails. */
export async function loadPayload(services: CoreServices): Promise<WidgetPayload> {
  const {clock, feedCache, getStore, system} = services;
  const location = await loadSelectedLocation(services);
  // Before onboarding, the entitlement has never been checked.
  if (location === null) {
    return getMessagePayload('noData');
  }
  const entitlement = await getStore(ENTITLEMENT_STORE).loadValue();
  if (!isProActive(entitlement, clock.getTime())) {
    return getMessagePayload('locked');
  }
  const preferences = await getStore(PREFERENCES_STORE).loadValue();
  await feedCache.restoreQueries();
  return buildPayload({
    location,
    feedData: readCachedFeedData(services, location),
    time: clock.getTime(),
    displaySettings: resolveDisplaySettings(preferences, system.getDisplayDefaults()),
    deviceTimeZone: clock.getTimeZone(),
    proExpiresAt: entitlement.expiresAt,
  });
}
