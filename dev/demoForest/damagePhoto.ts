import sharp from 'sharp';

import { renderOverheadView } from './scene/overheadView.ts';
import { createRandomSource } from './scene/random.ts';

// A forest edge beside a clearing.
const EXTENT = { west: -114, south: 88, east: -66, north: 124 };
const PIXEL_SIZE_M = 0.05;
const STEM_COUNT = 9;
const ROUGHEN_FILTER = `<filter id="roughen"><feTurbulence type="fractalNoise" baseFrequency="0.14" result="noise"/>
  <feDisplacementMap in="SourceGraphic" in2="noise" scale="11" xChannelSelector="R" yChannelSelector="G"/></filter>`;

function drawFallenStem(getRandom: () => number, index: number): string {
  const branches = Array.from({ length: 70 }, (_, branchIndex) => {
    const spreadPx = (branchIndex % 2 === 0 ? 1 : -1) * (44 - 0.56 * branchIndex) * (0.6 + 0.5 * getRandom());
    const color = ['#2f4f2c', '#41633a', '#587545'][branchIndex % 3];
    return `<path d="M${130 + 3.3 * branchIndex} 0l${14 + 12 * getRandom()} ${spreadPx}" stroke="${color}" stroke-width="6"/>`;
  });
  return `<g transform="translate(${190 + index * 62 + 50 * getRandom()} ${280 + 190 * getRandom()}) rotate(${-72 + 34 * getRandom()})">
    <path d="M0 -10L350 -6" stroke="#000" stroke-opacity="0.3" stroke-width="16"/>${branches.join('')}
    <path d="M0 -6L370 0L0 6Z" fill="#8b6f55"/><ellipse rx="12" ry="${26 + 10 * getRandom()}" fill="#46352a"/></g>`;
}

/** A JPEG of windthrown spruce, seen from a drone. */
export function renderDamagePhoto(): Promise<Buffer<ArrayBuffer>> {
  const width = (EXTENT.east - EXTENT.west) / PIXEL_SIZE_M;
  const height = (EXTENT.north - EXTENT.south) / PIXEL_SIZE_M;
  const getRandom = createRandomSource(40);
  const stems = Array.from({ length: STEM_COUNT }, (_, index) => drawFallenStem(getRandom, index));
  return sharp(renderOverheadView(EXTENT, PIXEL_SIZE_M), { raw: { width, height, channels: 3 } })
    .composite([
      {
        input: Buffer.from(
          `<svg width="${width}" height="${height}" stroke-linecap="round">${ROUGHEN_FILTER}<g filter="url(#roughen)">${stems.join('')}</g></svg>`,
        ),
      },
    ])
    .jpeg()
    .toBuffer();
}
