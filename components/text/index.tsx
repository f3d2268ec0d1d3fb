import type {ReactNode} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';

import {type ColorToken, PALETTE} from 'theme/colors';
import {FONT_FAMILIES, type FontWeight, TEXT_VARIANTS, type TextVariant} from 'theme/typography';

export interface StyledTextProps extends TextProps {
  color?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

function createTextComponent(variant: TextVariant, defaultColor: ColorToken): (props: StyledTextProps) => ReactNode {
  return function StyledText({color = defaultColor, weight = variant.weight, align, style, ...textProps}) {
    const variantStyle: TextStyle = {
      color: PALETTE[color],
      fontFamily: FONT_FAMILIES[weight],
      fontSize: variant.fontSize,
      lineHeight: variant.lineHeight,
      textAlign: align,
      // Text wraps inside a row instead of overflowing it.
      flexShrink: 1,
    };
    return <Text maxFontSizeMultiplier={variant.maxScale} {...textProps} style={[variantStyle, style]} />;
  };
}

export const VerdictText = createTextComponent(TEXT_VARIANTS.verdict, 'text');
export const DisplayText = createTextComponent(TEXT_VARIANTS.display, 'text');
export const TitleText = createTextComponent(TEXT_VARIANTS.title, 'text');
export const HeadingText = createTextComponent(TEXT_VARIANTS.heading, 'text');
export const BodyText = createTextComponent(TEXT_VARIANTS.body, 'text');
export const SecondaryText = createTextComponent(TEXT_VARIANTS.secondary, 'text.muted');
export const CaptionText = createTextComponent(TEXT_VARIANTS.caption, 'text.muted');
