import type {ReactNode} from 'react';
import {Text, type TextProps, type TextStyle, useWindowDimensions} from 'react-native';

import {type ColorToken, PALETTE} from 'theme/colors';
import {computeTextScale, FONT_FAMILIES, type FontWeight, TEXT_VARIANTS, type TextVariant} from 'theme/typography';

interface StyledTextProps extends Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  color?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Limits growth with the system's text size, for text in a control, a badge or a fixed column. */
  isCompact?: boolean;
}

function createTextComponent(variant: TextVariant, defaultColor: ColorToken): (props: StyledTextProps) => ReactNode {
  return function StyledText({
    color = defaultColor,
    weight = variant.weight,
    align,
    isCompact = false,
    style,
    ...textProps
  }) {
    // The system's text size is applied here: on Android, maxFontSizeMultiplier does not limit the line height.
    const scale = computeTextScale(variant, useWindowDimensions().fontScale, isCompact);
    const variantStyle: TextStyle = {
      color: PALETTE[color],
      fontFamily: FONT_FAMILIES[weight],
      fontSize: scale * variant.fontSize,
      lineHeight: scale * variant.lineHeight,
      textAlign: align,
      // Text wraps inside a row instead of overflowing it.
      flexShrink: 1,
    };
    return <Text allowFontScaling={false} {...textProps} style={[variantStyle, style]} />;
  };
}

export const VerdictText = createTextComponent(TEXT_VARIANTS.verdict, 'text');
export const DisplayText = createTextComponent(TEXT_VARIANTS.display, 'text');
export const TitleText = createTextComponent(TEXT_VARIANTS.title, 'text');
export const HeadingText = createTextComponent(TEXT_VARIANTS.heading, 'text');
export const BodyText = createTextComponent(TEXT_VARIANTS.body, 'text');
export const SecondaryText = createTextComponent(TEXT_VARIANTS.secondary, 'text.muted');
export const CaptionText = createTextComponent(TEXT_VARIANTS.caption, 'text.muted');
