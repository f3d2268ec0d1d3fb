import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {PlanningPreview} from 'components/planning/PlanningPreview';
import {TripPlanner} from 'components/planning/TripPlanner';
import {findTonight} from 'domain/night';
import {createSchedule} from 'domain/planning/schedule';
import {useConditions} from 'hooks/useConditions';
import {useIsPro} from 'hooks/useIsPro';

export function PlanningScreen(): ReactNode {
  const isPro = useIsPro();
  const {location, conditions} = useConditions();
  if (!isPro) {
    return (
      <Screen title="Planning" headerAccessory={<Badge icon="lock-closed" label="Pro" color="pro" />}>
        <PlanningPreview />
      </Screen>
    );
  }
  const tonight = findTonight(location, conditions.time, location.timeZone);
  return (
    <Screen title="Planning">
      <ScrollContent testID="planning-screen">
        <TripPlanner initialTrip={{location, schedule: createSchedule(tonight.date)}} />
      </ScrollContent>
    </Screen>
  );
}
