import type {Theme} from '@react-navigation/native';

import {PALETTE} from 'theme/colors';
import {FONT_FAMILIES} from 'theme/typography';

export const NAVIGATION_THEME: Theme = {
  dark: true,
  colors: {
    primary: PALETTE.accent,
    background: PALETTE.background,
    card: PALETTE.background,
    text: PALETTE.text,
    border: PALETTE.divider,
    notification: PALETTE.error,
  },
  fonts: {
    regular: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
    medium: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
    bold: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
    heavy: {fontFamily: FONT_FAMILIES.black, fontWeight: 'normal'},
  },
};
