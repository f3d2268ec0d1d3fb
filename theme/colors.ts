import tinycolor from 'tinycolor2';

import {computeGLevel} from 'domain/kp';
import type {SubstormPhase} from 'domain/substorm';
import type {Verdict} from 'domain/verdict';

export const PALETTE = {
  background: '#070B16',
  surface: '#111829',
  'surface.raised': '#1B2439',
  'surface.tabBar': '#0B1120',
  divider: '#26314B',
  text: '#F2F5FB',
  'text.muted': '#AAB5CC',
  'text.stale': '#8490AA',
  'text.link': '#6CC4F5',
  accent: '#4BE8A5',
  warning: '#F7C65B',
  pro: '#F7C65B',
  error: '#FF7A7A',
  cloud: '#AAB5CC',
  moon: '#F3E3B5',
  'verdict.possible': '#6CC4F5',
  'verdict.visible': '#4BE8A5',
  'verdict.overhead': '#F27BD4',
  'storm.g0': '#3FB98A',
  'storm.g1': '#F7C65B',
  'storm.g2': '#FF9F5A',
  'storm.g3': '#FF7A7A',
  'storm.g4': '#F27BD4',
  'storm.g5': '#C9A0FF',
} as const;

export type ColorToken = keyof typeof PALETTE;

export const VERDICT_COLORS: Record<Verdict, ColorToken> = {
  None: 'text.muted',
  Possible: 'verdict.possible',
  Visible: 'verdict.visible',
  Overhead: 'verdict.overhead',
};

export const SUBSTORM_PHASE_COLORS: Record<SubstormPhase, ColorToken> = {
  Unknown: 'text.stale',
  Quiet: 'text.muted',
  Growth: 'warning',
  Onset: 'verdict.overhead',
  Expansion: 'verdict.visible',
  Recovery: 'verdict.possible',
};

/** Indexed by NOAA scale level. */
export const STORM_LEVEL_COLORS: ColorToken[] = [
  'storm.g0',
  'storm.g1',
  'storm.g2',
  'storm.g3',
  'storm.g4',
  'storm.g5',
];

export function getKpColor(kp: number): ColorToken {
  return STORM_LEVEL_COLORS[computeGLevel(kp)];
}

export function applyAlpha(token: ColorToken, alpha: number): string {
  return tinycolor(PALETTE[token]).setAlpha(alpha).toRgbString();
}
