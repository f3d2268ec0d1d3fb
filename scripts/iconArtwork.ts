/** The app's mark: rays of aurora above a ridge. Coordinates are in a box of 1024 × 1024. */
import {range} from 'd3-array';

import {PALETTE} from 'theme/colors';
import {SKY_COLORS, SKY_GRADIENTS} from 'theme/sky';

const RAY_WIDTH = 76;
const RAYS = range(7).map(index => {
  const base = 628 - 14 * index + 46 * Math.sin(1.05 * index + 0.1);
  const length = [230, 340, 430, 400, 300, 350, 250][index];
  return {x: 174 + 100 * index, y: base - length, length};
});
const RIDGE_LINE = 'M190 850L370 748L470 806L640 690L834 850';

const DEFINITIONS = `
  <linearGradient id="ray" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="${SKY_COLORS.curtainTop}" stop-opacity="0.25"/>
    <stop offset="0.28" stop-color="${SKY_COLORS.curtainTop}" stop-opacity="0.9"/>
    <stop offset="0.62" stop-color="${SKY_COLORS.curtainMiddle}"/>
    <stop offset="1" stop-color="${SKY_COLORS.curtainBase}"/>
  </linearGradient>
  <linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="${SKY_GRADIENTS[0].colors[0]}"/>
    <stop offset="0.85" stop-color="#14425A"/>
  </linearGradient>
  <filter id="glow" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="44"/></filter>`;

function drawRays(fill: string): string {
  return RAYS.map(
    ({x, y, length}) =>
      `<rect x="${x}" y="${y}" width="${RAY_WIDTH}" height="${length}" rx="${RAY_WIDTH / 2}" fill="${fill}"/>`,
  ).join('');
}

function drawRidgeLine(color: string, width: number): string {
  return `<path d="${RIDGE_LINE}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** `scale` shrinks `content` towards the center, to keep it inside a launcher's mask. */
function wrapSvg(content: string, scale: number): string {
  const transform = `translate(512 512) scale(${scale}) translate(-512 -512)`;
  return `<svg viewBox="0 0 1024 1024" style="display: block"><defs>${DEFINITIONS}</defs><g transform="${transform}">${content}</g></svg>`;
}

const GLOWING_RAYS = `<g filter="url(#glow)" opacity="0.6">${drawRays('url(#ray)')}</g>${drawRays('url(#ray)')}`;

export function drawAppIcon(): string {
  const ridge = `<path d="M0 812L150 872L370 748L470 806L640 690L850 862L1024 780V1024H0Z" fill="${PALETTE.background}"/>`;
  return wrapSvg(`<rect width="1024" height="1024" fill="url(#sky)"/>${GLOWING_RAYS}${ridge}`, 1);
}

export function drawColorMark(scale: number): string {
  return wrapSvg(GLOWING_RAYS + drawRidgeLine(PALETTE.text, 44), scale);
}

export function drawWhiteMark(scale: number): string {
  return wrapSvg(drawRays('white') + drawRidgeLine('white', 64), scale);
}
