import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {Badge} from 'components/content/Badge';
import {Card} from 'components/content/Card';
import {Column, TouchTarget} from 'components/core';
import {BodyText, CaptionText} from 'components/text';
import {formatKp} from 'content/format';
import {type CalendarMonth, getUtcMonth} from 'domain/history/calendar';
import type {MeasuredDay} from 'domain/history/kpArchive';
import {getKpColor} from 'theme/colors';
import {CARD_PADDING, CONTROL_RADIUS} from 'theme/layout';
import {formatIsoDate} from 'utils/timeZone';

interface RecordStormsProps {
  storms: MeasuredDay[];
  onSelectMonth: (month: CalendarMonth) => void;
}

export function RecordStorms({storms, onSelectMonth}: RecordStormsProps): ReactNode {
  if (storms.length === 0) {
    return null;
  }
  const {maxKp} = storms[0];

  function renderStorm({date}: MeasuredDay): ReactNode {
    function handlePress(): void {
      onSelectMonth(getUtcMonth(Date.parse(date)));
    }

    return (
      <TouchTarget
        key={date}
        aria-label={`Show the storm of ${formatIsoDate(date, 'd MMMM yyyy')}`}
        onPress={handlePress}>
        <Column
          background="surface.raised"
          radius={CONTROL_RADIUS}
          paddingHorizontal={16}
          paddingVertical={10}
          align="center">
          <BodyText weight="black">{formatIsoDate(date, 'yyyy')}</BodyText>
          <CaptionText>{formatIsoDate(date, 'd MMM')}</CaptionText>
        </Column>
      </TouchTarget>
    );
  }

  return (
    <Card title="Strongest on record" accessory={<Badge label={`Kp ${formatKp(maxKp)}`} color={getKpColor(maxKp)} />}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{marginHorizontal: -CARD_PADDING}}
        contentContainerStyle={{gap: 8, paddingHorizontal: CARD_PADDING}}>
        {storms.map(renderStorm)}
      </ScrollView>
    </Card>
  );
}
