import {type ReactNode, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, ClipPath, Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';

import {Column, Icon, type IconName} from 'components/core';
import {type ColorToken, PALETTE} from 'theme/colors';
import {SKY_COLORS} from 'theme/sky';

const ILLUSTRATION_SIZE = 120;
const STARS = [
  {cx: 24, cy: 42, r: 1.1},
  {cx: 41, cy: 19, r: 0.8},
  {cx: 74, cy: 13, r: 1.2},
  {cx: 95, cy: 36, r: 0.9},
  {cx: 103, cy: 62, r: 1.1},
  {cx: 14, cy: 66, r: 0.7},
];

interface IllustrationProps {
  icon: IconName;
  color?: ColorToken;
}

/** A small night landscape with `icon` in its sky. */
export function Illustration({icon, color = 'accent'}: IllustrationProps): ReactNode {
  const glowId = useId();
  const clipId = useId();
  return (
    <Column aria-hidden align="center" style={{width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE, paddingTop: 31}}>
      <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={glowId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.25} stopColor={PALETTE[color]} stopOpacity={0} />
            <Stop offset={0.85} stopColor={PALETTE[color]} stopOpacity={0.4} />
          </LinearGradient>
          <ClipPath id={clipId}>
            <Circle cx={60} cy={60} r={59} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Circle cx={60} cy={60} r={60} fill={PALETTE['surface.raised']} />
          <Circle cx={60} cy={60} r={60} fill={`url(#${glowId})`} />
          {STARS.map(star => (
            <Circle key={star.cx} {...star} fill={SKY_COLORS.star} opacity={0.7} />
          ))}
          <Path d="M0 96L20 84L35 92L56 79L80 94L98 85L120 97V120H0Z" fill={SKY_COLORS.farRidge} />
        </G>
        <Circle cx={60} cy={60} r={59} fill="none" stroke={PALETTE.divider} />
      </Svg>
      <Icon name={icon} size={38} color={color} />
    </Column>
  );
}
