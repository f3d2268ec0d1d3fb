/** The geometry and colors of the year calendar: one row per month, one cell per day. */
import type {DailyKp} from 'domain/history/calendar';
import {isKpAtLeast, STORM_KP} from 'domain/kp';
import {type ColorToken, getKpColor} from 'theme/colors';
import {roundToDigits} from 'utils/math';

export const CALENDAR_ROW_HEIGHT = 17;
const MONTH_LABEL_WIDTH = 32;

const COLUMN_COUNT = 31;
const CELL_HEIGHT = 13;
const CELL_GAP = 1.6;
const CELL_RADIUS = 2;
/** Below storm level, a cell brightens with Kp but stays dim, so that storm days stand out. */
const QUIET_OPACITY = {min: 0.1, perKp: 0.085};

/** All cells of one Kp value. One path per value needs far fewer native views than one per day. */
interface CalendarPath {
  kp: number | null;
  path: string;
  color: ColorToken;
  opacity: number;
}

/** Returns the outline of a cell, relative to the start of its top edge. */
function buildCellOutline(cellWidth: number): string {
  const radius = CELL_RADIUS;
  const edgeWidth = roundToDigits(cellWidth - 2 * radius, 2);
  const edgeHeight = CELL_HEIGHT - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1 `;
  return (
    `h${edgeWidth}${arc}${radius} ${radius}v${edgeHeight}${arc}${-radius} ${radius}` +
    `h${-edgeWidth}${arc}${-radius} ${-radius}v${-edgeHeight}${arc}${radius} ${-radius}z`
  );
}

function getCellPaint(kp: number | null): Pick<CalendarPath, 'color' | 'opacity'> {
  if (kp === null) {
    return {color: 'divider', opacity: 1};
  }
  return {color: getKpColor(kp), opacity: isKpAtLeast(kp, STORM_KP) ? 1 : QUIET_OPACITY.min + QUIET_OPACITY.perKp * kp};
}

export function buildCalendarPaths(months: DailyKp[], width: number): CalendarPath[] {
  const columnWidth = (width - MONTH_LABEL_WIDTH + CELL_GAP) / COLUMN_COUNT;
  const outline = buildCellOutline(columnWidth - CELL_GAP);
  const pathsByKp = new Map<number | null, string>();
  months.forEach((dailyKp, monthIndex) => {
    const y = monthIndex * CALENDAR_ROW_HEIGHT + (CALENDAR_ROW_HEIGHT - CELL_HEIGHT) / 2;
    dailyKp.forEach((kp, dayOffset) => {
      const x = roundToDigits(MONTH_LABEL_WIDTH + dayOffset * columnWidth + CELL_RADIUS, 2);
      pathsByKp.set(kp, `${pathsByKp.get(kp) ?? ''}M${x} ${y}${outline}`);
    });
  });
  return [...pathsByKp].map(([kp, path]) => ({kp, path, ...getCellPaint(kp)}));
}
