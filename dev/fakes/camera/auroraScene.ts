import {randomLcg} from 'd3-random';

import type {CameraFrame} from 'domain/exposure/frameStack';

type Color = [red: number, green: number, blue: number];

/** Vertical positions are fractions of the height. Below SHORE_Y, a lake reflects the sky. */
const SHORE_Y = 0.78;
const CURTAINS = [
  {baseY: 0.47, slope: 0.24, rayLength: 0.15, strength: 1},
  {baseY: 0.63, slope: -0.06, rayLength: 0.07, strength: 0.65},
];
const COLORS = {
  zenith: [7, 11, 28],
  horizon: [8, 34, 34],
  green: [48, 235, 115],
  violet: [80, 12, 105],
  ridge: [5, 9, 16],
  star: [200, 210, 235],
} satisfies Record<string, Color>;
const STAR_PROBABILITY = 0.003;
/** The product of seconds and ISO at which a frame has the levels of the scene. */
const REFERENCE_EXPOSURE = 15000;
const NOISE_AMPLITUDE_AT_ISO_1600 = 14;

/** A picture without noise: red, green and blue levels for each pixel. */
export interface Scene {
  width: number;
  height: number;
  levels: Float32Array;
}

function addColor({width, levels}: Scene, column: number, row: number, color: Color, weight: number): void {
  const index = 3 * (row * width + column);
  levels[index] += weight * color[0];
  levels[index + 1] += weight * color[1];
  levels[index + 2] += weight * color[2];
}

function drawCurtainColumn(
  scene: Scene,
  column: number,
  rowCount: number,
  curtain: (typeof CURTAINS)[number],
  phase: number,
): void {
  const x = column / scene.width;
  const baseY =
    curtain.baseY - curtain.slope * (x - 0.5) + 0.05 * Math.sin(6 * x + phase) + 0.015 * Math.sin(15 * x + 2 * phase);
  const rays =
    0.2 * Math.sin(9 * x + 3 * phase) +
    0.09 * Math.sin(41 * x + phase) +
    0.05 * Math.sin(97 * x) +
    0.03 * Math.sin(211 * x);
  for (let row = 0; row < rowCount; row++) {
    const altitude = (baseY - row / scene.height) / (curtain.rayLength * (1 + rays));
    const brightness = (curtain.strength * (1 + 0.6 * rays)) / (1 + Math.exp(-14 * altitude));
    addColor(scene, column, row, COLORS.green, brightness * Math.exp(-1.2 * altitude));
    addColor(scene, column, row, COLORS.violet, 0.55 * brightness * Math.exp(-((altitude - 1.6) ** 2)));
  }
}

function drawSkyColumn(scene: Scene, column: number, phase: number, getRandom: () => number): void {
  const x = column / scene.width;
  const ridgeY = SHORE_Y - 0.075 + 0.04 * Math.abs(Math.sin(5 * x + 2)) + 0.014 * Math.abs(Math.sin(19 * x));
  const skyRowCount = Math.round(ridgeY * scene.height);
  for (let row = 0; row < skyRowCount; row++) {
    addColor(scene, column, row, COLORS.zenith, 1);
    addColor(scene, column, row, COLORS.horizon, (row / scene.height / SHORE_Y) ** 2);
    if (getRandom() < STAR_PROBABILITY) {
      addColor(scene, column, row, COLORS.star, getRandom() ** 2);
    }
  }
  for (let row = skyRowCount; row < SHORE_Y * scene.height; row++) {
    addColor(scene, column, row, COLORS.ridge, 1);
  }
  CURTAINS.forEach((curtain, index) => drawCurtainColumn(scene, column, skyRowCount, curtain, phase + 2 * index));
}

function drawReflection({width, height, levels}: Scene): void {
  const shoreRow = Math.ceil(SHORE_Y * height);
  for (let row = shoreRow; row < height; row++) {
    const ripple = 0.005 * height * (1 + Math.sin(0.9 * row));
    const sourceRow = Math.max(0, Math.round(shoreRow - 1 - 2 * (row - shoreRow) - ripple));
    const sourceLevels = levels.subarray(3 * sourceRow * width, 3 * (sourceRow + 1) * width);
    levels.set(
      sourceLevels.map(level => 0.42 * level + 2),
      3 * row * width,
    );
  }
}

/** Draws aurora above a lake. `phase`, in radians, selects the folds of the curtains. */
export function renderScene({width, height}: Omit<Scene, 'levels'>, phase: number): Scene {
  const scene = {width, height, levels: new Float32Array(3 * width * height)};
  const getRandom = randomLcg(0.42);
  for (let column = 0; column < width; column++) {
    drawSkyColumn(scene, column, phase, getRandom);
  }
  drawReflection(scene);
  return scene;
}

/** Returns what a sensor records of `scene`: brightness follows the exposure, and noise follows the ISO. */
export function exposeScene(
  {width, height, levels}: Scene,
  {durationS, iso}: {durationS: number; iso: number},
  getRandom: () => number,
): CameraFrame {
  const brightness = ((durationS * iso) / REFERENCE_EXPOSURE) ** (1 / 2.2);
  const noiseAmplitude = NOISE_AMPLITUDE_AT_ISO_1600 * Math.sqrt(iso / 1600);
  const bytes = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    for (let channel = 0; channel < 3; channel++) {
      const noise = noiseAmplitude * (getRandom() - getRandom());
      bytes[4 * pixelIndex + channel] = brightness * levels[3 * pixelIndex + channel] + noise;
    }
  }
  return {width, height, channelOrder: 'RGBA', pixels: new Uint32Array(bytes.buffer)};
}
