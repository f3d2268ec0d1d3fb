import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {Sheet} from 'components/content/Sheet';
import {BodyText} from 'components/text';
import {formatLensPosition} from 'content/camera/controls';
import {useBusyAction} from 'hooks/useBusyAction';
import {useStore} from 'hooks/useStore';
import {useShowToast} from 'hooks/useToast';
import type {CameraSession} from 'services/camera';
import {CAMERA_SETTINGS_STORE} from 'storage/cameraSettings';
import {logWarning} from 'utils/logger';

interface CalibrationSheetProps {
  session: CameraSession;
  /** The lens position selected on the ruler, or null at infinity. */
  manualPosition: number | null;
  onCalibrated: () => void;
  onClose: () => void;
}

export function CalibrationSheet({session, manualPosition, onCalibrated, onClose}: CalibrationSheetProps): ReactNode {
  const showToast = useShowToast();
  const {value: settings, updateValue} = useStore(CAMERA_SETTINGS_STORE);
  const isMeasurable = session.capabilities.focus?.isMeasurable;

  async function saveInfinity(calibratedInfinity: number | null): Promise<void> {
    if (await updateValue(previousSettings => ({...previousSettings, calibratedInfinity}))) {
      showToast({kind: 'success', message: `Infinity focus is ${calibratedInfinity === null ? 'reset' : 'saved'}.`});
      onCalibrated();
    }
  }

  const [isMeasuring, handleMeasure] = useBusyAction(async () => {
    try {
      await saveInfinity(await session.measureFocus());
    } catch (error) {
      logWarning('focus measurement failed', error);
      showToast({kind: 'error', message: 'The camera could not focus. Try a brighter light far away.'});
    }
  });

  function handleSaveManual(): Promise<void> {
    return saveInfinity(manualPosition);
  }

  function handleReset(): Promise<void> {
    return saveInfinity(null);
  }

  return (
    <Sheet title="Calibrate infinity" onClose={onClose}>
      <BodyText color="text.muted">
        Stars are sharp at a slightly different focus on every phone. Find it once, and every preset uses it.
      </BodyText>
      <BodyText color="text.muted">
        {isMeasurable
          ? 'Put the moon or a distant light in the middle of the picture and autofocus. Or find the sharpest point with the ruler and save it here.'
          : 'Aim at the moon or a distant light, move the ruler until it is as small as it gets, then save that position here.'}
      </BodyText>
      {isMeasurable && <ActionButton label="Autofocus and save" isBusy={isMeasuring} onPress={handleMeasure} />}
      {manualPosition !== null && (
        <ActionButton
          variant={isMeasurable ? 'secondary' : 'primary'}
          label={`Save ${formatLensPosition(manualPosition)} as infinity`}
          onPress={handleSaveManual}
        />
      )}
      {settings.calibratedInfinity !== null && (
        <ActionButton variant="plain" label="Reset calibration" onPress={handleReset} />
      )}
    </Sheet>
  );
}
