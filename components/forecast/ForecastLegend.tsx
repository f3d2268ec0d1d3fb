import type {ReactNode} from 'react';
import Svg, {Circle, Line, Rect} from 'react-native-svg';

import {CloudCell} from 'components/charts/CloudCell';
import {OpenMeteoLink} from 'components/content/OpenMeteoLink';
import {Column, Row} from 'components/core';
import {CaptionText} from 'components/text';
import {formatKp, formatThresholdKp} from 'content/format';
import {useConditions} from 'hooks/useConditions';
import {PALETTE} from 'theme/colors';

const SWATCH_SIZE = 12;
const BAR_SWATCH = {x: 2, y: 0.5, width: 8, height: 11, rx: 2, stroke: PALETTE['text.muted']};

interface LegendEntryProps {
  label: string;
  /** SVG elements within SWATCH_SIZE. */
  children: ReactNode;
}

function LegendEntry({label, children}: LegendEntryProps): ReactNode {
  return (
    <Row aria-hidden gap={5}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        {children}
      </Svg>
      <CaptionText color="text.stale">{label}</CaptionText>
    </Row>
  );
}

export function ForecastLegend(): ReactNode {
  const {observer, liveKp} = useConditions().conditions;
  return (
    <Row wrap gap={6} style={{columnGap: 14}}>
      <LegendEntry label="Observed">
        <Rect {...BAR_SWATCH} fill="none" />
      </LegendEntry>
      <LegendEntry label="Forecast">
        <Rect {...BAR_SWATCH} fill={BAR_SWATCH.stroke} />
      </LegendEntry>
      {observer.visibleKp !== null && (
        <LegendEntry label={`Visible here from ${formatThresholdKp(observer.visibleKp)}`}>
          <Line x1={0} x2={SWATCH_SIZE} y1={6.5} y2={6.5} stroke={PALETTE.text} strokeDasharray="3 1.5" />
        </LegendEntry>
      )}
      {liveKp && (
        <LegendEntry label={`Live Kp ${formatKp(liveKp.value)}`}>
          <Circle cx={6} cy={6} r={4} fill={PALETTE.text} />
        </LegendEntry>
      )}
      <LegendEntry label="Clear to cloudy">
        {[10, 50, 100].map((cloudTotal, index) => (
          <CloudCell key={cloudTotal} x={4 * index} y={0} width={3.4} height={SWATCH_SIZE} cloudTotal={cloudTotal} />
        ))}
      </LegendEntry>
      <Column style={{marginLeft: 'auto'}}>
        <OpenMeteoLink />
      </Column>
    </Row>
  );
}
