// Draws the icon and the splash mark: a rough waveform that comes out smooth past a playhead.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const BLUE = '#007AFF';
const ROUGH_HEIGHTS = [150, 400, 210, 480];
const SMOOTH_HEIGHTS = [400, 330, 230, 120];
const BAR_WIDTH = 46;
const BAR_PITCH = 80;

function bar(slot: number, height: number, opacity: number, width = BAR_WIDTH): string {
  const x = 512 + slot * BAR_PITCH - width / 2;
  return `<rect x="${x}" y="${512 - height / 2}" width="${width}" height="${height}" rx="${width / 2}" opacity="${opacity}"/>`;
}

function mark(color: string, scale: number): string {
  const rough = ROUGH_HEIGHTS.map((height, index) => bar(index - ROUGH_HEIGHTS.length, height, 0.45));
  const smooth = SMOOTH_HEIGHTS.map((height, index) => bar(index + 1, height, 1));
  const playhead = `${bar(0, 620, 1, 18)}<circle cx="512" cy="202" r="30"/><circle cx="512" cy="822" r="30"/>`;
  return `<g fill="${color}" transform="translate(512 512) scale(${scale}) translate(-512 -512)">${rough.join('')}${playhead}${smooth.join('')}</g>`;
}

function draw(name: string, size: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render().asPng();
  writeFileSync(join(import.meta.dirname, '../assets', name), png);
}

const tile = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="${BLUE}"/>`;

draw('icon.png', 1024, tile(0) + mark('#FFFFFF', 1));
draw('favicon.png', 96, tile(220) + mark('#FFFFFF', 1.15));
// Android masks an adaptive icon to its middle two thirds.
draw('adaptive-icon.png', 1024, mark('#FFFFFF', 0.68));
draw('splash.png', 512, mark(BLUE, 1));
