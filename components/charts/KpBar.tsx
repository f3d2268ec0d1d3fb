import type {ReactNode} from 'react';
import {Rect} from 'react-native-svg';

import type {ChartScale} from 'components/charts/kpScale';
import {getKpColor, PALETTE} from 'theme/colors';

/** Kp 0 keeps a visible bar, which distinguishes it from a gap. */
const MIN_HEIGHT = 2;
const OUTLINE_WIDTH = 1;

interface KpBarProps {
  x: number;
  width: number;
  kp: number;
  scaleKp: ChartScale;
  /** Draws a dim fill inside an outline, for a measured value among forecasts. */
  isOutlined?: boolean;
  isStale?: boolean;
}

/** A bar in the color of its G level. */
export function KpBar({x, width, kp, scaleKp, isOutlined = false, isStale = false}: KpBarProps): ReactNode {
  const color = PALETTE[isStale ? 'text.stale' : getKpColor(kp)];
  const height = Math.max(MIN_HEIGHT, scaleKp(0) - scaleKp(kp));
  const strokeWidth = isOutlined ? OUTLINE_WIDTH : 0;
  return (
    <Rect
      testID="kp-bar"
      x={x + strokeWidth / 2}
      y={scaleKp(0) - height + strokeWidth / 2}
      width={width - strokeWidth}
      height={height - strokeWidth}
      rx={Math.min(3, width / 3, height / 2)}
      fill={color}
      fillOpacity={isOutlined ? 0.22 : 1}
      stroke={color}
      strokeOpacity={0.75}
      strokeWidth={strokeWidth}
    />
  );
}
