export const FONT_FAMILIES = {regular: 'Lato_400Regular', bold: 'Lato_700Bold', black: 'Lato_900Black'} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export interface TextVariant {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** The limit on the system's text size setting. Large text is already legible, so it grows less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  verdict: {fontSize: 48, lineHeight: 56, weight: 'black', maxScale: 1.2},
  display: {fontSize: 34, lineHeight: 40, weight: 'black', maxScale: 1.3},
  title: {fontSize: 28, lineHeight: 34, weight: 'black', maxScale: 1.4},
  heading: {fontSize: 20, lineHeight: 26, weight: 'bold', maxScale: 1.6},
  body: {fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2},
  secondary: {fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2},
  caption: {fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2},
} satisfies Record<string, TextVariant>;

const COMPACT_MAX_SCALE = 1.3;

/** Returns the system's `fontScale`, limited for `variant`. */
export function computeTextScale(variant: TextVariant, fontScale: number, isCompact: boolean): number {
  return Math.min(fontScale, variant.maxScale, isCompact ? COMPACT_MAX_SCALE : Infinity);
}
