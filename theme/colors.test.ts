import {getKpColor} from 'theme/colors';

it.each([
  [4.67, 'storm.g1'],
  [8.67, 'storm.g4'],
])('draws Kp %d in %s', (kp, expectedColor) => {
  expect(getKpColor(kp)).toBe(expectedColor);
});
