import {describePressure} from 'content/substorm/pressure';

it.each([
  [null, 'No data', 'Wind speed or density is missing'],
  [0, 'Low', 'Under half the usual level'],
  [2, 'Normal', 'Close to the usual level'],
  [4, 'Raised', 'About twice the usual level'],
  [40, 'Very high', 'About 20 times the usual level'],
])('a pressure of %s nPa is "%s"', (pressureNpa, level, note) => {
  expect(describePressure(pressureNpa)).toMatchObject({level, note});
});
