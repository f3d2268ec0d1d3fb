import {type ReactNode, useMemo} from 'react';
import {useController, useForm} from 'react-hook-form';

import {Column, Row} from 'components/core';
import {DateTimeField} from 'components/planning/DateTimeField';
import {DestinationField} from 'components/planning/DestinationField';
import {NoDarknessCard} from 'components/planning/NoDarknessCard';
import {OddsCard} from 'components/planning/OddsCard';
import {Simulation} from 'components/planning/Simulation';
import {StayCard} from 'components/planning/StayCard';
import type {NamedLocation} from 'domain/location';
import {getScheduleTime, type Schedule} from 'domain/planning/schedule';
import {computeStayNights} from 'domain/planning/stay';
import {useHasLargeText} from 'hooks/useHasLargeText';

export interface Trip {
  location: NamedLocation;
  schedule: Schedule;
}

interface TripPlannerProps {
  initialTrip: Trip;
}

/** The fields and cards of Planning. Place it in a column that has a gap. */
export function TripPlanner({initialTrip}: TripPlannerProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const {control} = useForm({defaultValues: initialTrip});
  const {value: location, onChange: handleLocationChange} = useController({control, name: 'location'}).field;
  const {value: schedule, onChange: handleScheduleChange} = useController({control, name: 'schedule'}).field;
  const {firstNightDate, nightCount, nightIndex} = schedule;
  const nights = useMemo(
    () => computeStayNights(location, firstNightDate, nightCount),
    [location, firstNightDate, nightCount],
  );

  return (
    <>
      <Row gap={8} wrap>
        <Column style={{flexGrow: 1, flexBasis: hasLargeText ? '100%' : 0}}>
          <DestinationField value={location} onChange={handleLocationChange} />
        </Column>
        <Column style={{flexGrow: hasLargeText ? 1 : 0}}>
          <DateTimeField location={location} value={schedule} onChange={handleScheduleChange} />
        </Column>
      </Row>
      <Simulation
        location={location}
        night={nights[nightIndex]}
        time={getScheduleTime(schedule, location.timeZone)}
        onSelectLocation={handleLocationChange}
      />
      <StayCard location={location} nights={nights} schedule={schedule} onChange={handleScheduleChange} />
      {nights.some(night => night.darkness) ? (
        <OddsCard location={location} nights={nights} />
      ) : (
        <NoDarknessCard location={location} schedule={schedule} onChange={handleScheduleChange} />
      )}
    </>
  );
}
