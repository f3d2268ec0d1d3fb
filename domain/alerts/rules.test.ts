import {evaluateAlert, INITIAL_ALERT_STATE} from 'domain/alerts/rules';
import {MINUTE_MS} from 'utils/duration';

const START_TIME = Date.parse('2026-10-10T22:00Z');
const BASE_CONDITIONS = {timeZone: 'UTC', locationId: 'home', isDark: true, liveKp: 4, cloudTotal: 0, canNotify: true};
const FREE = {
  isPro: false,
  visibleNow: true,
  goNow: true,
  daytime: true,
  customKp: null,
  stormMode: false,
  quietHours: null,
};
const PRO = {...FREE, isPro: true};

const NONE = {verdict: 'None'};
const POSSIBLE = {verdict: 'Possible'};
const VISIBLE = {verdict: 'Visible'};
const OVERHEAD = {verdict: 'Overhead'};
const UNKNOWN = {verdict: null, liveKp: null};

/** Evaluates one check every 15 minutes from 22:00, and describes the event of each. */
function evaluateChecks(settings, checks) {
  let state = INITIAL_ALERT_STATE;
  return checks.map((changes, index) => {
    const decision = evaluateAlert(
      {...BASE_CONDITIONS, time: START_TIME + index * 15 * MINUTE_MS, ...changes},
      settings,
      state,
    );
    state = decision.state;
    const {event} = decision;
    return event && [event.level, event.suppressedReason, event.silent && 'silent'].filter(Boolean).join(' ');
  });
}

describe('levels', () => {
  it('fires on the rising edge only', () => {
    expect(evaluateChecks(PRO, [POSSIBLE, VISIBLE, VISIBLE, OVERHEAD, OVERHEAD])).toEqual([
      null,
      'VISIBLE',
      null,
      'GO',
      null,
    ]);
  });

  it('counts a GO as the Visible alert', () => {
    expect(evaluateChecks(FREE, [OVERHEAD, VISIBLE])).toEqual(['GO', null]);
  });

  it('fires Visible for an Overhead verdict when GO is disabled', () => {
    expect(evaluateChecks({...FREE, goNow: false}, [OVERHEAD])).toEqual(['VISIBLE']);
  });

  it('waits for GO when Visible is disabled', () => {
    expect(evaluateChecks({...FREE, visibleNow: false}, [VISIBLE, OVERHEAD])).toEqual([null, 'GO']);
  });
});

describe('free limit', () => {
  it('fires each level once a night', () => {
    expect(evaluateChecks(FREE, [VISIBLE, NONE, {...VISIBLE, liveKp: 7}])).toEqual(['VISIBLE', null, null]);
  });

  it('starts over at noon, even without a check by day', () => {
    expect(evaluateChecks(FREE, [VISIBLE, {...VISIBLE, time: Date.parse('2026-10-11T20:00Z')}])).toEqual([
      'VISIBLE',
      'VISIBLE',
    ]);
  });

  it('keeps the used allowance across a change of location', () => {
    expect(evaluateChecks(FREE, [VISIBLE, {...VISIBLE, locationId: 'cabin'}])).toEqual(['VISIBLE', null]);
  });
});

describe('Pro', () => {
  it('fires on each whole Kp above the highest alerted', () => {
    const checks = [4, 4.33, 4.67, 4, 5.33, 6].map(liveKp => ({...VISIBLE, liveKp}));

    expect(evaluateChecks(PRO, checks)).toEqual(['VISIBLE', null, 'VISIBLE', null, null, 'VISIBLE']);
  });

  it('counts a GO as the step to its Kp', () => {
    expect(evaluateChecks(PRO, [VISIBLE, {...OVERHEAD, liveKp: 6}, {...VISIBLE, liveKp: 6}])).toEqual([
      'VISIBLE',
      'GO',
      null,
    ]);
  });

  it('takes the first known Kp as the baseline', () => {
    expect(evaluateChecks(PRO, [{...VISIBLE, liveKp: null}, VISIBLE])).toEqual(['VISIBLE', null]);
  });

  it('fires again after the verdict fell to None', () => {
    expect(evaluateChecks(PRO, [VISIBLE, NONE, VISIBLE])).toEqual(['VISIBLE', null, 'VISIBLE']);
  });

  it('fires once for a verdict that hovers at the threshold', () => {
    expect(evaluateChecks(PRO, [VISIBLE, POSSIBLE, VISIBLE, POSSIBLE, POSSIBLE, VISIBLE]).filter(Boolean)).toEqual([
      'VISIBLE',
    ]);
  });

  it('fires again after 30 minutes below the level', () => {
    expect(evaluateChecks(PRO, [VISIBLE, POSSIBLE, POSSIBLE, POSSIBLE, VISIBLE]).at(-1)).toBe('VISIBLE');
  });

  it('does not count missing data as a falling edge', () => {
    expect(evaluateChecks(PRO, [VISIBLE, UNKNOWN, UNKNOWN, UNKNOWN, VISIBLE]).at(-1)).toBeNull();
  });

  it('fires again at a new location', () => {
    expect(evaluateChecks(PRO, [VISIBLE, {...VISIBLE, locationId: 'cabin'}])).toEqual(['VISIBLE', 'VISIBLE']);
  });
});

describe('custom threshold', () => {
  it('replaces the automatic Visible condition', () => {
    expect(evaluateChecks({...PRO, customKp: 5}, [VISIBLE, {...NONE, liveKp: 5}])).toEqual([null, 'VISIBLE']);
  });

  it('fires once for a Kp that hovers at the threshold under a None verdict', () => {
    expect(evaluateChecks({...PRO, customKp: 4}, [NONE, {...NONE, liveKp: 3.67}, NONE])).toEqual([
      'VISIBLE',
      null,
      null,
    ]);
  });

  it('does not fire in daylight', () => {
    expect(evaluateChecks({...PRO, customKp: 3}, [{...NONE, isDark: false}])).toEqual([null]);
  });

  it('leaves GO to the verdict', () => {
    expect(evaluateChecks({...PRO, customKp: 9}, [OVERHEAD])).toEqual(['GO']);
  });
});

describe('suppression', () => {
  it.each([
    [74, 'VISIBLE'],
    [75, 'VISIBLE cloud'],
    [null, 'VISIBLE'],
  ])('with cloud cover %s logs "%s"', (cloudTotal, expectedEvent) => {
    expect(evaluateChecks(FREE, [{...VISIBLE, cloudTotal}])).toEqual([expectedEvent]);
  });

  it.each([
    ['cloud', {cloudTotal: 90}],
    ['refused', {canNotify: false}],
  ])('logs the reason "%s" once and fires when it ends', (reason, changes) => {
    expect(evaluateChecks(FREE, [{...VISIBLE, ...changes}, {...VISIBLE, ...changes}, VISIBLE])).toEqual([
      `VISIBLE ${reason}`,
      null,
      'VISIBLE',
    ]);
  });
});

describe('quiet hours', () => {
  const settings = {...PRO, quietHours: {start: '21:00', end: '22:30'}};

  it('delivers silently, and sounds once when they end', () => {
    expect(evaluateChecks(settings, [OVERHEAD, OVERHEAD, OVERHEAD, OVERHEAD])).toEqual(['GO silent', null, 'GO', null]);
  });

  it('does not sound afterwards for a level that no longer holds', () => {
    expect(evaluateChecks(settings, [VISIBLE, VISIBLE, POSSIBLE])).toEqual(['VISIBLE silent', null, null]);
  });
});
