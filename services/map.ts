import type {ComponentType} from 'react';

import type {OvalBands} from 'domain/map/bands';
import type {Hemisphere} from 'domain/map/projection';
import type {MapInsets} from 'domain/map/viewport';
import type {Coordinates} from 'domain/sphere';

export interface HeadingReading {
  /** Clockwise from the north that `reference` names, in [0, 360). */
  degrees: number;
  reference: 'true' | 'magnetic';
  /** False when the sensor needs calibration. */
  isAccurate: boolean;
}

/** Receives null when the device cannot measure a heading. */
export type HeadingListener = (reading: HeadingReading | null) => void;

export interface HeadingService {
  /** Starts the sensors. Returns the function that stops them. */
  subscribeToHeading(listener: HeadingListener): () => void;
}

export interface HapticsService {
  playTick(): void;
}

export interface NativeMapProps {
  getOval: (hemisphere: Hemisphere) => OvalBands;
  /** Changes whenever the result of `getOval` does. */
  ovalKey: string;
  /** Positions the day side. */
  time: number;
  pin: Coordinates;
  /** Describes the map to screen readers. */
  label: string;
  insets: MapInsets;
  isStale: boolean;
  /** The map returns to the pin when this changes. */
  recenterCount: number;
}

export interface MapAdapters {
  heading: HeadingService;
  haptics: HapticsService;
  /** Null where no base map can be mounted. The polar map is then the only map. */
  NativeMap: ComponentType<NativeMapProps> | null;
}
