import {type ReactNode, useState} from 'react';

import {MessageView} from 'components/content/MessageView';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {LocationPicker} from 'components/location/LocationPicker';
import {MAX_SAVED_LOCATION_COUNT, type NamedLocation} from 'domain/location';
import {canAddLocation} from 'domain/savedLocations';
import {useLocations} from 'hooks/location/useLocations';
import {useCloseScreen} from 'hooks/useCloseScreen';

export function AddLocationScreen(): ReactNode {
  const {locations, addLocation} = useLocations();
  const closeScreen = useCloseScreen();
  // Stays true after a successful write, while the screen closes.
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function handleSelect(location: NamedLocation): Promise<void> {
    if (isSubmitted) {
      return;
    }
    setIsSubmitted(true);
    if (await addLocation(location)) {
      closeScreen();
    } else {
      setIsSubmitted(false);
    }
  }

  return (
    <Screen title="Add a place">
      <ScrollContent>
        {isSubmitted || canAddLocation(locations) ? (
          <LocationPicker onSelect={handleSelect} />
        ) : (
          <MessageView
            icon="bookmarks-outline"
            color="warning"
            title="Your list is full"
            message={`You can save up to ${MAX_SAVED_LOCATION_COUNT} places. Delete one to add another.`}
            action={{label: 'Back to my places', onPress: closeScreen}}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
