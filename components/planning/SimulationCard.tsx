import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {TextButton} from 'components/content/TextButton';
import {Column, Row} from 'components/core';
import {KpSlider} from 'components/form/KpSlider';
import {BodyText, CaptionText, SecondaryText, TitleText} from 'components/text';
import {formatKp} from 'content/format';
import {describeKpSource, describeNightSky, describeSimulation} from 'content/planning';
import type {NamedLocation} from 'domain/location';
import {getObserver} from 'domain/observer';
import type {SimulatedKp} from 'domain/planning/simulatedKp';
import type {StayNight} from 'domain/planning/stay';
import {computeVisibility} from 'domain/visibility';
import {useFormatter} from 'hooks/useFormatter';
import {VERDICT_COLORS} from 'theme/colors';
import {GAP, MIN_TOUCH_SIZE} from 'theme/layout';

interface SimulationCardProps {
  location: NamedLocation;
  night: StayNight;
  time: number;
  simulatedKp: SimulatedKp;
  onKpChange: (kp: number) => void;
  onForecastPress: () => void;
}

export function SimulationCard({
  location,
  night,
  time,
  simulatedKp,
  onKpChange,
  onForecastPress,
}: SimulationCardProps): ReactNode {
  const destinationFormatter = useFormatter(location.timeZone);
  const deviceFormatter = useFormatter();
  const {kp, forecast, isForecast} = simulatedKp;
  const observer = getObserver(location);
  const visibility = computeVisibility({observer, time, kp});
  const verdict = visibility.verdict ?? 'None';
  const isStale = isForecast && forecast?.isStale;

  return (
    <Card gap={0} style={{paddingBottom: 4}}>
      <Row justify="space-between" align="baseline" wrap style={{columnGap: GAP}}>
        <TitleText role="heading" color={isStale ? 'text.stale' : VERDICT_COLORS[verdict]}>
          {verdict}
        </TitleText>
        <BodyText weight="bold" color={isStale ? 'text.stale' : 'text'} isCompact>{`at Kp ${formatKp(kp)}`}</BodyText>
      </Row>
      <KpSlider label="Simulated Kp" value={kp} onChange={onKpChange} />
      <Column gap={2}>
        <SecondaryText color="text">{describeSimulation(visibility, kp, observer.visibleKp)}</SecondaryText>
        <SecondaryText>{describeNightSky(night, destinationFormatter)}</SecondaryText>
      </Column>
      <Row justify="space-between" gap={GAP} style={{minHeight: MIN_TOUCH_SIZE}}>
        <Column flex={1} paddingVertical={8}>
          <CaptionText>{describeKpSource(simulatedKp, deviceFormatter)}</CaptionText>
        </Column>
        {forecast && !isForecast && <TextButton label="Use forecast" onPress={onForecastPress} />}
      </Row>
    </Card>
  );
}
