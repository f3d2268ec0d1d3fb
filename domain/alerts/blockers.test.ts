import {computeAlertReadiness, findAlertBlockers} from 'domain/alerts/blockers';
import {INITIAL_ALERT_STATE} from 'domain/alerts/rules';
import {HOUR_MS} from 'utils/duration';

const TIME = Date.parse('2026-10-06T01:00:00Z');

function createInput({settings, ...changes}) {
  return {
    time: TIME,
    timeZone: 'UTC',
    settings: {isPro: false, visibleNow: true, goNow: true, customKp: null, quietHours: null, ...settings},
    alertState: INITIAL_ALERT_STATE,
    notificationStatus: 'granted',
    isOffline: false,
    isDataMissing: false,
    hasDarknessTonight: true,
    visibleKp: 3,
    cloudTotal: 10,
    uncheckedSince: TIME,
    lacksBackgroundLocation: false,
    ...changes,
  };
}

function createAlertState(usedLevels, nightDate = '2026-10-05') {
  return {
    nightDate,
    levels: {
      VISIBLE: {isAllowanceUsed: usedLevels.includes('VISIBLE')},
      GO: {isAllowanceUsed: usedLevels.includes('GO')},
    },
  };
}

describe('findAlertBlockers', () => {
  it.each([
    ['notificationsNotAsked', {notificationStatus: 'undetermined'}],
    ['notificationsDenied', {notificationStatus: 'denied'}],
    ['levelsOff', {settings: {visibleNow: false, goNow: false}}],
    ['offline', {isOffline: true, isDataMissing: true}],
    ['noData', {isDataMissing: true}],
    ['noDarkness', {hasDarknessTonight: false, cloudTotal: 100}],
    ['outOfRange', {visibleKp: null}],
    ['allowanceUsed', {alertState: createAlertState(['VISIBLE']), settings: {goNow: false}}],
    ['overcast', {cloudTotal: 75}],
    ['quietHours', {settings: {quietHours: {start: '23:00', end: '06:00'}}}],
    ['checksOverdue', {uncheckedSince: TIME - 2 * HOUR_MS - 1}],
    ['noBackgroundLocation', {lacksBackgroundLocation: true}],
  ])('reports %s', (expectedBlocker, changes) => {
    expect(findAlertBlockers(createInput(changes))).toEqual([expectedBlocker]);
  });

  it.each([
    ['the permission status is not read yet', {notificationStatus: null}],
    ['one level is on', {settings: {visibleNow: false}}],
    ['a custom Kp applies out of range', {visibleKp: null, settings: {customKp: 8}}],
    ['the GO allowance remains', {alertState: createAlertState(['VISIBLE'])}],
    ['the allowance was used on an earlier night', {alertState: createAlertState(['VISIBLE', 'GO'], '2026-10-04')}],
    ['a Pro user has had both alerts', {alertState: createAlertState(['VISIBLE', 'GO']), settings: {isPro: true}}],
    ['cloud cover is unknown', {cloudTotal: null}],
    ['quiet hours have ended', {settings: {quietHours: {start: '23:00', end: '01:00'}}}],
    ['the last background check is two hours old', {uncheckedSince: TIME - 2 * HOUR_MS}],
  ])('reports nothing when %s', (_description, changes) => {
    expect(findAlertBlockers(createInput(changes))).toEqual([]);
  });
});

describe('computeAlertReadiness', () => {
  it.each([
    [[], 'ready'],
    [['noBackgroundLocation'], 'ready'],
    [['overcast'], 'limited'],
    [['notificationsDenied', 'overcast'], 'off'],
  ])('maps %j to %s', (blockers, expectedReadiness) => {
    expect(computeAlertReadiness(blockers)).toBe(expectedReadiness);
  });
});
