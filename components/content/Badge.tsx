import type {ReactNode} from 'react';

import {Icon, type IconName, Row} from 'components/core';
import {SecondaryText} from 'components/text';
import type {Verdict} from 'domain/verdict';
import {applyAlpha, type ColorToken, VERDICT_COLORS} from 'theme/colors';

interface BadgeProps {
  label: string;
  color: ColorToken;
  icon?: IconName;
}

interface VerdictBadgeProps {
  verdict: Verdict | null;
  isStale?: boolean;
}

export function Badge({label, color, icon}: BadgeProps): ReactNode {
  // Stale text on its own tint would fall below a contrast of 4.5.
  const labelColor = color === 'text.stale' ? 'text.muted' : color;
  return (
    <Row
      radius={16}
      paddingHorizontal={11}
      paddingVertical={4}
      gap={4}
      style={{backgroundColor: applyAlpha(color, 0.15)}}>
      {icon && <Icon name={icon} size={13} color={labelColor} />}
      <SecondaryText color={labelColor} weight="bold" isCompact>
        {label}
      </SecondaryText>
    </Row>
  );
}

export function VerdictBadge({verdict, isStale}: VerdictBadgeProps): ReactNode {
  return (
    <Badge label={verdict ?? 'Unknown'} color={verdict === null || isStale ? 'text.stale' : VERDICT_COLORS[verdict]} />
  );
}
