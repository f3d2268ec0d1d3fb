import {describeControlLimit, formatExposure} from 'content/camera/controls';
import {FAKE_CAPABILITIES} from 'dev/fakes/camera/capabilities';
import {createCapturePlan} from 'domain/exposure/plan';
import {CONTROL_NAMES, PRESETS} from 'domain/exposure/request';

const LIMITED_CAMERA = {
  ...FAKE_CAPABILITIES.longShutterWithRaw,
  exposure: {durationS: {min: 0.001, max: 0.1}, iso: {min: 50, max: 800}},
};

function describeLimit(control, capabilities) {
  return describeControlLimit(
    control,
    PRESETS.Faint,
    createCapturePlan(PRESETS.Faint, capabilities, null),
    capabilities,
  );
}

it.each([
  [9.99, '10 s'],
  [0.7, '0.7 s'],
  [1 / 8, '1/8 s'],
  [null, 'Auto'],
])('formats an exposure of %s as %s', (durationS, expectedText) => {
  expect(formatExposure(durationS)).toBe(expectedText);
});

it.each([
  ['exposureS', 'This camera can collect 6 s at most.'],
  ['iso', 'This camera stops at ISO 800.'],
  ['whiteBalanceK', 'Approximate: this phone uses its nearest setting.'],
])('explains the limit of %s', (control, expectedText) => {
  expect(describeLimit(control, LIMITED_CAMERA)).toBe(expectedText);
});

it.each(CONTROL_NAMES)('names no limit for %s when the camera follows the request', control => {
  expect(describeLimit(control, FAKE_CAPABILITIES.oneSecondShutter)).toBeNull();
});
