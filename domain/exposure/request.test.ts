import {findPreset, PRESETS, suggestPreset} from 'domain/exposure/request';

it.each([
  [null, 'Faint'],
  ['None', 'Faint'],
  ['Possible', 'Faint'],
  ['Visible', 'Active'],
  ['Overhead', 'Overhead'],
])('suggests for verdict %s the preset %s', (verdict, expectedPreset) => {
  expect(suggestPreset(verdict)).toBe(expectedPreset);
});

it('finds no preset after one setting changes', () => {
  expect(findPreset({...PRESETS.Active, whiteBalanceK: 4000})).toBeNull();
});
