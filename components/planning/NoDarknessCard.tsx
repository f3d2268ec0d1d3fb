import {type ReactNode, useMemo} from 'react';

import {Card} from 'components/content/Card';
import {MessageView} from 'components/content/MessageView';
import type {NamedLocation} from 'domain/location';
import {findNextDarkDate} from 'domain/night';
import type {Schedule} from 'domain/planning/schedule';
import {formatIsoDate} from 'utils/timeZone';

interface NoDarknessCardProps {
  location: NamedLocation;
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}

/** Replaces the odds when no night of the stay gets dark. */
export function NoDarknessCard({location, schedule, onChange}: NoDarknessCardProps): ReactNode {
  const {firstNightDate} = schedule;
  const darkDate = useMemo(
    () => findNextDarkDate(location, firstNightDate, location.timeZone),
    [location, firstNightDate],
  );
  if (darkDate === null) {
    return null;
  }
  const darkSchedule = {...schedule, firstNightDate: darkDate, nightIndex: 0};

  function handlePress(): void {
    onChange(darkSchedule);
  }

  return (
    <Card padding={4}>
      <MessageView
        icon="sunny-outline"
        color="warning"
        title="Too light for aurora"
        message={`No night of this stay gets dark. Darkness returns on ${formatIsoDate(darkDate, 'd\u00a0MMMM')}.`}
        action={{label: 'Plan from that night', variant: 'secondary', onPress: handlePress}}
      />
    </Card>
  );
}
