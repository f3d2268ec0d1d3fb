import {range} from 'd3-array';
import {type ReactNode, useState} from 'react';

import {Sheet} from 'components/content/Sheet';
import {Icon, Row, TouchTarget} from 'components/core';
import {OptionGrid} from 'components/history/OptionGrid';
import {BodyText} from 'components/text';
import {formatMonth} from 'content/history';
import {type CalendarMonth, FIRST_MONTH, isMonthBefore} from 'domain/history/calendar';
import {useDisclosure} from 'hooks/useDisclosure';
import {MONTHS_PER_YEAR} from 'utils/duration';

const YEARS_PER_DECADE = 10;
const MONTH_OPTIONS = range(MONTHS_PER_YEAR).map(monthIndex => ({
  value: monthIndex,
  label: formatMonth({...FIRST_MONTH, monthIndex}, 'MMM'),
}));

interface MonthPickerProps {
  month: CalendarMonth;
  lastMonth: CalendarMonth;
  /** Can receive a month after `lastMonth`, within the same year. */
  onSelectMonth: (month: CalendarMonth) => void;
}

interface MonthSheetProps extends MonthPickerProps {
  onClose: () => void;
}

function getDecade(year: number): number {
  return year - (year % YEARS_PER_DECADE);
}

function MonthSheet({month, lastMonth, onSelectMonth, onClose}: MonthSheetProps): ReactNode {
  const [monthIndex, setMonthIndex] = useState(month.monthIndex);
  const [decade, setDecade] = useState(getDecade(month.year));
  const decadeOptions = range(getDecade(FIRST_MONTH.year), lastMonth.year + 1, YEARS_PER_DECADE).map(value => ({
    value,
    label: `${value}s`,
  }));
  const yearOptions = range(decade, decade + YEARS_PER_DECADE).map(year => ({
    value: year,
    label: String(year),
    isDisabled: year < FIRST_MONTH.year || year > lastMonth.year,
  }));

  /** A month that the shown year has not reached is kept for the year that is chosen next. */
  function handleMonthChange(chosenIndex: number): void {
    const chosenMonth = {year: month.year, monthIndex: chosenIndex};
    setMonthIndex(chosenIndex);
    if (!isMonthBefore(lastMonth, chosenMonth)) {
      onSelectMonth(chosenMonth);
    }
  }

  function handleYearChange(year: number): void {
    onSelectMonth({year, monthIndex});
    onClose();
  }

  return (
    <Sheet title="Month and year" onClose={onClose}>
      <OptionGrid
        label="Month"
        options={MONTH_OPTIONS}
        columnCount={6}
        value={monthIndex}
        onChange={handleMonthChange}
      />
      <OptionGrid label="Decade" options={decadeOptions} columnCount={5} value={decade} onChange={setDecade} />
      <OptionGrid label="Year" options={yearOptions} columnCount={5} value={month.year} onChange={handleYearChange} />
    </Sheet>
  );
}

/** Reaches any year in three taps: this button, a decade and a year. */
export function MonthPicker(props: MonthPickerProps): ReactNode {
  const [isSheetOpen, openSheet, closeSheet] = useDisclosure();
  return (
    <>
      <TouchTarget aria-label={`${props.month.year}, choose month and year`} onPress={openSheet}>
        <Row background="divider" radius={20} paddingHorizontal={14} paddingVertical={6} gap={4}>
          <BodyText weight="bold" isCompact>
            {props.month.year}
          </BodyText>
          <Icon name="caret-down" size={12} />
        </Row>
      </TouchTarget>
      {isSheetOpen && <MonthSheet {...props} onClose={closeSheet} />}
    </>
  );
}
