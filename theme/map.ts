import {scaleLinear} from 'd3-scale';
import tinycolor from 'tinycolor2';

import {BAND_THRESHOLDS} from 'domain/map/bands';
import {PALETTE} from 'theme/colors';

interface BandStyle {
  color: string;
  /** Bands are nested, so each is drawn over all the lower ones. */
  opacity: number;
}

/** One per entry of BAND_THRESHOLDS. */
export const BAND_STYLES: BandStyle[] = [
  {color: '#1C6E62', opacity: 0.5},
  {color: '#2BA07F', opacity: 0.5},
  {color: PALETTE['verdict.visible'], opacity: 0.55},
  {color: PALETTE.warning, opacity: 0.86},
  {color: PALETTE['verdict.overhead'], opacity: 0.9},
];

const STALE_BAND_STYLES: BandStyle[] = ['#3A445B', '#515C76', '#6A7691', '#8490AA', '#AAB5CC'].map(color => ({
  color,
  opacity: 0.55,
}));

export const MAP_COLORS = {
  ocean: '#0A1020',
  /** Translucent, because land is drawn over the bands. */
  land: 'rgba(170, 195, 255, 0.11)',
  coastline: 'rgba(215, 226, 255, 0.26)',
  border: 'rgba(190, 208, 245, 0.14)',
  graticule: 'rgba(190, 208, 245, 0.07)',
  daySide: 'rgba(120, 160, 235, 0.11)',
  viewRange: 'rgba(242, 245, 251, 0.75)',
  pin: PALETTE['verdict.possible'],
  pinOutline: PALETTE.text,
} as const;

/** Google Maps only. Apple Maps takes no custom colors. */
export const GOOGLE_MAP_STYLE = [
  {elementType: 'geometry', stylers: [{color: PALETTE['surface.raised']}]},
  {elementType: 'labels.text.fill', stylers: [{color: PALETTE['text.muted']}]},
  {elementType: 'labels.text.stroke', stylers: [{color: PALETTE.background}]},
  {featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{color: '#3A4668'}]},
  {featureType: 'poi', stylers: [{visibility: 'off'}]},
  {featureType: 'transit', stylers: [{visibility: 'off'}]},
  {featureType: 'road', elementType: 'geometry', stylers: [{color: PALETTE.divider}]},
  {featureType: 'road', elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
  {featureType: 'water', elementType: 'geometry', stylers: [{color: MAP_COLORS.ocean}]},
];

export function getBandStyles(isStale: boolean): BandStyle[] {
  return isStale ? STALE_BAND_STYLES : BAND_STYLES;
}

export function formatBandFill({color, opacity}: BandStyle): string {
  return tinycolor(color).setAlpha(opacity).toRgbString();
}

/** Returns a function from a probability to a color that blends the bands' colors, for the compass ring. */
export function createIntensityScale(isStale: boolean): (probability: number) => string {
  const bandColors = getBandStyles(isStale).map(style => style.color);
  return scaleLinear([0, ...BAND_THRESHOLDS], [PALETTE['surface.raised'], ...bandColors]).clamp(true);
}
