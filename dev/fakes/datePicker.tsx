import {UTCDateMini} from '@date-fns/utc/date/mini';
import type {Duration} from 'date-fns';
import {add} from 'date-fns/add';
import {format} from 'date-fns/format';
import {type ReactNode, useState} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {RoundButton} from 'components/content/RoundButton';
import {Sheet} from 'components/content/Sheet';
import {Column, Row} from 'components/core';
import {HeadingText} from 'components/text';
import type {DatePickerAdapters, DatePickerViewProps} from 'services/datePicker';
import {CONTROL_RADIUS} from 'theme/layout';
import {clampValue} from 'utils/math';
import {formatZonedTime, getUtcOffsetMs, parseZonedTime} from 'utils/timeZone';

interface PickerField {
  label: string;
  /** A date-fns pattern. */
  pattern: string;
  unit: keyof Duration;
  step: number;
}

const DATE_FIELDS: PickerField[] = [
  {label: 'day', pattern: 'EEE d', unit: 'days', step: 1},
  {label: 'month', pattern: 'MMM', unit: 'months', step: 1},
  {label: 'year', pattern: 'yyyy', unit: 'years', step: 1},
];

function getTimeFields(timeFormat: DatePickerViewProps['timeFormat']): PickerField[] {
  return [
    {label: 'hour', pattern: timeFormat === '24h' ? 'HH' : 'h aaa', unit: 'hours', step: 1},
    {label: 'minutes', pattern: 'mm', unit: 'minutes', step: 5},
  ];
}

/** A date field keeps the wall time in `timeZone`; a time field adds elapsed time. */
function addFieldStep(time: number, field: PickerField, direction: number, timeZone: string): number {
  const duration = {[field.unit]: direction * field.step};
  if (!DATE_FIELDS.includes(field)) {
    return add(time, duration).getTime();
  }
  const wallTime = add(new UTCDateMini(time + getUtcOffsetMs(time, timeZone)), duration);
  return parseZonedTime(format(wallTime, 'yyyy-MM-dd'), format(wallTime, 'HH:mm'), timeZone);
}

function FakeDatePicker(props: DatePickerViewProps): ReactNode {
  const {mode, timeZone, minTime = -Infinity, maxTime = Infinity} = props;
  const [time, setTime] = useState(props.value);

  function handleConfirm(): void {
    props.onConfirm(time);
  }

  function renderStepButton(field: PickerField, direction: 1 | -1): ReactNode {
    const nextTime = clampValue(addFieldStep(time, field, direction, timeZone), minTime, maxTime);

    function handlePress(): void {
      setTime(nextTime);
    }

    return (
      <RoundButton
        icon={direction === 1 ? 'chevron-up' : 'chevron-down'}
        label={`${direction === 1 ? 'Next' : 'Previous'} ${field.label}`}
        color="text.muted"
        isDisabled={nextTime === time}
        onPress={handlePress}
      />
    );
  }

  function renderField(field: PickerField): ReactNode {
    return (
      <Column key={field.label} flex={1}>
        {renderStepButton(field, 1)}
        <Column background="surface.raised" radius={CONTROL_RADIUS} paddingVertical={14}>
          <HeadingText align="center" isCompact>
            {formatZonedTime(time, timeZone, field.pattern)}
          </HeadingText>
        </Column>
        {renderStepButton(field, -1)}
      </Column>
    );
  }

  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      {mode === 'datetime' && <Row gap={8}>{DATE_FIELDS.map(renderField)}</Row>}
      <Row gap={8}>{getTimeFields(props.timeFormat).map(renderField)}</Row>
      <ActionButton label="Done" onPress={handleConfirm} />
    </Sheet>
  );
}

export function createFakeDatePickerAdapters(): DatePickerAdapters {
  return {DatePickerView: FakeDatePicker};
}
