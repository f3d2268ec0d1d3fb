import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {VerdictBadge} from 'components/content/VerdictBadge';
import type {Visibility} from 'domain/visibility';

interface VisibilityBadgeProps {
  visibility: Pick<Visibility, 'isDark' | 'verdict'>;
  isStale?: boolean;
}

/** The verdict, or "Daylight" when daylight forces it to None. */
export function VisibilityBadge({visibility, isStale}: VisibilityBadgeProps): ReactNode {
  return visibility.isDark ? (
    <VerdictBadge verdict={visibility.verdict} isStale={isStale} />
  ) : (
    <Badge label="Daylight" icon="sunny" color="text.muted" />
  );
}
