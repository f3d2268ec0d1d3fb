import {max} from 'd3-array';
import {scaleLinear} from 'd3-scale';

import type {KpInterval} from 'domain/forecastTimeline';
import {findRuns, getMidpoint} from 'domain/series';
import {getKpColor} from 'theme/colors';
import {TEXT_STYLES} from 'widgets/drawings/layout';
import {type Box, createRectangles, createText, type Primitive} from 'widgets/primitives';

const BAR_WIDTH_FRACTION = 0.74;
const MIN_BAR_HEIGHT = 3;
const SHADE_PADDING = 3;
const LABEL_OFFSET = 16;
/** The axis reaches at least this Kp, so that a quiet forecast looks low. */
const MIN_AXIS_KP = 6;

export interface KpBar extends KpInterval {
  isDark: boolean;
}

export interface AxisLabel {
  text: string;
  time: number;
}

interface ChartBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Draws consecutive `bars` over shaded dark hours. A bar without a Kp stays empty. */
export function drawKpChart(bars: KpBar[], labels: AxisLabel[], {left, right, top, bottom}: ChartBounds): Primitive[] {
  const scaleTime = scaleLinear([bars[0].start, bars[bars.length - 1].end], [left, right]);
  const maxKp = Math.max(MIN_AXIS_KP, max(bars, bar => bar.kp) ?? 0);
  const scaleHeight = scaleLinear([0, maxKp], [MIN_BAR_HEIGHT, bottom - top - SHADE_PADDING]);
  const barWidth = (BAR_WIDTH_FRACTION * (right - left)) / bars.length;

  function createShadeBox(darkBars: KpBar[]): Box {
    const x = scaleTime(darkBars[0].start);
    return [x, top, scaleTime(darkBars[darkBars.length - 1].end) - x, bottom - top + SHADE_PADDING];
  }

  function drawBar({start, end, kp}: KpBar): Primitive[] {
    if (kp === null) {
      return [];
    }
    const height = scaleHeight(kp);
    const x = scaleTime(getMidpoint({start, end})) - barWidth / 2;
    return [createRectangles(getKpColor(kp), [[x, bottom - height, barWidth, height]], 2.5)];
  }

  return [
    createRectangles('darkHours', findRuns(bars, bar => bar.isDark).map(createShadeBox), 4),
    ...bars.flatMap(drawBar),
    ...labels.map(({text, time}) =>
      createText(text, scaleTime(time), bottom + LABEL_OFFSET, {...TEXT_STYLES.caption, anchor: 'middle'}),
    ),
  ];
}
