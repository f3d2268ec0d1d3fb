import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';

import {CardPair} from 'components/content/CardPair';
import {Column, TouchTarget} from 'components/core';
import {DatePicker} from 'components/form/DatePicker';
import {SwitchField} from 'components/form/SwitchField';
import {CaptionText, HeadingText, SecondaryText} from 'components/text';
import {QUIET_HOURS_TEXT} from 'content/alerts/settings';
import {useDisclosure} from 'hooks/useDisclosure';
import {useFormatter} from 'hooks/useFormatter';
import type {SettingsControl} from 'hooks/useSettingsForm';
import {CONTROL_RADIUS} from 'theme/layout';
import {formatZonedTime, parseTimeOfDay, TIME_OF_DAY_ZONE} from 'utils/timeZone';

interface TimeOfDayButtonProps {
  label: string;
  /** `HH:mm` */
  value: string;
  onChange: (timeOfDay: string) => void;
}

interface QuietHoursFieldsProps {
  control: SettingsControl;
}

function TimeOfDayButton({label, value, onChange}: TimeOfDayButtonProps): ReactNode {
  const [isPickerOpen, openPicker, closePicker] = useDisclosure();
  const {formatTime} = useFormatter(TIME_OF_DAY_ZONE);
  const time = parseTimeOfDay(value);

  function handleConfirm(newTime: number): void {
    closePicker();
    onChange(formatZonedTime(newTime, TIME_OF_DAY_ZONE, 'HH:mm'));
  }

  return (
    <>
      <TouchTarget onPress={openPicker}>
        <Column background="surface.raised" radius={CONTROL_RADIUS} paddingHorizontal={14} paddingVertical={10}>
          <CaptionText weight="bold">{label}</CaptionText>
          <HeadingText>{formatTime(time)}</HeadingText>
        </Column>
      </TouchTarget>
      {isPickerOpen && (
        <DatePicker
          title={label}
          mode="time"
          value={time}
          timeZone={TIME_OF_DAY_ZONE}
          onConfirm={handleConfirm}
          onCancel={closePicker}
        />
      )}
    </>
  );
}

export function QuietHoursFields({control}: QuietHoursFieldsProps): ReactNode {
  const isEnabled = useWatch({control, name: 'quietHours'});
  const {
    field: {value, onChange},
    fieldState: {error},
  } = useController({control, name: 'quietPeriod'});

  function handleStartChange(quietStart: string): void {
    onChange({...value, quietStart});
  }

  function handleEndChange(quietEnd: string): void {
    onChange({...value, quietEnd});
  }

  return (
    <>
      <SwitchField control={control} name="quietHours" {...QUIET_HOURS_TEXT} />
      {isEnabled && (
        <Column gap={8} style={{paddingBottom: 14}}>
          <CardPair>
            <TimeOfDayButton label="Quiet from" value={value.quietStart} onChange={handleStartChange} />
            <TimeOfDayButton label="Quiet until" value={value.quietEnd} onChange={handleEndChange} />
          </CardPair>
          {error && (
            <SecondaryText role="alert" color="error">
              {error.message}
            </SecondaryText>
          )}
        </Column>
      )}
    </>
  );
}
