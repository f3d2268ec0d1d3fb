import {describeWindInTransit} from 'content/forecast/windTransit';

it.each([
  [[-3, -8, 1, null], /^Mostly south/],
  [[3, 0, -1], /^Mostly north/],
  [[-3, 3], /^A mix/],
  [[null, null], /^No readings/],
])('describes segments with Bz %j as %s', (bzValues, expectedText) => {
  expect(describeWindInTransit({segments: bzValues.map(bz => ({bz}))})).toMatch(expectedText);
});
