import {type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Svg, {G, Path, Rect} from 'react-native-svg';

import {ChartLabel} from 'components/charts/ChartLabel';
import {createStepActionProps} from 'components/core';
import {buildCalendarPaths, CALENDAR_ROW_HEIGHT} from 'components/history/calendarPaths';
import {formatCount} from 'content/format';
import {formatMonth} from 'content/history';
import {type CalendarMonth, countDaysAtKp, type DailyKp} from 'domain/history/calendar';
import {STORM_KP} from 'domain/kp';
import {PALETTE} from 'theme/colors';
import {MONTHS_PER_YEAR} from 'utils/duration';
import {clampValue} from 'utils/math';

/** The selection frame extends this far beyond its row. */
const FRAME_OUTSET = {x: 6, y: 1};
const LABEL_BASELINE = 12.5;

interface YearCalendarProps {
  months: DailyKp[];
  selectedMonth: CalendarMonth;
  width: number;
  onSelectMonth: (month: CalendarMonth) => void;
}

/** The rows are too low to be separate controls, so the calendar is one control that selects the row under a tap. */
export function YearCalendar({months, selectedMonth, width, onSelectMonth}: YearCalendarProps): ReactNode {
  const {year, monthIndex: selectedIndex} = selectedMonth;
  const paths = useMemo(() => buildCalendarPaths(months, width), [months, width]);
  const stormDays = formatCount(countDaysAtKp(months[selectedIndex], STORM_KP), 'storm day');

  function selectRow(rowIndex: number): void {
    onSelectMonth({year, monthIndex: clampValue(rowIndex, 0, MONTHS_PER_YEAR - 1)});
  }

  function handleTap({y}: {y: number}): void {
    selectRow(Math.floor((y - FRAME_OUTSET.y) / CALENDAR_ROW_HEIGHT));
  }

  function handleStep(step: number): void {
    selectRow(selectedIndex + step);
  }

  const tap = useTapGesture({runOnJS: true, maxDistance: 10, onActivate: handleTap, testID: 'year-calendar-tap'});
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        testID="year-calendar"
        accessible
        accessibilityRole="adjustable"
        aria-label={`Calendar of ${year}`}
        aria-valuetext={`${formatMonth(selectedMonth, 'MMMM')}, ${stormDays}`}
        {...createStepActionProps(handleStep)}
        style={{marginHorizontal: -FRAME_OUTSET.x}}>
        <Svg
          width={width + 2 * FRAME_OUTSET.x}
          height={MONTHS_PER_YEAR * CALENDAR_ROW_HEIGHT + 2 * FRAME_OUTSET.y}
          style={{pointerEvents: 'none'}}>
          <G transform={`translate(${FRAME_OUTSET.x} ${FRAME_OUTSET.y})`}>
            <Rect
              x={0.5 - FRAME_OUTSET.x}
              y={selectedIndex * CALENDAR_ROW_HEIGHT - 0.5}
              width={width + 2 * FRAME_OUTSET.x - 1}
              height={CALENDAR_ROW_HEIGHT + 1}
              rx={6}
              fill={PALETTE['surface.raised']}
              stroke={PALETTE['text.stale']}
              strokeOpacity={0.6}
            />
            {months.map((_dailyKp, monthIndex) => (
              <ChartLabel
                key={monthIndex}
                x={0}
                y={monthIndex * CALENDAR_ROW_HEIGHT + LABEL_BASELINE}
                color={monthIndex === selectedIndex ? 'text' : 'text.stale'}
                weight={monthIndex === selectedIndex ? 'bold' : 'regular'}>
                {formatMonth({year, monthIndex}, 'MMM')}
              </ChartLabel>
            ))}
            {paths.map(({kp, path, color, opacity}) => (
              <Path
                key={String(kp)}
                d={path}
                fill={kp === null ? 'none' : PALETTE[color]}
                fillOpacity={opacity}
                stroke={kp === null ? PALETTE[color] : 'none'}
              />
            ))}
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}
