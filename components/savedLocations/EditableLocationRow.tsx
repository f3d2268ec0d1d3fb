import type {ReactNode} from 'react';

import {ConfirmSheet} from 'components/content/ConfirmSheet';
import {RoundButton} from 'components/content/RoundButton';
import {Row} from 'components/core';
import {LocationSummary} from 'components/savedLocations/LocationSummary';
import {RenameLocationSheet} from 'components/savedLocations/RenameLocationSheet';
import {findSelectedLocation, type SavedLocation} from 'domain/location';
import {canDeleteLocation} from 'domain/savedLocations';
import {useLocations} from 'hooks/location/useLocations';
import {useDisclosure} from 'hooks/useDisclosure';

interface EditableLocationRowProps {
  location: SavedLocation;
}

/** The entry that follows the device cannot be renamed: each move names it after the nearest town. */
export function EditableLocationRow({location}: EditableLocationRowProps): ReactNode {
  const {locations, selectedLocation, deleteLocation} = useLocations();
  const [isRenameOpen, openRename, closeRename] = useDisclosure();
  const [isConfirmOpen, openConfirm, closeConfirm] = useDisclosure();
  const otherLocations = locations.filter(({id}) => id !== location.id);
  const nextLocation = location.id === selectedLocation?.id ? findSelectedLocation(otherLocations, null) : null;

  async function handleDelete(): Promise<void> {
    closeConfirm();
    await deleteLocation(location.id);
  }

  return (
    <Row paddingVertical={11} style={{marginRight: -10}}>
      <LocationSummary location={location} />
      {!location.isCurrent && (
        <RoundButton icon="pencil" label={`Rename ${location.name}`} color="text.muted" onPress={openRename} />
      )}
      <RoundButton
        icon="trash-outline"
        label={`Delete ${location.name}`}
        color="error"
        isDisabled={!canDeleteLocation(locations)}
        onPress={openConfirm}
      />
      {isRenameOpen && <RenameLocationSheet location={location} onClose={closeRename} />}
      {isConfirmOpen && (
        <ConfirmSheet
          title={`Delete ${location.name}?`}
          message={
            nextLocation ? `Alerts will watch ${nextLocation.name} instead.` : 'You can add it again at any time.'
          }
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onCancel={closeConfirm}
        />
      )}
    </Row>
  );
}
