import {type ReactNode, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActionButton} from 'components/content/ActionButton';
import {Notice} from 'components/content/Notice';
import {ScrollContent} from 'components/content/ScrollContent';
import {Column, Separator} from 'components/core';
import {TripPlanner} from 'components/planning/TripPlanner';
import type {NamedLocation} from 'domain/location';
import {createSchedule} from 'domain/planning/schedule';
import type {Trip} from 'domain/planning/trip';
import {useNow} from 'hooks/useNow';
import {GAP, SCREEN_MARGIN} from 'theme/layout';

const EXAMPLE_LOCATION: NamedLocation = {
  name: 'Tromsø',
  region: 'Troms, Norway',
  lat: 69.65,
  lon: 18.96,
  timeZone: 'Europe/Oslo',
  distantTown: null,
};
const EXAMPLE_MONTH_AND_DAY = '03-06';

interface PlanningPreviewProps {
  onUnlock: (trip: Trip) => void;
}

/** A stay in the coming March, so that the example has dark nights in any season. */
function createExampleTrip(currentTime: number): Trip {
  const currentYear = new Date(currentTime).getUTCFullYear();
  const year = currentTime < Date.parse(`${currentYear}-${EXAMPLE_MONTH_AND_DAY}`) ? currentYear : currentYear + 1;
  return {location: EXAMPLE_LOCATION, schedule: {...createSchedule(`${year}-${EXAMPLE_MONTH_AND_DAY}`), nightIndex: 2}};
}

/** The real planner with an example trip. The controls of its destination and date call `onUnlock`. */
export function PlanningPreview({onUnlock}: PlanningPreviewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [trip, setTrip] = useState(createExampleTrip(useNow()));

  function handleUnlock(): void {
    onUnlock(trip);
  }

  return (
    <>
      <ScrollContent contentContainerStyle={{paddingBottom: GAP}}>
        <Notice
          icon="sparkles"
          iconColor="pro"
          message="Try this example trip. With Pro, you choose any destination and date."
        />
        <TripPlanner initialTrip={trip} onChange={setTrip} onLockedPress={handleUnlock} />
      </ScrollContent>
      <Separator />
      <Column
        background="surface.tabBar"
        paddingHorizontal={SCREEN_MARGIN}
        style={{paddingTop: GAP, paddingBottom: Math.max(GAP, insets.bottom)}}>
        <ActionButton icon="lock-open-outline" label="Unlock with Pro" onPress={handleUnlock} />
      </Column>
    </>
  );
}
