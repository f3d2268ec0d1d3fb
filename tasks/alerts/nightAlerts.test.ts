import {groups} from 'd3-array';

import {isKpAtLeast} from 'domain/kp';
import {simulateNights} from 'tests/alerts/simulateNights';

let checks;

function listAlerts(isIncluded) {
  const includedChecks = checks.filter(isIncluded);
  expect(includedChecks.length).toBeGreaterThan(500);
  return includedChecks.flatMap(check => check.alerts);
}

function getMetLevel({verdict, isDark, isStale, isPro, customKp, kp}) {
  if (verdict === 'Overhead') {
    return 'GO';
  }
  const isMet = isPro && customKp !== null ? isDark && !isStale && isKpAtLeast(kp, customKp) : verdict === 'Visible';
  return isMet ? 'VISIBLE' : null;
}

/** Pairs each check that can alert with the earlier deliveries that count against it. */
function listEligibleChecks() {
  // A new location starts over for a Pro user. A free user's allowance lasts the night.
  const episodes = groups(checks, check => `${check.nightKey} ${check.isPro && check.locationChangeCount}`);
  return episodes
    .flatMap(([, episode]) =>
      episode.map((check, index) => ({
        ...check,
        level: getMetLevel(check),
        earlierChecks: episode.slice(0, index).filter(({alerts}) => alerts.length > 0),
      })),
    )
    .filter(check => check.level !== null && !check.isSuppressed);
}

describe('over 1,000 seeded nights', () => {
  beforeAll(async () => {
    checks = await simulateNights(1000, 0.2027);
  });

  it('no alert fires in daylight', () => {
    expect(listAlerts(check => !check.isDark)).toEqual([]);
  });

  it('no alert fires from stale data', () => {
    expect(listAlerts(check => check.isStale)).toEqual([]);
  });

  it('no alert is audible in quiet hours', () => {
    const alerts = listAlerts(check => check.isPro && check.hasQuietHours && (check.hour >= 23 || check.hour < 6));

    expect(new Set(alerts.map(alert => alert.silent))).toEqual(new Set([true]));
  });

  it('no free user gets one level twice in a night', () => {
    const keys = checks
      .filter(check => !check.isPro)
      .flatMap(check => check.alerts.map(({level}) => `${check.nightKey} ${level}`));

    expect(keys.length).toBeGreaterThan(200);
    expect(new Set(keys).size).toBe(keys.length);
  });

  it('the first chance to alert each level is taken', () => {
    const dueChecks = listEligibleChecks().filter(
      ({level, earlierChecks}) => !earlierChecks.some(({alerts}) => [level, 'GO'].includes(alerts[0].level)),
    );

    expect(dueChecks.length).toBeGreaterThan(500);
    expect(dueChecks.map(check => check.alerts.map(alert => alert.level))).toEqual(
      dueChecks.map(check => [check.level]),
    );
  });

  it('every new highest Kp alerts a Pro user', () => {
    const dueChecks = listEligibleChecks().filter(
      ({isPro, kp, earlierChecks}) => isPro && earlierChecks.every(earlier => Math.round(earlier.kp) < Math.round(kp)),
    );

    expect(dueChecks.length).toBeGreaterThan(300);
    expect(dueChecks.filter(check => check.alerts.length !== 1)).toEqual([]);
  });
});
