/** Shapes on the globe, as GeoJSON with the winding that d3-geo expects. */
import {geoCircle} from 'd3-geo';
import type {FeatureCollection, MultiLineString, Polygon} from 'geojson';
import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

import {computeSubsolarPoint, DARK_SUN_ALTITUDE} from 'domain/sky';
import type {Coordinates} from 'domain/sphere';

type WorldTopology = Topology<{land: GeometryCollection; countries: GeometryCollection}>;

const CIRCLE_STEP_DEGREES = 3;

/** The file is loaded on first use, so that it does not delay the launch. */
function loadWorld(): WorldTopology {
  return require('world-atlas/countries-110m.json') as WorldTopology;
}

export function createLand(): FeatureCollection {
  const world = loadWorld();
  return feature(world, world.objects.land);
}

export function createBorders(): MultiLineString {
  const world = loadWorld();
  return mesh(world, world.objects.countries, (country, neighbor) => country !== neighbor);
}

/** `radius` is a great-circle distance in degrees. */
export function createCircle({lat, lon}: Coordinates, radius: number): Polygon {
  return geoCircle().center([lon, lat]).radius(radius).precision(CIRCLE_STEP_DEGREES)();
}

/** Returns the area that is too bright for aurora at `time`, then the part of it where the sun is up. */
export function createDaySide(time: number): Polygon[] {
  const subsolarPoint = computeSubsolarPoint(time);
  return [DARK_SUN_ALTITUDE, 0].map(sunAltitude => createCircle(subsolarPoint, 90 - sunAltitude));
}
