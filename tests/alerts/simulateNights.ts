import {range, sort} from 'd3-array';
import {randomLcg} from 'd3-random';

import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {createCheckContext} from 'tasks/alerts/checkContext';
import {saveEntitlement} from 'tasks/entitlement';
import {processNightAlert} from 'tasks/alerts/nightAlerts';
import {createTestServices, restartServices} from 'tests/createTestServices';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'utils/duration';
import {clampValue} from 'utils/math';

const NIGHTS_PER_USER = 10;
const CHECKS_PER_NIGHT = 14;
const LOCATIONS = Object.entries(SAMPLE_LOCATIONS).map(([id, location]) => ({...location, id}));
/** Ten nights from each of these include a daylight-saving change in Europe, North America or Australia. */
const START_DATES = ['2026-03-03', '2026-03-27', '2026-09-29', '2026-10-23'];

/** Uses Intl directly, so that the tests do not depend on the app's own time zone code. */
function createWallClock(timeZone) {
  const format = new Intl.DateTimeFormat('sv-SE', {timeZone, dateStyle: 'short', timeStyle: 'short'});
  return time => {
    const wallTime = Date.parse(`${format.format(time).replace(' ', 'T')}Z`);
    return {hour: new Date(wallTime).getUTCHours(), nightIndex: Math.floor((wallTime - 12 * HOUR_MS) / DAY_MS)};
  };
}

async function simulateUser(userIndex, getRandom) {
  const sampleBoolean = probability => getRandom() < probability;
  const sampleItem = items => items[Math.floor(getRandom() * items.length)];
  const user = {
    isPro: sampleBoolean(0.5),
    hasQuietHours: sampleBoolean(0.5),
    customKp: sampleItem([null, null, 3, 6]),
  };
  const startTime = Date.parse(sampleItem(START_DATES));
  const times = sort(
    range(NIGHTS_PER_USER * CHECKS_PER_NIGHT).map(() => startTime + Math.floor(getRandom() * NIGHTS_PER_USER * DAY_MS)),
  );

  let location = sampleItem(LOCATIONS);
  let services = await createTestServices({}, {location});
  const readWallClock = createWallClock(location.timeZone);
  await saveEntitlement(services, {pro: user.isPro, expiresAt: null});
  await services.getStore(ALERT_SETTINGS_STORE).updateValue(settings => ({
    ...settings,
    quietHours: user.hasQuietHours,
    thresholdMode: user.customKp === null ? 'auto' : 'custom',
    customKp: user.customKp ?? settings.customKp,
  }));

  const checks = [];
  let kp = 4;
  let locationChangeCount = 0;
  for (const time of times) {
    kp = clampValue(kp + Math.round(8 * getRandom() - 4) / 3, 0, 9);
    if (sampleBoolean(0.2)) {
      services = restartServices(services);
    }
    if (sampleBoolean(0.03)) {
      location = sampleItem(LOCATIONS.filter(other => other !== location));
      locationChangeCount++;
    }
    const isStale = sampleBoolean(0.15);
    const cloudTotal = sampleItem([0, 30, 60, 90, null]);
    const canNotify = sampleBoolean(0.95);
    services.clock.setTime(time);
    services.devState.updateSettings({notificationPermission: canNotify ? 'granted' : 'denied'});
    const context = await createCheckContext(services, location, {
      minuteKp: {fetchedAt: time, value: [{time: time - (isStale ? 16 : 4) * MINUTE_MS, kp}]},
      cloud: cloudTotal === null ? undefined : {fetchedAt: time, value: [{time, cloudTotal, cloudLow: null}]},
    });
    const previousCount = services.push.getDelivered().length;
    await processNightAlert(context);

    const {hour, nightIndex} = readWallClock(time);
    checks.push({
      ...context.conditions.visibility,
      ...user,
      kp,
      hour,
      isStale,
      isSuppressed: cloudTotal === 90 || !canNotify,
      nightKey: `${userIndex} ${nightIndex}`,
      locationChangeCount,
      alerts: services.push
        .getDelivered()
        .slice(previousCount)
        .map(({title, silent}) => ({level: title.startsWith('GO') ? 'GO' : 'VISIBLE', silent})),
    });
  }
  return checks;
}

/** Runs checks at random times, with restarts, stale feeds, daylight-saving changes and location changes. */
export async function simulateNights(nightCount, seed) {
  const getRandom = randomLcg(seed);
  const checks = [];
  for (const userIndex of range(nightCount / NIGHTS_PER_USER)) {
    checks.push(...(await simulateUser(userIndex, getRandom)));
  }
  return checks;
}
