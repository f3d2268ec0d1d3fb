import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';

import {MeasuredWidth} from 'components/core';
import {AuroraCurtain, type CurtainShape} from 'components/sky/AuroraCurtain';
import {CloudLayer} from 'components/sky/CloudLayer';
import {MoonDisc} from 'components/sky/MoonDisc';
import {SkyBackdrop} from 'components/sky/SkyBackdrop';
import type {Moon} from 'domain/sky';
import type {Verdict} from 'domain/verdict';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {PALETTE} from 'theme/colors';
import {SKY_COLORS} from 'theme/sky';

/** The ridges are drawn in a box of 100 × RIDGE_HEIGHT and stretched to the sky's width. */
const RIDGE_HEIGHT = 60;
const FAR_RIDGE = 'M0 30L7 17L18 25L31 0L44 21L52 13L65 29L77 5L90 21L100 13V61H0Z';
const NEAR_RIDGE = 'M0 50L14 43L30 47L46 38L62 49L78 41L100 47V61H0Z';
const NIGHT_SUN_ALTITUDE = -30;

const CURTAINS: Record<Verdict, {shape: CurtainShape; opacity: number}[]> = {
  None: [],
  Possible: [{shape: {baseline: 0.84, slope: 0.02, rayLength: 0.36, phase: 2.2, driftSeconds: 14}, opacity: 0.42}],
  Visible: [
    {shape: {baseline: 0.55, slope: 0.2, rayLength: 0.46, phase: 5.2, driftSeconds: 11}, opacity: 1.15},
    {shape: {baseline: 0.7, slope: 0.08, rayLength: 0.22, phase: 0.9, driftSeconds: 8}, opacity: 0.85},
  ],
  Overhead: [
    {shape: {baseline: 0.34, slope: -0.14, rayLength: 0.4, phase: 3.4, driftSeconds: 7}, opacity: 0.6},
    {shape: {baseline: 0.56, slope: 0.2, rayLength: 0.5, phase: 5.2, driftSeconds: 6}, opacity: 1.3},
    {shape: {baseline: 0.73, slope: 0.08, rayLength: 0.28, phase: 0.9, driftSeconds: 5}, opacity: 1.05},
  ],
};

interface SkyProps {
  height: number;
  verdict: Verdict;
  sunAltitude?: number;
  cloudTotal?: number | null;
  moon?: Moon;
  isSouthern?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A picture of the conditions. Its lower edge merges into the screen's background. */
export function Sky({
  height,
  verdict,
  sunAltitude = NIGHT_SUN_ALTITUDE,
  cloudTotal,
  moon,
  isSouthern = false,
  style,
}: SkyProps): ReactNode {
  const isScreenActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  return (
    <MeasuredWidth aria-hidden style={[{height, overflow: 'hidden', pointerEvents: 'none'}, style]}>
      {width => (
        <>
          <SkyBackdrop width={width} height={height - 1} sunAltitude={Math.round(sunAltitude)} />
          {CURTAINS[verdict].map(({shape, opacity}) => (
            <AuroraCurtain
              key={shape.phase}
              width={width}
              height={height}
              shape={shape}
              opacity={opacity}
              hasFringe={verdict === 'Overhead'}
              isAnimated={isScreenActive && !isMotionReduced}
            />
          ))}
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {moon && moon.altitude > 0 && (
              <MoonDisc
                x={0.7 * width}
                y={(0.68 - moon.altitude / 200) * height}
                radius={13}
                moon={moon}
                isSouthern={isSouthern}
              />
            )}
            {typeof cloudTotal === 'number' && (
              <CloudLayer width={width} height={height} cloudTotal={cloudTotal} isDaytime={sunAltitude > 0} />
            )}
            <G transform={`translate(0 ${height - RIDGE_HEIGHT}) scale(${width / 100} 1)`}>
              <Path d={FAR_RIDGE} fill={SKY_COLORS.farRidge} />
              <Path d={NEAR_RIDGE} fill={PALETTE.background} />
            </G>
          </Svg>
        </>
      )}
    </MeasuredWidth>
  );
}
