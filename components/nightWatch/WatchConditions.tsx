import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {Column, Row} from 'components/core';
import {DirectionDial} from 'components/nightWatch/DirectionDial';
import {RED_TEXT} from 'components/nightWatch/textStyles';
import {BodyText, CaptionText, TitleText, VerdictText} from 'components/text';
import {composeAdvice} from 'content/advice';
import {formatBz, formatKp} from 'content/format';
import {getFreshValue} from 'domain/freshness';
import {isVerdictAtLeast} from 'domain/verdict';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {clampValue} from 'utils/math';

/** The height of everything on the screen except the dial, at the default text size. */
const CONTENT_HEIGHT = 456;
const DIAL_SIZE = {min: 110, max: 240};

/** A red screen has no gray for a stale value, so such a value shows as missing. */
export function WatchConditions(): ReactNode {
  const {height, fontScale} = useWindowDimensions();
  const {location, conditions} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const {verdict, view} = conditions.visibility;
  const readings = [
    {label: 'Bz, nT', value: formatBz(getFreshValue(conditions.bz))},
    {label: 'Live Kp', value: formatKp(getFreshValue(conditions.liveKp))},
    {label: `Wind, ${formatter.speedUnit}`, value: formatter.formatSpeed(getFreshValue(conditions.windSpeed))},
  ];
  return (
    <Column align="center" justify="space-evenly" gap={8} style={{flexGrow: 1}}>
      <DirectionDial
        size={clampValue(height - CONTENT_HEIGHT * fontScale, DIAL_SIZE.min, DIAL_SIZE.max)}
        view={isVerdictAtLeast(verdict, 'Possible') ? view : null}
      />
      <Column>
        <VerdictText role="heading" align="center" style={RED_TEXT.primary}>
          {verdict ?? 'Unknown'}
        </VerdictText>
        <BodyText align="center" style={RED_TEXT.muted}>
          {composeAdvice(conditions, location.timeZone, formatter)}
        </BodyText>
      </Column>
      <Row align="flex-start" style={{alignSelf: 'stretch'}}>
        {readings.map(({label, value}) => (
          <Column key={label} accessible flex={1}>
            <TitleText weight="regular" align="center" style={RED_TEXT.primary}>
              {value}
            </TitleText>
            <CaptionText align="center" style={RED_TEXT.muted}>
              {label}
            </CaptionText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
