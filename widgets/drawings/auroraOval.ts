import {formatKp} from 'content/format';
import {describeStormLevel} from 'content/stormLevels';
import type {Conditions} from 'domain/conditions';
import {isFresh} from 'domain/freshness';
import {BAND_THRESHOLDS, computeGridBands, computeModelBands, type OvalBands} from 'domain/map/bands';
import {COARSE_MAP_SIZE, createCoarseMap} from 'domain/map/coarseMap';
import {getHemisphere, type Hemisphere, type Point, type Ring} from 'domain/map/projection';
import type {OvalGrid} from 'domain/oval';
import {WIDGET_CATALOG} from 'widgets/catalog';
import {
  CARD_BACKGROUND,
  drawHeader,
  type DrawingInput,
  HEADER_BASELINE,
  RIGHT_EDGES,
  TEXT_STYLES,
  type WidgetContent,
} from 'widgets/drawings/layout';
import {
  createCircle,
  createPolygon,
  createRectangles,
  createText,
  type Primitive,
  WIDGET_HEIGHT,
  WIDGET_WIDTHS,
} from 'widgets/primitives';

const GLOBE_RADIUS = 92;
/** The positions of the geographic pole that center the oval, which circles the magnetic pole, in the small widget. */
const GLOBE_CENTERS: Record<Hemisphere, Point> = {north: [102, 85], south: [74, 72]};
const SCRIM_HEIGHT = 50;
const DETAILS_LEFT = 214;
const LEGEND = {top: 106, height: 6};

interface Oval {
  bands: OvalBands;
  sourceLabel: string;
  updatedAt: number;
}

const bandsByGrid = new WeakMap<OvalGrid, OvalBands>();

/** Tracing takes most of the time of an update, and the grid changes less often than the other feeds. */
function getGridBands(grid: OvalGrid, hemisphere: Hemisphere): OvalBands {
  const cachedBands = bandsByGrid.get(grid);
  const bands = cachedBands?.hemisphere === hemisphere ? cachedBands : computeGridBands(grid, hemisphere);
  bandsByGrid.set(grid, bands);
  return bands;
}

/** Background checks skip the grid by day and on quiet nights. A current model then replaces a stale grid. */
function computeOval({grid, liveKp, observer, time}: Conditions): Oval | null {
  const hemisphere = getHemisphere(observer);
  if (grid !== null && (liveKp === null || isFresh(grid.observedAt, time))) {
    return {bands: getGridBands(grid, hemisphere), sourceLabel: 'NOAA', updatedAt: grid.observedAt};
  }
  if (liveKp === null) {
    return null;
  }
  const {value, updatedAt} = liveKp;
  return {bands: computeModelBands(value, updatedAt, hemisphere), sourceLabel: 'Modeled', updatedAt};
}

function scaleRings(rings: Ring[], center: Point): number[][] {
  const scale = (2 * GLOBE_RADIUS) / COARSE_MAP_SIZE;
  const [left, top] = center.map(coordinate => coordinate - GLOBE_RADIUS);
  return rings.map(ring => ring.flatMap(([x, y]) => [left + scale * x, top + scale * y]));
}

function drawGlobe(ovalBands: OvalBands): Primitive[] {
  const center = GLOBE_CENTERS[ovalBands.hemisphere];
  const {land, bands} = createCoarseMap(ovalBands);
  return [
    ...[4, 2, 1].map(thickness => createCircle('atmosphere', ...center, GLOBE_RADIUS + thickness)),
    createCircle('ocean', ...center, GLOBE_RADIUS),
    createPolygon('land', scaleRings(land, center)),
    ...bands.flatMap((rings, index) =>
      rings.length > 0 ? createPolygon(`band${index}`, scaleRings(rings, center)) : [],
    ),
  ];
}

/** The translucent bands overlap as they do on the globe, so their colors match. */
function drawLegend(): Primitive[] {
  const {top, height} = LEGEND;
  const step = (RIGHT_EDGES.medium - DETAILS_LEFT) / BAND_THRESHOLDS.length;
  return [
    ...BAND_THRESHOLDS.map((_threshold, index) => {
      const left = DETAILS_LEFT + index * step;
      return createRectangles(`band${index}`, [[left, top, RIGHT_EDGES.medium - left, height]], height / 2);
    }),
    createText('Faint', DETAILS_LEFT, top + 21, TEXT_STYLES.caption),
    createText('Strong', RIGHT_EDGES.medium, top + 21, TEXT_STYLES.endCaption),
  ];
}

export function drawAuroraOval({conditions}: DrawingInput): WidgetContent | null {
  const oval = computeOval(conditions);
  if (oval === null) {
    return null;
  }
  const {name} = WIDGET_CATALOG.AuroraOval;
  const {liveKp} = conditions;
  const kpText = `Kp ${formatKp(liveKp?.value)}`;
  const stormText = liveKp ? describeStormLevel(liveKp.value) : 'No data';
  return {
    updatedAt: oval.updatedAt,
    summary: `${oval.sourceLabel} map around the ${oval.bands.hemisphere} pole. ${kpText}. ${stormText}.`,
    mediumFooterAnchor: 'end',
    drawing: {
      shared: [CARD_BACKGROUND, ...drawGlobe(oval.bands)],
      small: [
        createRectangles('topScrim', [[0, 0, WIDGET_WIDTHS.small, SCRIM_HEIGHT]]),
        createRectangles('bottomScrim', [[0, WIDGET_HEIGHT - SCRIM_HEIGHT, WIDGET_WIDTHS.small, SCRIM_HEIGHT]]),
        drawHeader(name),
        createText(oval.sourceLabel, RIGHT_EDGES.small, HEADER_BASELINE, TEXT_STYLES.endCaption),
      ],
      medium: [
        drawHeader(name, DETAILS_LEFT),
        createText(oval.sourceLabel, RIGHT_EDGES.medium, HEADER_BASELINE, TEXT_STYLES.endCaption),
        createText(kpText, DETAILS_LEFT, 64, TEXT_STYLES.value),
        createText(stormText, DETAILS_LEFT, 86, TEXT_STYLES.body),
        ...drawLegend(),
      ],
    },
  };
}
