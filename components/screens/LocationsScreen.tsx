import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActionButton} from 'components/content/ActionButton';
import {CloudCredit} from 'components/content/CloudCredit';
import {FeedNotice} from 'components/content/FeedNotice';
import {ListSection} from 'components/content/ListSection';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {TextButton} from 'components/content/TextButton';
import {Column, Row} from 'components/core';
import {EditableLocationRow} from 'components/savedLocations/EditableLocationRow';
import {LocateButton} from 'components/savedLocations/LocateButton';
import {LocationCard} from 'components/savedLocations/LocationCard';
import {CaptionText, SecondaryText} from 'components/text';
import {MAX_SAVED_LOCATION_COUNT, type SavedLocation} from 'domain/location';
import {canDeleteLocation, countFixedLocations} from 'domain/savedLocations';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useSavedLocationFeeds} from 'hooks/feeds/useSavedLocationFeeds';
import {useLocations} from 'hooks/location/useLocations';
import {useCloseScreen} from 'hooks/useCloseScreen';
import {useConditions, useConditionsQueries} from 'hooks/useConditions';
import {useDisclosure} from 'hooks/useDisclosure';
import type {RootScreenProps} from 'routes';
import {GAP, SCREEN_MARGIN} from 'theme/layout';

/** The limit on saved locations is shown only when it is near. */
const MIN_DISPLAYED_LOCATION_COUNT = 15;
const LAST_LOCATION_NOTE = 'Alerts need a location to watch. Add another before you delete this one.';

export function LocationsScreen({navigation}: RootScreenProps<'locations'>): ReactNode {
  const insets = useSafeAreaInsets();
  const {locations, selectLocation} = useLocations();
  const {location: selectedLocation, conditions} = useConditions();
  const status = useFeedStatus(Object.values(useConditionsQueries()));
  const [isEditing, startEditing, stopEditing] = useDisclosure();
  const closeScreen = useCloseScreen();
  const locationCount = countFixedLocations(locations);
  useSavedLocationFeeds(locations, conditions.time, status.isOffline);

  async function handleSelect(location: SavedLocation): Promise<void> {
    if (await selectLocation(location.id)) {
      closeScreen();
    }
  }

  function handleAdd(): void {
    stopEditing();
    navigation.navigate('addLocation');
  }

  return (
    <Screen
      title="Locations"
      headerAccessory={
        <TextButton label={isEditing ? 'Done' : 'Edit'} onPress={isEditing ? stopEditing : startEditing} />
      }>
      <ScrollContent contentContainerStyle={{paddingBottom: SCREEN_MARGIN}}>
        <SecondaryText>
          {isEditing ? 'Rename or delete a location.' : 'Tap a location to get its alerts and forecasts.'}
        </SecondaryText>
        <FeedNotice status={status} />
        {isEditing ? (
          <ListSection footer={canDeleteLocation(locations) ? undefined : LAST_LOCATION_NOTE}>
            {locations.map(location => (
              <EditableLocationRow key={location.id} location={location} />
            ))}
          </ListSection>
        ) : (
          <Column role="radiogroup" aria-label="Watched location" gap={8}>
            {locations.map(location => (
              <LocationCard
                key={location.id}
                location={location}
                isSelected={location.id === selectedLocation.id}
                isOffline={status.isOffline}
                onSelect={handleSelect}
              />
            ))}
          </Column>
        )}
        <Row justify="space-between" gap={4} wrap style={{paddingBottom: 4}}>
          <CloudCredit />
          {locationCount >= MIN_DISPLAYED_LOCATION_COUNT && (
            <CaptionText>{`${locationCount} of ${MAX_SAVED_LOCATION_COUNT} saved`}</CaptionText>
          )}
        </Row>
        {!locations.some(location => location.isCurrent) && <LocateButton />}
      </ScrollContent>
      <Column paddingHorizontal={SCREEN_MARGIN} style={{paddingTop: 8, paddingBottom: insets.bottom + GAP}}>
        <ActionButton icon="add" label="Add a location" onPress={handleAdd} />
      </Column>
    </Screen>
  );
}
