import type {ReactNode} from 'react';
import {Line} from 'react-native-svg';

import {PALETTE} from 'theme/colors';

interface NowMarkerProps {
  x: number;
  top: number;
  bottom: number;
}

/** A vertical line at the present. */
export function NowMarker({x, top, bottom}: NowMarkerProps): ReactNode {
  return <Line x1={x} x2={x} y1={top} y2={bottom} stroke={PALETTE.text} strokeWidth={1.5} strokeLinecap="round" />;
}
