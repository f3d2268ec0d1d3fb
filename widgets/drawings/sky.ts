/** The sky of the Now screen, reduced to few enough shapes to store. */
import {range} from 'd3-array';
import {randomLcg} from 'd3-random';

import type {Verdict} from 'domain/verdict';
import type {PaintName} from 'theme/widgets';
import {type Box, createPolygon, createRectangles, type Primitive, WIDGET_WIDTHS} from 'widgets/primitives';

export type SkyPaint = 'nightSky' | 'twilightSky' | 'daySky';

interface Curtain {
  paint: PaintName;
  baseline: number;
  rayLength: number;
  phase: number;
}

const SKY_BOX: Box = [0, 0, WIDGET_WIDTHS.medium, 104];
const HEADER_BOX: Box = [0, 0, WIDGET_WIDTHS.medium, 52];
const STAR_COUNT = 22;
const RAY_STEP = 2;
/** Each ray overlaps its neighbors, which blurs their edges. */
const RAY_WIDTH = 8;

const CURTAINS: Record<Verdict, Curtain[]> = {
  None: [],
  Possible: [{paint: 'faintCurtain', baseline: 84, rayLength: 48, phase: 2.2}],
  Visible: [
    {paint: 'curtain', baseline: 62, rayLength: 60, phase: 0.6},
    {paint: 'faintCurtain', baseline: 80, rayLength: 30, phase: 3.4},
  ],
  Overhead: [
    {paint: 'activeCurtain', baseline: 62, rayLength: 66, phase: 0.6},
    {paint: 'curtain', baseline: 82, rayLength: 34, phase: 3.4},
  ],
};

const getRandom = randomLcg(0.42);
const STAR_BOXES = range(STAR_COUNT).map((index): Box => {
  const diameter = 0.9 + getRandom() ** 2;
  const x = ((index + getRandom()) * WIDGET_WIDTHS.medium) / STAR_COUNT;
  // A star behind the header would read as punctuation.
  const minY = x < WIDGET_WIDTHS.small ? 34 : 4;
  return [Math.round(x), Math.round(minY + (78 - minY) * getRandom()), diameter, diameter];
});

// prettier-ignore
const RIDGES = [
  createPolygon('ridge', [[0, 90, 22, 82, 44, 87, 78, 74, 108, 86, 126, 81, 152, 91, 190, 77, 226, 91, 262, 82, 300, 92, 336, 79, 364, 88, 364, 170, 0, 170]]),
  createPolygon('background', [[0, 106, 38, 100, 84, 105, 132, 98, 186, 108, 250, 102, 310, 109, 364, 103, 364, 170, 0, 170]]),
];

function drawCurtain({paint, baseline, rayLength, phase}: Curtain): Primitive {
  const rays = range(-RAY_WIDTH, WIDGET_WIDTHS.medium, RAY_STEP).map((x): Box => {
    const bottom = baseline + 8 * Math.sin(x / 36 + phase) + 3 * Math.sin(x / 14 + 2 * phase);
    const length = Math.round(rayLength * (1 + 0.24 * Math.sin(x / 19 + phase) + 0.12 * Math.sin(x / 4)));
    return [x, bottom - length, RAY_WIDTH, length];
  });
  return createRectangles(paint, rays);
}

/** Fills a medium widget. The lower half is dark ground, for text. */
export function drawSky(paint: SkyPaint, verdict: Verdict = 'None', isOvercast = false): Primitive[] {
  return [
    createRectangles(paint, [SKY_BOX]),
    ...(paint === 'nightSky' ? [createRectangles('star', STAR_BOXES, 1)] : []),
    ...CURTAINS[verdict].map(drawCurtain),
    ...(verdict === 'None' ? [] : [createRectangles('skyScrim', [HEADER_BOX])]),
    ...(isOvercast ? [createRectangles('overcastVeil', [SKY_BOX])] : []),
    ...RIDGES,
  ];
}
