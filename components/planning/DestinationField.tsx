import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {RoundButton} from 'components/content/RoundButton';
import {ScrollContent} from 'components/content/ScrollContent';
import {FullScreenModal, Row} from 'components/core';
import {LocationPicker} from 'components/location/LocationPicker';
import {FieldButton} from 'components/planning/FieldButton';
import {HeadingText} from 'components/text';
import {describeArea} from 'content/location';
import {formatCountry} from 'content/planning';
import type {NamedLocation, SavedLocation} from 'domain/location';
import {useLocations} from 'hooks/location/useLocations';
import {useDisclosure} from 'hooks/useDisclosure';
import {useFormatter} from 'hooks/useFormatter';
import {PALETTE} from 'theme/colors';
import {SCREEN_MARGIN} from 'theme/layout';

interface SavedDestinationsProps {
  onSelect: (location: NamedLocation) => void;
}

interface DestinationFieldProps {
  value: NamedLocation;
  onChange: (location: NamedLocation) => void;
  /** When set, it is called instead of opening the picker. */
  onLockedPress?: () => void;
}

function SavedDestinations({onSelect}: SavedDestinationsProps): ReactNode {
  const {locations} = useLocations();
  const formatter = useFormatter();

  function renderLocation(location: SavedLocation): ReactNode {
    function handlePress(): void {
      onSelect(location);
    }

    return (
      <ListRow
        key={location.id}
        icon={location.isCurrent ? 'navigate' : 'location'}
        title={location.name}
        subtitle={describeArea(location, formatter)}
        onPress={handlePress}
      />
    );
  }

  return <ListSection title="Your locations">{locations.map(renderLocation)}</ListSection>;
}

export function DestinationField({value, onChange, onLockedPress}: DestinationFieldProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isPickerOpen, openPicker, closePicker] = useDisclosure();

  function handleSelect(location: NamedLocation): void {
    closePicker();
    onChange(location);
  }

  return (
    <>
      <FieldButton
        icon="search"
        label="Destination"
        value={value.name}
        detail={formatCountry(value)}
        onPress={onLockedPress ?? openPicker}
      />
      {isPickerOpen && (
        <FullScreenModal onClose={closePicker}>
          <KeyboardAvoidingView
            behavior="padding"
            style={{flex: 1, paddingTop: insets.top, backgroundColor: PALETTE.background}}>
            <Row justify="space-between" paddingVertical={8} style={{paddingLeft: SCREEN_MARGIN, paddingRight: 6}}>
              <HeadingText role="heading">Where are you going?</HeadingText>
              <RoundButton icon="close" label="Close" onPress={closePicker} />
            </Row>
            <ScrollContent>
              <LocationPicker onSelect={handleSelect} suggestions={<SavedDestinations onSelect={handleSelect} />} />
            </ScrollContent>
          </KeyboardAvoidingView>
        </FullScreenModal>
      )}
    </>
  );
}
