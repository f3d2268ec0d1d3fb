import {cross} from 'd3-array';
import tinycolor from 'tinycolor2';

import {PALETTE} from 'theme/colors';

const BACKGROUND_TOKENS = ['background', 'surface', 'surface.raised', 'surface.tabBar'];
const TEXT_TOKENS = Object.keys(PALETTE).filter(token => ![...BACKGROUND_TOKENS, 'divider'].includes(token));

it('gives every text color a contrast of 4.5 on every background', () => {
  const lowContrastPairs = cross(TEXT_TOKENS, BACKGROUND_TOKENS).filter(
    ([text, background]) => tinycolor.readability(PALETTE[text], PALETTE[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
