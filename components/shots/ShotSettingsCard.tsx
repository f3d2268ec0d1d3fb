import type {ReactNode} from 'react';

import {LabeledValue} from 'components/camera/LabeledValue';
import {Card} from 'components/content/Card';
import {Row, Separator} from 'components/core';
import {SecondaryText} from 'components/text';
import {CONTROL_LABELS, formatExposure, formatIso, formatWhiteBalance} from 'content/camera/controls';
import {describeShotMethod} from 'content/camera/shots';
import {formatKp, MISSING_VALUE} from 'content/format';
import type {Shot} from 'domain/shot';

interface ShotSettingsCardProps {
  shot: Shot;
}

export function ShotSettingsCard({shot}: ShotSettingsCardProps): ReactNode {
  const {settings} = shot;
  const {exposureS, iso, whiteBalanceK} = CONTROL_LABELS;
  return (
    <Card>
      <Row justify="space-around" gap={8}>
        <LabeledValue label={exposureS.short} value={settings ? formatExposure(settings.exposureS) : MISSING_VALUE} />
        <LabeledValue label={iso.short} value={settings ? formatIso(settings.iso) : MISSING_VALUE} />
        <LabeledValue
          label={whiteBalanceK.short}
          value={settings ? formatWhiteBalance(settings.whiteBalanceK) : MISSING_VALUE}
        />
        <LabeledValue label="Kp" value={formatKp(shot.kp)} />
      </Row>
      <Separator />
      <SecondaryText align="center">{describeShotMethod(shot)}</SecondaryText>
    </Card>
  );
}
