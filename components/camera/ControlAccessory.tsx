import type {ReactNode} from 'react';

import {CalibrationSheet} from 'components/camera/CalibrationSheet';
import type {ExposureSetup} from 'components/camera/exposureSetup';
import {OverlayChip} from 'components/camera/OverlayChip';
import {Column, Row} from 'components/core';
import {CaptionText} from 'components/text';
import {describeControlLimit} from 'content/camera/controls';
import {useDisclosure} from 'hooks/useDisclosure';
import type {CameraSession} from 'services/camera';
import {CAMERA_COLORS} from 'theme/camera';

interface ControlAccessoryProps {
  setup: ExposureSetup;
  session: CameraSession;
}

/** The extra actions or the limit of the selected control, at the lower edge of the viewfinder. */
export function ControlAccessory({setup, session}: ControlAccessoryProps): ReactNode {
  const {control, request, setRequest, plan, capabilities} = setup;
  const [isSheetOpen, openSheet, closeSheet] = useDisclosure();
  const limit = describeControlLimit(control, request, plan, capabilities);

  function handleSelectInfinity(): void {
    setRequest({...request, focus: 'infinity'});
    closeSheet();
  }

  if (control === 'focus' && capabilities.focus !== null) {
    const isAtInfinity = request.focus === 'infinity';
    return (
      <Row justify="center" gap={8}>
        <OverlayChip icon="infinite" label="Infinity" isSelected={isAtInfinity} onPress={handleSelectInfinity} />
        <OverlayChip icon="locate-outline" label="Calibrate" onPress={openSheet} />
        {isSheetOpen && (
          <CalibrationSheet
            session={session}
            manualPosition={isAtInfinity ? null : plan.sensor.lensPosition}
            onCalibrated={handleSelectInfinity}
            onClose={closeSheet}
          />
        )}
      </Row>
    );
  }
  if (limit === null) {
    return null;
  }
  return (
    <Column
      radius={12}
      paddingHorizontal={10}
      paddingVertical={5}
      style={{alignSelf: 'center', backgroundColor: CAMERA_COLORS.scrim}}>
      <CaptionText color="text" align="center" isCompact>
        {limit}
      </CaptionText>
    </Column>
  );
}
