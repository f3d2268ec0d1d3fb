import type {ReactNode} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';

import {type ColorToken, PALETTE} from 'theme/colors';
import {createCompactVariant, FONT_FAMILIES, type FontWeight, TEXT_VARIANTS, type TextVariant} from 'theme/typography';

interface StyledTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  color?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Limits growth with the system's text size, for text in a control, a badge or a fixed column. */
  isCompact?: boolean;
}

function createTextComponent(
  baseVariant: TextVariant,
  defaultColor: ColorToken,
): (props: StyledTextProps) => ReactNode {
  return function StyledText({
    color = defaultColor,
    weight = baseVariant.weight,
    align,
    isCompact,
    style,
    ...textProps
  }) {
    const variant = isCompact ? createCompactVariant(baseVariant) : baseVariant;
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
