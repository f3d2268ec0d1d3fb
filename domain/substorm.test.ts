import {range} from 'd3-array';

import {createCurve} from 'dev/activity';
import {detectSubstorm} from 'domain/substorm';
import {MINUTE_MS} from 'utils/duration';

/** Local midnight at GOES-19, and 19:52 at GOES-18. */
const NIGHTSIDE_ORIGIN = Date.parse('2026-10-06T05:00Z');
const DAYSIDE_ORIGIN = Date.parse('2026-10-06T18:00Z');

const getFallingHp = minute => 60 - 0.1 * minute;
/** Falls until minute -1, and is 15 nT higher from minute 0. */
// prettier-ignore
const getOnsetHp = createCurve([[-180, 90], [-1, 60], [0, 75]]);

/** Returns Bz that is -8 nT from `firstMinute` to `lastMinute`, and north otherwise. */
function createSouthwardBz(firstMinute, lastMinute = Infinity) {
  return minute => (minute >= firstMinute && minute <= lastMinute ? -8 : 2);
}

/** Removes the samples from `firstMinute` to `lastMinute`. */
function insertGap(getValue, firstMinute, lastMinute = Infinity) {
  return minute => (minute >= firstMinute && minute <= lastMinute ? null : getValue(minute));
}

/** Evaluates 1-minute series that end at `minute`. Minutes count from `origin`, and a null value omits the sample. */
function detectSubstormAt(
  minute,
  {getBz = createSouthwardBz(-30), getHp = getOnsetHp, satellites = {19: getHp}, origin = NIGHTSIDE_ORIGIN} = {},
) {
  const createSamples = (getValue, field) =>
    range(-180, minute + 1)
      .map(sampleMinute => ({time: origin + sampleMinute * MINUTE_MS, [field]: getValue(sampleMinute)}))
      .filter(sample => sample[field] !== null);
  const magnetometers = Object.entries(satellites).map(([satellite, getValue]) => ({
    satellite: Number(satellite),
    samples: createSamples(getValue, 'hp'),
  }));
  return detectSubstorm(createSamples(getBz, 'value'), magnetometers, origin + minute * MINUTE_MS);
}

describe('Growth', () => {
  it.each([
    [20, 'Quiet'],
    [21, 'Growth'],
  ])('%d minutes of southward Bz, counting both ends, are %s', (minuteCount, expectedPhase) => {
    expect(detectSubstormAt(0, {getBz: createSouthwardBz(1 - minuteCount), getHp: getFallingHp}).phase).toBe(
      expectedPhase,
    );
  });

  it.each([
    [-5, 'Quiet'],
    [-5.01, 'Growth'],
  ])('a steady Bz of %d nT is %s', (bz, expectedPhase) => {
    expect(detectSubstormAt(0, {getBz: () => bz, getHp: getFallingHp}).phase).toBe(expectedPhase);
  });

  it('needs falling Hp', () => {
    expect(detectSubstormAt(0, {getHp: () => 60}).phase).toBe('Quiet');
  });

  it('compares Hp with the sample 20 minutes earlier', () => {
    expect(detectSubstormAt(0, {getHp: minute => (minute === -20 ? 61 : 60)}).phase).toBe('Growth');
  });

  it('does not compare Hp with a sample from before a long gap', () => {
    expect(detectSubstormAt(0, {getHp: insertGap(getFallingHp, -80, -10)}).phase).toBe('Quiet');
  });

  it('restarts after one northward minute', () => {
    expect(detectSubstormAt(0, {getBz: minute => (minute === -10 ? 2 : -8)}).southwardMinutes).toBe(10);
  });

  it.each([
    [5, 'Growth'],
    [6, 'Quiet'],
  ])('after a %d-minute gap in Bz the phase is %s', (gapMinutes, expectedPhase) => {
    const getBz = insertGap(createSouthwardBz(-30), -15, -16 + gapMinutes);

    expect(detectSubstormAt(0, {getBz, getHp: getFallingHp}).phase).toBe(expectedPhase);
  });

  it.each([
    [25, 15],
    [40, 0],
    [90, 0],
  ])('after %d southward minutes etaMin is %d', (minuteCount, expectedEtaMin) => {
    expect(detectSubstormAt(0, {getBz: createSouthwardBz(1 - minuteCount), getHp: getFallingHp}).etaMin).toBe(
      expectedEtaMin,
    );
  });

  it('is the only phase with an etaMin', () => {
    expect([0, 10, 60, 120].map(minute => detectSubstormAt(minute).etaMin)).toEqual([null, null, null, null]);
  });
});

describe('Onset', () => {
  it.each([
    [10, 4, false],
    [10.1, 4, true],
    [11, 5, true],
    [11, 6, false],
  ])('a rise of %d nT in %d minutes: %s', (riseNt, riseMinutes, isOnset) => {
    // prettier-ignore
    const getHp = createCurve([[-180, 90], [-riseMinutes, 60], [0, 60 + riseNt]]);

    expect(detectSubstormAt(0, {getHp}).phase === 'Onset').toBe(isOnset);
  });

  it('is detected at negative Hp', () => {
    expect(detectSubstormAt(0, {getHp: minute => getOnsetHp(minute) - 150}).phase).toBe('Onset');
  });

  it('ignores a step across a gap of more than 5 minutes', () => {
    expect(detectSubstormAt(0, {getHp: insertGap(getOnsetHp, -5, -1)}).lastOnsetAt).toBeNull();
  });

  it('needs a preceding growth phase', () => {
    expect(detectSubstormAt(0, {getBz: () => 2}).phase).toBe('Quiet');
  });

  it.each([
    [60, 'Onset'],
    [61, 'Quiet'],
  ])('a rise %d minutes after the growth phase is %s', (delayMinutes, expectedPhase) => {
    expect(detectSubstormAt(0, {getBz: createSouthwardBz(-120, -delayMinutes)}).phase).toBe(expectedPhase);
  });

  it('is not detected on the day side', () => {
    expect(detectSubstormAt(0, {origin: DAYSIDE_ORIGIN}).lastOnsetAt).toBeNull();
  });

  it('is detected by the satellite that is not displayed', () => {
    const state = detectSubstormAt(0, {satellites: {18: getOnsetHp, 19: () => 80}});

    expect(state).toMatchObject({phase: 'Onset', magnetometer: {satellite: 19}});
  });

  it('is not repeated by a rise at the other satellite during Expansion', () => {
    const state = detectSubstormAt(10, {satellites: {18: minute => getOnsetHp(minute - 10), 19: getOnsetHp}});

    expect(state).toMatchObject({phase: 'Expansion', lastOnsetAt: NIGHTSIDE_ORIGIN});
  });

  it('is detected while the newest Bz is 10 minutes older than Hp', () => {
    expect(detectSubstormAt(0, {getBz: insertGap(createSouthwardBz(-40), -9)}).phase).toBe('Onset');
  });
});

describe('after an onset', () => {
  it.each([
    [5, 'Onset'],
    [6, 'Expansion'],
    [30, 'Expansion'],
    [31, 'Recovery'],
    [90, 'Recovery'],
    [91, 'Quiet'],
  ])('minute %d is %s', (minute, expectedPhase) => {
    expect(detectSubstormAt(minute).phase).toBe(expectedPhase);
  });

  const getHpWithSecondFall = minute => getOnsetHp(minute) - 0.1 * Math.max(0, minute - 40);

  it('the next Growth ends Recovery', () => {
    expect(detectSubstormAt(50, {getHp: getHpWithSecondFall}).phase).toBe('Growth');
  });

  it('Recovery does not resume when that Growth ends', () => {
    expect(detectSubstormAt(70, {getBz: createSouthwardBz(-30, 55), getHp: getHpWithSecondFall}).phase).toBe('Quiet');
  });
});

describe('missing data', () => {
  it('is Unknown without Bz', () => {
    expect(detectSubstormAt(0, {getBz: () => null})).toMatchObject({
      phase: 'Unknown',
      etaMin: null,
      southwardMinutes: null,
    });
  });

  it.each([
    [15, 'Growth'],
    [16, 'Unknown'],
  ])('Bz that is %d minutes old gives %s', (ageMinutes, expectedPhase) => {
    expect(detectSubstormAt(0, {getBz: insertGap(() => -8, 1 - ageMinutes), getHp: getFallingHp}).phase).toBe(
      expectedPhase,
    );
  });

  it('is Unknown without a magnetometer', () => {
    expect(detectSubstormAt(0, {satellites: {}})).toMatchObject({phase: 'Unknown', magnetometer: null});
  });

  it('is Unknown with a stale magnetometer, which is still displayed', () => {
    const state = detectSubstormAt(0, {getHp: insertGap(getFallingHp, -15)});

    expect(state).toMatchObject({phase: 'Unknown', magnetometer: {satellite: 19}});
  });
});

describe('satellites', () => {
  const satellites = {18: () => 80, 19: () => 80};

  it.each([
    ['2026-10-06T06:30Z', 19],
    ['2026-10-06T07:30Z', 18],
  ])('at %s GOES-%d is nearer to its midnight and is displayed', (isoTime, expectedSatellite) => {
    expect(detectSubstormAt(0, {satellites, origin: Date.parse(isoTime)}).magnetometer.satellite).toBe(
      expectedSatellite,
    );
  });

  it('a fresh series is displayed in place of a stale one', () => {
    expect(
      detectSubstormAt(0, {satellites: {...satellites, 19: insertGap(() => 80, -30)}}).magnetometer.satellite,
    ).toBe(18);
  });

  it('an unknown satellite is displayed but detects no onset', () => {
    const state = detectSubstormAt(0, {satellites: {20: getOnsetHp}});

    expect(state).toMatchObject({lastOnsetAt: null, magnetometer: {satellite: 20, rises: []}});
  });

  it('one rise without a growth phase is marked once', () => {
    expect(detectSubstormAt(20, {getBz: () => 2}).magnetometer.rises).toMatchObject([{time: NIGHTSIDE_ORIGIN}]);
  });

  it('nextNightsideAt is 18:00 local time at GOES-19 while both are on the day side', () => {
    expect(detectSubstormAt(0, {satellites, origin: DAYSIDE_ORIGIN}).nextNightsideAt).toBe(
      Date.parse('2026-10-06T23:00:48Z'),
    );
  });

  it('nextNightsideAt is null while only GOES-18 is on the night side', () => {
    expect(detectSubstormAt(0, {satellites, origin: Date.parse('2026-10-06T14:00Z')}).nextNightsideAt).toBeNull();
  });
});
