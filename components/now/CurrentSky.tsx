import {type ReactNode, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {Column} from 'components/core';
import {Sky} from 'components/sky/Sky';
import {computeMoon, computeSunAltitude} from 'domain/sky';
import {isVerdictAtLeast} from 'domain/verdict';
import {useConditions} from 'hooks/useConditions';
import {PALETTE} from 'theme/colors';

interface CurrentSkyProps {
  height: number;
}

/** Darkens bright aurora behind the status bar and the header, so that their text stays legible. */
function HeaderScrim(): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.3} stopColor={PALETTE.background} stopOpacity={0.45} />
          <Stop offset={0.55} stopColor={PALETTE.background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** The sky above the selected location, behind the top of its parent. */
export function CurrentSky({height}: CurrentSkyProps): ReactNode {
  const {observer, time, visibility, cloud} = useConditions().conditions;
  return (
    <Column style={{position: 'absolute', top: 0, left: 0, right: 0}}>
      <Sky
        height={height}
        verdict={visibility.verdict ?? 'None'}
        sunAltitude={computeSunAltitude(observer, time)}
        cloudTotal={cloud?.value.cloudTotal}
        moon={computeMoon(observer, time)}
        isSouthern={observer.lat < 0}
      />
      {isVerdictAtLeast(visibility.verdict, 'Visible') && <HeaderScrim />}
    </Column>
  );
}
