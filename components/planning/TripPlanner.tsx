import {type ReactNode, useMemo} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useWindowDimensions} from 'react-native';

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
import type {Trip} from 'domain/planning/trip';

/** With less room than this at the default text size, the date moves below the destination. */
const MIN_DESTINATION_WIDTH = 160;

interface TripPlannerProps {
  initialTrip: Trip;
  onChange: (trip: Trip) => void;
  /** When set, the destination and the start date are fixed, and their controls call this instead. */
  onLockedPress?: () => void;
}

/** The fields and cards of Planning. Place it in a column that has a gap. */
export function TripPlanner({initialTrip, onChange, onLockedPress}: TripPlannerProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const {control} = useForm({defaultValues: initialTrip});
  const {value: location, onChange: setLocation} = useController({control, name: 'location'}).field;
  const {value: schedule, onChange: setSchedule} = useController({control, name: 'schedule'}).field;
  const {firstNightDate, nightCount, nightIndex} = schedule;
  const nights = useMemo(
    () => computeStayNights(location, firstNightDate, nightCount),
    [location, firstNightDate, nightCount],
  );

  function handleLocationChange(newLocation: NamedLocation): void {
    setLocation(newLocation);
    onChange({location: newLocation, schedule});
  }

  function handleScheduleChange(newSchedule: Schedule): void {
    setSchedule(newSchedule);
    onChange({location, schedule: newSchedule});
  }

  return (
    <>
      <Row align="stretch" gap={8} wrap>
        <Column style={{flexGrow: 100, flexShrink: 1, flexBasis: MIN_DESTINATION_WIDTH * fontScale}}>
          <DestinationField value={location} onChange={handleLocationChange} onLockedPress={onLockedPress} />
        </Column>
        <Column style={{flexGrow: 1, flexShrink: 1}}>
          <DateTimeField
            location={location}
            value={schedule}
            onChange={handleScheduleChange}
            onLockedPress={onLockedPress}
          />
        </Column>
      </Row>
      <Simulation
        location={location}
        night={nights[nightIndex]}
        time={getScheduleTime(schedule, location.timeZone)}
        onSelectLocation={onLockedPress ?? handleLocationChange}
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
