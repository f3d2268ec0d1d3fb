import {scaleLinear} from 'd3-scale';
import tinycolor from 'tinycolor2';

import {applyAlpha, type ColorToken, PALETTE} from 'theme/colors';
import {BAND_STYLES, formatBandFill, MAP_COLORS} from 'theme/map';
import {SKY_COLORS, SKY_GRADIENTS} from 'theme/sky';

export const WIDGET_RADIUS = 22;

/** `#RRGGBBAA` colors. One is a solid color; several are an evenly spaced gradient from a shape's top to its bottom. */
export type Paint = string[];

function setAlpha(color: string, alpha: number): string {
  return tinycolor(color).setAlpha(alpha).toRgbString();
}

function createCurtainColors(peakAlpha: number, fringeColor: string): string[] {
  const stops: [color: string, alphas: number[]][] = [
    [SKY_COLORS.curtainTop, [0, 0.12, 0.24, 0.34, 0.38]],
    [SKY_COLORS.curtainMiddle, [0.34, 0.5]],
    [SKY_COLORS.curtainBase, [0.58, 0.82, 1]],
    [fringeColor, [0.65, 0]],
  ];
  return stops.flatMap(([color, alphas]) => alphas.map(alpha => setAlpha(color, alpha * peakAlpha)));
}

/** The paints that lie behind text. */
const BACKDROP_COLORS = {
  card: ['#16203A', '#0C1222'],
  darkHours: [applyAlpha('background', 0.75)],
  topScrim: [0.85, 0.62, 0].map(alpha => applyAlpha('background', alpha)),
  bottomScrim: [0, 0.8, 0.92].map(alpha => applyAlpha('background', alpha)),
  skyScrim: [0.4, 0.35, 0].map(alpha => applyAlpha('background', alpha)),
  overcastVeil: [setAlpha(SKY_COLORS.overcast, 0.7), setAlpha(SKY_COLORS.nightCloud, 0.8)],
  nightSky: SKY_GRADIENTS[0].colors,
  twilightSky: SKY_GRADIENTS[2].colors,
  daySky: SKY_GRADIENTS[4].colors,
  ridge: [SKY_COLORS.farRidge],
  star: [setAlpha(SKY_COLORS.star, 0.7)],
  faintCurtain: createCurtainColors(0.11, SKY_COLORS.curtainBase),
  curtain: createCurtainColors(0.26, SKY_COLORS.curtainBase),
  activeCurtain: createCurtainColors(0.32, SKY_COLORS.curtainFringe),
  atmosphere: [applyAlpha('verdict.possible', 0.09)],
  ocean: [MAP_COLORS.ocean],
  land: [setAlpha(MAP_COLORS.land, 0.27)],
  proTint: [applyAlpha('pro', 0.16)],
  accentTint: [applyAlpha('accent', 0.14)],
  farCloud: ['#5C6883'],
};

export type PaintName = ColorToken | keyof typeof BACKDROP_COLORS | `band${number}`;

/** Keyed by PaintName. */
export type Paints = Record<string, Paint>;

const FOREGROUND_COLORS = Object.fromEntries([
  ...Object.entries(PALETTE).map(([token, color]) => [token, [color]] as const),
  ...BAND_STYLES.map((style, index) => [`band${index}`, [formatBandFill(style)]] as const),
]);

/** The brightest stale backdrop, in percent of the way from the background to stale text. */
const STALE_BACKDROP_PERCENT = 40;

const scaleBrightness = scaleLinear(
  [PALETTE.background, PALETTE['text.stale']].map(color => tinycolor(color).getBrightness()),
  [0, 1],
).clamp(true);

function convertToGrey(color: tinycolor.Instance, maxPercent: number): tinycolor.Instance {
  const percent = maxPercent * scaleBrightness(color.getBrightness());
  return tinycolor.mix(PALETTE.background, PALETTE['text.stale'], percent).setAlpha(color.getAlpha());
}

function createPaints(
  colorsByName: Record<string, readonly string[]>,
  convertColor = (color: tinycolor.Instance): tinycolor.Instance => color,
): Paints {
  function createPaint(colors: readonly string[]): Paint {
    return colors.map(color => convertColor(tinycolor(color)).toHex8String().toUpperCase());
  }
  return Object.fromEntries(Object.entries(colorsByName).map(([name, colors]) => [name, createPaint(colors)]));
}

export const WIDGET_PAINTS = createPaints({...FOREGROUND_COLORS, ...BACKDROP_COLORS});

export const STALE_WIDGET_PAINTS: Paints = {
  ...createPaints(FOREGROUND_COLORS, color => convertToGrey(color, 100)),
  ...createPaints(BACKDROP_COLORS, color => convertToGrey(color, STALE_BACKDROP_PERCENT)),
};
