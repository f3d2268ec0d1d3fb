import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {Skeleton} from 'components/content/Skeleton';
import {PlanningPreview} from 'components/planning/PlanningPreview';
import {TripPlanner} from 'components/planning/TripPlanner';
import {selectInitialTrip, type Trip} from 'domain/planning/trip';
import {useConditions} from 'hooks/useConditions';
import {useIsPro} from 'hooks/useIsPro';
import {useStore} from 'hooks/useStore';
import type {RootScreenProps} from 'routes';
import {PLANNING_STORE} from 'storage/planning';

const SKELETON = (
  <>
    <Skeleton height={56} />
    <Skeleton height={224} />
    <Skeleton height={184} />
  </>
);

export function PlanningScreen({navigation}: RootScreenProps<'planning'>): ReactNode {
  const isPro = useIsPro();
  const {location, conditions} = useConditions();
  const {status, value: planning, updateValue} = useStore(PLANNING_STORE);

  function handleTripChange(lastTrip: Trip): void {
    void updateValue(() => ({lastTrip}));
  }

  /** A purchase continues with `previewTrip`, unless an earlier subscription left a trip. */
  function handleUnlock(previewTrip: Trip): void {
    void updateValue(previous => (previous.lastTrip ? previous : {lastTrip: previewTrip}));
    navigation.navigate('paywall');
  }

  if (!isPro) {
    return (
      <Screen title="Planning" headerAccessory={<Badge icon="lock-closed" label="Pro" color="pro" />}>
        <PlanningPreview onUnlock={handleUnlock} />
      </Screen>
    );
  }
  const initialTrip = selectInitialTrip(planning.lastTrip, location, conditions.time);
  return (
    <Screen title="Planning">
      <ScrollContent testID="planning-screen">
        {status === 'loading' ? SKELETON : <TripPlanner initialTrip={initialTrip} onChange={handleTripChange} />}
      </ScrollContent>
    </Screen>
  );
}
