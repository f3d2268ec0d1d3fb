import fc from 'fast-check';

import {FAKE_CAPABILITIES} from 'dev/fakes/camera/capabilities';
import {createCapturePlan, createPreviewSettings, MAX_FRAME_COUNT} from 'domain/exposure/plan';
import {PRESETS} from 'domain/exposure/request';
import {listStops} from 'domain/exposure/stops';

const {oneSecondShutter, longShutterWithRaw, noManualControl} = FAKE_CAPABILITIES;

function createCapabilities(maxDurationS, maxIso = 6400) {
  return {...oneSecondShutter, exposure: {durationS: {min: 0.001, max: maxDurationS}, iso: {min: 50, max: maxIso}}};
}

describe('createCapturePlan', () => {
  it('uses one native exposure when the shutter is long enough', () => {
    expect(createCapturePlan(PRESETS.Faint, longShutterWithRaw, null)).toEqual({
      frameCount: 1,
      sensor: {exposure: {durationS: 10, iso: 3200}, lensPosition: 1, whiteBalanceK: 3800},
    });
  });

  it.each([
    {maxDurationS: 1, frameCount: 10, durationS: 1},
    {maxDurationS: 0.999, frameCount: 10, durationS: 0.999},
    {maxDurationS: 8, frameCount: 2, durationS: 5},
    {maxDurationS: 0.1, frameCount: 60, durationS: 0.1},
  ])(
    'stacks $frameCount × $durationS s for 10 s at a limit of $maxDurationS s',
    ({maxDurationS, frameCount, durationS}) => {
      const plan = createCapturePlan(PRESETS.Faint, createCapabilities(maxDurationS), null);

      expect(plan).toMatchObject({frameCount, sensor: {exposure: {durationS}}});
    },
  );

  it('stacks automatic frames without manual control', () => {
    expect(createCapturePlan(PRESETS.Faint, noManualControl, 0.7)).toEqual({
      frameCount: 20,
      sensor: {exposure: null, lensPosition: null, whiteBalanceK: null},
    });
  });

  it.each([
    {focus: 'infinity', calibratedInfinity: null, expected: 0.8},
    {focus: 'infinity', calibratedInfinity: 0.74, expected: 0.74},
    {focus: 0, calibratedInfinity: 0.74, expected: 0},
  ])('maps focus $focus with calibration $calibratedInfinity to $expected', ({focus, calibratedInfinity, expected}) => {
    const plan = createCapturePlan({...PRESETS.Faint, focus}, oneSecondShutter, calibratedInfinity);

    expect(plan.sensor.lensPosition).toBe(expected);
  });

  it('never exceeds the limits of a camera', () => {
    const durationS = fc.double({min: 0.01, max: 30, noNaN: true});
    const iso = fc.integer({min: 100, max: 6400});
    const property = fc.property(
      fc.record({exposureS: durationS, iso}),
      durationS,
      iso,
      (request, maxDurationS, maxIso) => {
        const plan = createCapturePlan({...PRESETS.Faint, ...request}, createCapabilities(maxDurationS, maxIso), null);

        expect(plan.sensor.exposure.durationS).toBeLessThanOrEqual(maxDurationS);
        expect(plan.sensor.exposure.iso).toBeLessThanOrEqual(maxIso);
        expect(plan.frameCount).toBeLessThanOrEqual(MAX_FRAME_COUNT);
      },
    );

    fc.assert(property, {seed: 7});
  });
});

it('previews a long exposure at 1/8 s with a higher ISO', () => {
  const plan = createCapturePlan({...PRESETS.Overhead, iso: 200}, longShutterWithRaw, null);

  expect(createPreviewSettings(plan, longShutterWithRaw).exposure).toEqual({durationS: 1 / 8, iso: 1600});
});

it('ends the ISO stops at the maximum of the camera', () => {
  expect(listStops('iso', createCapabilities(1, 2200)).slice(-2)).toEqual([1600, 2200]);
});
