import {computeGLevel, isKpAtLeast} from 'domain/kp';

it.each([
  [4.33, 0],
  [4.667, 1],
  [4.67, 1],
  [5.67, 2],
  [6.67, 3],
  [7.67, 4],
  [8.67, 4],
  [9, 5],
])('Kp %d is G%d', (kp, expectedLevel) => {
  expect(computeGLevel(kp)).toBe(expectedLevel);
});

it('treats two spellings of one third as equal', () => {
  expect(isKpAtLeast(4.33, 13 / 3)).toBe(true);
});
