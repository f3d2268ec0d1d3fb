import {computeModelProbability, findNearestCell, getCellIndex} from 'domain/oval';

it.each([
  {kp: 3, correctedLat: 65, magneticLocalTime: 23, expected: 34.4},
  {kp: 5, correctedLat: 58, magneticLocalTime: 2, expected: 12.3},
  {kp: 5, correctedLat: -58, magneticLocalTime: 2, expected: 12.3},
  {kp: 9, correctedLat: 62, magneticLocalTime: 23, expected: 100},
])('models $expected at Kp $kp and latitude $correctedLat', ({kp, correctedLat, magneticLocalTime, expected}) => {
  expect(computeModelProbability(kp, correctedLat, magneticLocalTime)).toBeCloseTo(expected, 1);
});

it('addresses a western longitude as an eastern one', () => {
  expect(findNearestCell({lat: 55.95, lon: -3.19}).index).toBe(getCellIndex(56, 357));
});
