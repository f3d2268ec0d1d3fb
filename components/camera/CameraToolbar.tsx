import type {ReactNode} from 'react';

import {AuroraDirectionChip} from 'components/camera/AuroraDirectionChip';
import {OverlayChip} from 'components/camera/OverlayChip';
import {Row} from 'components/core';
import type {CaptureOptionsHandle} from 'hooks/camera/useCaptureOptions';

const RAW_LABELS = {on: 'RAW on', off: 'RAW off', unsupported: 'No RAW'};

interface CameraToolbarProps {
  options: CaptureOptionsHandle;
}

export function CameraToolbar({
  options: {rawState, toggleRaw, timerS, selectNextTimer},
}: CameraToolbarProps): ReactNode {
  return (
    <Row wrap justify="space-between">
      <Row gap={6}>
        <OverlayChip
          label={RAW_LABELS[rawState]}
          color={rawState === 'unsupported' ? 'text.muted' : 'text'}
          isSelected={rawState === 'on'}
          onPress={toggleRaw}
        />
        <OverlayChip label={timerS === 0 ? 'Timer off' : `Timer ${timerS} s`} onPress={selectNextTimer} />
      </Row>
      <AuroraDirectionChip />
    </Row>
  );
}
