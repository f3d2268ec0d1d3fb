import type {ReactNode} from 'react';

import {Sparkline} from 'components/charts/Sparkline';
import {Row} from 'components/core';
import {ReadingCard} from 'components/now/ReadingCard';
import {CaptionText, SecondaryText, TitleText} from 'components/text';
import type {Measurement} from 'content/now/measurements';
import type {ForecastSection} from 'routes';

interface MeasurementCardProps {
  measurement: Measurement;
  section: ForecastSection;
  isOffline: boolean;
  footer?: ReactNode;
}

export function MeasurementCard({measurement, section, isOffline, footer}: MeasurementCardProps): ReactNode {
  const {label, explanation, reading, valueText, unit, note, isFavorable, trend} = measurement;
  const isStale = isOffline || reading === null || reading.isStale;
  const currentColor = isFavorable ? 'accent' : 'text.muted';
  const noteColor = isStale ? 'text.stale' : currentColor;
  const valueWithUnit = unit ? `${valueText} ${unit}` : valueText;
  return (
    <ReadingCard
      label={label}
      summary={reading ? `${valueWithUnit}. ${note}` : 'No data'}
      explanation={explanation}
      reading={reading}
      isStale={isStale}
      section={section}
      footer={footer}>
      <Row justify="space-between" gap={6}>
        <Row align="baseline" gap={3}>
          <TitleText color={isStale ? 'text.stale' : 'text'}>{valueText}</TitleText>
          {reading && unit && <CaptionText color={isStale ? 'text.stale' : 'text.muted'}>{unit}</CaptionText>}
        </Row>
        <Sparkline {...trend} color={noteColor} />
      </Row>
      <SecondaryText color={noteColor}>{note}</SecondaryText>
    </ReadingCard>
  );
}
