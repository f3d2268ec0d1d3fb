import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import type {Verdict} from 'domain/verdict';
import {VERDICT_COLORS} from 'theme/colors';

interface VerdictBadgeProps {
  verdict: Verdict | null;
  /** Replaces the name of `verdict`. */
  label?: string;
  isStale?: boolean;
}

export function VerdictBadge({verdict, label, isStale}: VerdictBadgeProps): ReactNode {
  const color = verdict === null || isStale ? 'text.stale' : VERDICT_COLORS[verdict];
  return <Badge label={label ?? verdict ?? 'Unknown'} color={color} />;
}
