import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {LocateFailureNotice} from 'components/location/LocateFailureNotice';
import {LocationPicker} from 'components/location/LocationPicker';
import type {NamedLocation} from 'domain/location';
import {useLocations} from 'hooks/location/useLocations';
import type {OnboardingScreenProps} from 'routes';

export function LocationPickerStep({navigation, route}: OnboardingScreenProps<'locationPicker'>): ReactNode {
  const {addLocation} = useLocations();
  const {reason} = route.params;

  async function handleSelect(location: NamedLocation): Promise<void> {
    if (await addLocation(location)) {
      navigation.navigate('notificationAccess');
    }
  }

  return (
    <Screen title="Choose a location">
      <ScrollContent>
        {reason !== 'chosen' && <LocateFailureNotice reason={reason} />}
        <LocationPicker onSelect={handleSelect} />
      </ScrollContent>
    </Screen>
  );
}
