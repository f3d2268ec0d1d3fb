import type {ReactNode} from 'react';
import Svg, {G} from 'react-native-svg';

import type {Viewport} from 'domain/map/viewport';

/** A layer extends this many points beyond each edge of the map, so that a pan uncovers no blank area. */
const OVERSCAN = 80;

export interface PolarLayerLayout {
  width: number;
  height: number;
  viewport: Viewport;
  rotation: number;
}

interface PolarLayerProps extends PolarLayerLayout {
  /** SVG elements in the coordinates of the polar plane. */
  children: ReactNode;
}

/** Each layer is its own Svg, because a change to any element repaints the whole Svg. */
export function PolarLayer({width, height, viewport, rotation, children}: PolarLayerProps): ReactNode {
  const poleX = OVERSCAN + width / 2 + viewport.x;
  const poleY = OVERSCAN + height / 2 + viewport.y;
  return (
    <Svg
      width={width + 2 * OVERSCAN}
      height={height + 2 * OVERSCAN}
      style={{position: 'absolute', left: -OVERSCAN, top: -OVERSCAN}}>
      <G transform={`translate(${poleX} ${poleY}) scale(${viewport.scale}) rotate(${rotation})`}>{children}</G>
    </Svg>
  );
}
