import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {RoundButton} from 'components/content/RoundButton';
import {Column, Row} from 'components/core';
import {RadioOption} from 'components/form/RadioOption';
import {MoonIcon} from 'components/sky/MoonIcon';
import {BodyText, CaptionText} from 'components/text';
import {composeNightLabel, composeStayTitle, formatDarkHours} from 'content/planning';
import type {NamedLocation} from 'domain/location';
import {changeNightCount, MAX_NIGHT_COUNT, MIN_NIGHT_COUNT, type Schedule} from 'domain/planning/schedule';
import type {StayNight} from 'domain/planning/stay';
import {useHasLargeText} from 'hooks/useHasLargeText';
import {useNow} from 'hooks/useNow';
import {formatIsoDate, getZonedDate} from 'utils/timeZone';

const MOON_RADIUS = 11;

interface StayCardProps {
  location: NamedLocation;
  nights: StayNight[];
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}

export function StayCard({location, nights, schedule, onChange}: StayCardProps): ReactNode {
  const today = getZonedDate(useNow(), location.timeZone);
  // Just under a quarter and a fifth, so that rounding cannot wrap the last column.
  const nightWidth = useHasLargeText() ? '24.9%' : '19.9%';
  const {nightCount} = schedule;

  function handleRemoveNight(): void {
    onChange(changeNightCount(schedule, nightCount - 1));
  }

  function handleAddNight(): void {
    onChange(changeNightCount(schedule, nightCount + 1));
  }

  function handleSelectNight(nightIndex: number): void {
    onChange({...schedule, nightIndex});
  }

  function renderNight(night: StayNight, nightIndex: number): ReactNode {
    const isSelected = nightIndex === schedule.nightIndex;

    return (
      <RadioOption
        key={night.date}
        value={nightIndex}
        isSelected={isSelected}
        aria-label={composeNightLabel(night)}
        onSelect={handleSelectNight}
        style={{width: nightWidth}}>
        <Column
          background={isSelected ? 'surface.raised' : 'surface'}
          radius={14}
          paddingVertical={9}
          gap={6}
          align="center">
          <CaptionText color={isSelected ? 'text' : 'text.muted'} weight={isSelected ? 'bold' : 'regular'} isCompact>
            {formatIsoDate(night.date, 'd MMM')}
          </CaptionText>
          <MoonIcon radius={MOON_RADIUS} moon={night.moon} isSouthern={location.lat < 0} />
          <BodyText
            weight="bold"
            color={night.darkness ? 'text' : 'text.muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            isCompact>
            {formatDarkHours(night)}
          </BodyText>
        </Column>
      </RadioOption>
    );
  }

  return (
    <Card gap={10} style={{paddingTop: 12, paddingBottom: 10}}>
      <Row gap={8}>
        <Column flex={1}>
          <BodyText role="heading" weight="bold">
            {composeStayTitle(schedule, today)}
          </BodyText>
          <CaptionText>Moon and dark hours</CaptionText>
        </Column>
        <RoundButton
          icon="remove"
          label="Remove a night"
          isFilled
          isDisabled={nightCount === MIN_NIGHT_COUNT}
          onPress={handleRemoveNight}
        />
        <RoundButton
          icon="add"
          label="Add a night"
          isFilled
          isDisabled={nightCount === MAX_NIGHT_COUNT}
          onPress={handleAddNight}
        />
      </Row>
      <Row role="radiogroup" aria-label="Simulated night" wrap style={{marginHorizontal: -6}}>
        {nights.map(renderNight)}
      </Row>
    </Card>
  );
}
