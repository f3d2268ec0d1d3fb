import {type ReactNode, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';

import {Column, Row} from 'components/core';
import {KpSlider} from 'components/form/KpSlider';
import type {SegmentOption} from 'components/form/SegmentedControl';
import {ChoiceField} from 'components/settings/ChoiceField';
import {HeadingText, SecondaryText} from 'components/text';
import {describeAutomaticThreshold} from 'content/alerts/settings';
import {formatKp} from 'content/format';
import {type AlertSettings, MIN_CUSTOM_KP} from 'domain/alerts/settings';
import {isKpAtLeast} from 'domain/kp';
import type {SettingsControl} from 'hooks/useSettingsForm';

const MODE_OPTIONS: SegmentOption<AlertSettings['thresholdMode']>[] = [
  {value: 'auto', label: 'Automatic'},
  {value: 'custom', label: 'Custom'},
];

interface ThresholdFieldsProps {
  control: SettingsControl;
  visibleKp: number | null;
}

function CustomKpField({control, visibleKp}: ThresholdFieldsProps): ReactNode {
  const {value, onChange} = useController({control, name: 'customKp'}).field;
  // Each saved value starts an alert check, so the values that a drag passes through stay out of the form.
  const [draggedKp, setDraggedKp] = useState<number | null>(null);
  const kp = draggedKp ?? value;

  function handleChangeEnd(finalKp: number): void {
    onChange(finalKp);
    setDraggedKp(null);
  }

  return (
    <Column style={{paddingBottom: 14}}>
      <Row justify="space-between" wrap>
        <SecondaryText color="text">Aurora Visible Now from</SecondaryText>
        <HeadingText color="accent">{`Kp ${formatKp(kp)}`}</HeadingText>
      </Row>
      <KpSlider
        label="Custom threshold"
        value={kp}
        min={MIN_CUSTOM_KP}
        onChange={setDraggedKp}
        onChangeEnd={handleChangeEnd}
      />
      <SecondaryText>
        {isKpAtLeast(kp, visibleKp ?? Infinity)
          ? 'GO NOW still alerts you when it is overhead.'
          : 'This low, there may be nothing to see here.'}
      </SecondaryText>
    </Column>
  );
}

export function ThresholdFields({control, visibleKp}: ThresholdFieldsProps): ReactNode {
  const mode = useWatch({control, name: 'thresholdMode'});
  return (
    <>
      <ChoiceField
        control={control}
        name="thresholdMode"
        title="Threshold"
        subtitle={mode === 'custom' ? 'Custom: alerts at the Kp you choose' : describeAutomaticThreshold(visibleKp)}
        options={MODE_OPTIONS}
      />
      {mode === 'custom' && <CustomKpField control={control} visibleKp={visibleKp} />}
    </>
  );
}
