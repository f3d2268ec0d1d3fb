import type {ColorToken} from 'theme/colors';

export const CHART_COLORS = {
  hp: 'text.link',
  hpRise: 'verdict.overhead',
  bzSouth: 'accent',
  bzNorth: 'text.stale',
  sun: 'warning',
  earth: 'text.link',
} satisfies Record<string, ColorToken>;
