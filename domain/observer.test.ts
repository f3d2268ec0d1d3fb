import {computeMagneticLocalTime, computeSunMagLon} from 'domain/geomagnetic';
import {createObserver} from 'domain/observer';
import {CALGARY, EDINBURGH, HOBART, MIAMI, TROMSO} from 'tests/coordinates';

describe.each([
  {name: 'Edinburgh', coordinates: EDINBURGH, magLat: 58.1, correctedLat: 53.2, tableKp: 4.93, visibleKp: 4.33},
  {name: 'Hobart', coordinates: HOBART, magLat: -49.7, correctedLat: -53.8, tableKp: 9, visibleKp: 4},
  {name: 'Calgary', coordinates: CALGARY, magLat: 57.5, correctedLat: 57.8, tableKp: 5.23, visibleKp: 2.33},
])('$name', expected => {
  it.each(['magLat', 'correctedLat', 'tableKp', 'visibleKp'])('has the reference %s', field => {
    expect(Math.abs(createObserver(expected.coordinates)[field] - expected[field])).toBeLessThan(0.1);
  });
});

it('has no visibleKp in Miami', () => {
  expect(createObserver(MIAMI).visibleKp).toBeNull();
});

it('has a visibleKp of at least 1 inside the oval', () => {
  expect(createObserver(TROMSO).visibleKp).toBe(1);
});

it.each([90, -90])('has finite coordinates at latitude %d', lat => {
  expect(Math.abs(createObserver({lat, lon: 180}).correctedLat)).toBeGreaterThan(70);
});

it('computes the reference magnetic local time', () => {
  const sunMagLon = computeSunMagLon(Date.parse('2024-10-10T22:00Z'));

  expect(computeMagneticLocalTime(createObserver(EDINBURGH).correctedLon, sunMagLon)).toBeCloseTo(22.35, 1);
});
