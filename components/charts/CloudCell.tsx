import {scaleLinear} from 'd3-scale';
import type {ReactNode} from 'react';
import {Rect} from 'react-native-svg';

import {PALETTE} from 'theme/colors';

/** A clear hour stays faintly visible, which distinguishes it from an hour without a forecast. */
const getCloudOpacity = scaleLinear([0, 100], [0.1, 0.95]);

interface CloudCellProps {
  x: number;
  y: number;
  width: number;
  height: number;
  cloudTotal: number;
}

/** One hour of a cloud strip. Its opacity increases with `cloudTotal`. */
export function CloudCell({cloudTotal, ...bounds}: CloudCellProps): ReactNode {
  return (
    <Rect {...bounds} rx={Math.min(3, bounds.width / 3)} fill={PALETTE.cloud} opacity={getCloudOpacity(cloudTotal)} />
  );
}
