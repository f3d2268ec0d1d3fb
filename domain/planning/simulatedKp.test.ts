import {KP_INTERVAL_MS} from 'domain/kp';
import {resolveSimulatedKp} from 'domain/planning/simulatedKp';
import {HOUR_MS} from 'utils/duration';

const TIME = Date.parse('2027-03-08T21:00Z');
const FORECAST = {value: [{time: TIME, kp: 6, observed: false}], updatedAt: TIME, isStale: false};

it('uses the forecast that covers the time', () => {
  expect(resolveSimulatedKp({kp: 2, overrideTime: null}, FORECAST, TIME)).toMatchObject({kp: 6, isForecast: true});
});

it('prefers a choice that was made for the same time', () => {
  expect(resolveSimulatedKp({kp: 2, overrideTime: TIME}, FORECAST, TIME)).toMatchObject({
    kp: 2,
    isForecast: false,
    forecast: {value: 6},
  });
});

it('returns to the forecast when the time changes', () => {
  expect(resolveSimulatedKp({kp: 2, overrideTime: TIME}, FORECAST, TIME + HOUR_MS).kp).toBe(6);
});

it.each([
  ['after the forecast ends', FORECAST],
  ['without a forecast', null],
])('uses the choice %s', (_description, forecast) => {
  expect(resolveSimulatedKp({kp: 2, overrideTime: null}, forecast, TIME + KP_INTERVAL_MS)).toEqual({
    kp: 2,
    forecast: null,
    isForecast: false,
  });
});
