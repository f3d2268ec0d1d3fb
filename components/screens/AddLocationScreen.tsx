import {type ReactNode, useState} from 'react';

import {MessageView} from 'components/content/MessageView';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {LocationPicker} from 'components/location/LocationPicker';
import {MAX_SAVED_LOCATION_COUNT, type NamedLocation} from 'domain/location';
import {canAddLocation} from 'domain/savedLocations';
import {useLocations} from 'hooks/location/useLocations';
import {useCloseScreen} from 'hooks/useCloseScreen';
import {useConditions} from 'hooks/useConditions';
import {useShowToast} from 'hooks/useToast';

export function AddLocationScreen(): ReactNode {
  const {locations, saveLocation} = useLocations();
  const watchedLocation = useConditions().location;
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  // Stays true after a successful write, while the screen closes.
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function handleSelect(location: NamedLocation): Promise<void> {
    if (isSubmitted) {
      return;
    }
    setIsSubmitted(true);
    if (await saveLocation(location)) {
      showToast({kind: 'success', message: `Saved ${location.name}. Alerts still watch ${watchedLocation.name}.`});
      closeScreen();
    } else {
      setIsSubmitted(false);
    }
  }

  return (
    <Screen title="Add a location">
      <ScrollContent>
        {isSubmitted || canAddLocation(locations) ? (
          <LocationPicker onSelect={handleSelect} />
        ) : (
          <MessageView
            icon="bookmarks-outline"
            color="warning"
            title="Your list is full"
            message={`You can save up to ${MAX_SAVED_LOCATION_COUNT} locations. Delete one to add another.`}
            action={{label: 'Back to Locations', onPress: closeScreen}}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
