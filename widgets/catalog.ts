import {DEEP_LINKS} from 'routes';

/** The WidgetKit kinds and the Android receiver class names. Renaming one removes it from users' home screens. */
export const WIDGET_KINDS = ['LiveConditions', 'AuroraOval', 'KpForecast', 'CloudCover'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

interface WidgetDescriptor {
  name: string;
  description: string;
  /** The deep link that a tap opens. */
  url: string;
}

export const WIDGET_CATALOG: Record<WidgetKind, WidgetDescriptor> = {
  LiveConditions: {
    name: 'Live conditions',
    description: 'Whether to go outside, and where to look.',
    url: DEEP_LINKS.now,
  },
  AuroraOval: {
    name: 'Aurora oval',
    description: 'Where the aurora is, and how strong.',
    url: DEEP_LINKS.map,
  },
  KpForecast: {
    name: 'Kp forecast',
    description: 'When activity peaks in the nights ahead.',
    url: DEEP_LINKS.forecast,
  },
  CloudCover: {
    name: 'Cloud cover',
    description: 'When your sky is clear, hour by hour.',
    url: DEEP_LINKS.cloudForecast,
  },
};
