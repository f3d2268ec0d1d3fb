import Ionicons from '@expo/vector-icons/Ionicons';
import type {ReactNode} from 'react';

import {type ColorToken, PALETTE} from 'theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({name, size = 20, color = 'text'}: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={PALETTE[color]} aria-hidden />;
}
