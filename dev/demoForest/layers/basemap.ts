import { contours } from 'd3-contour';
import sharp from 'sharp';

import { expandExtent, SCENE_RADIUS_M } from '../scene/coordinates.ts';
import { createGrid, type Grid, sampleGrid } from '../scene/grid.ts';
import { convertFromLayout } from '../scene/layout.ts';
import { type Stand, STANDS, traceOutline } from '../scene/stands.ts';
import { getTerrain } from '../scene/terrain.ts';

const CONTOUR_INTERVAL_M = 2.5;
const CONTOUR_ELEVATIONS_M = Array.from({ length: 11 }, (_, index) => 122.5 + index * CONTOUR_INTERVAL_M);
const ROAD_STEP_M = 12;
const LAKE_NAMES = [
  { name: 'Latvajärvi', u: 540, v: 690 },
  { name: 'Mustalampi', u: -925, v: -710 },
];

/** SVG coordinates are scene metres with y negated. */
function formatPath(points: number[][]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${(-y).toFixed(1)}`).join('L')}`;
}

function traceContour({ values, width, height, extent, cellSizeM }: Grid, threshold: number): string {
  const rings = contours().size([width, height]).contour(Array.from(values), threshold).coordinates.flat();
  return rings
    .map((ring) =>
      formatPath(ring.map(([column, row]) => [extent.west + column * cellSizeM, extent.north - row * cellSizeM])),
    )
    .join('');
}

function drawCompartment(stand: Stand): string {
  const fill =
    stand.ageYears < 10 ? '#f6efc8' : stand.ageYears < 26 ? '#e2eec6' : stand.ageYears < 60 ? '#cde4b8' : '#bcdaa9';
  return `<path d="${formatPath(traceOutline(stand))}" fill="${fill}" stroke="${fill}"/>`;
}

function drawTreeSymbol({ site, species }: Stand): string {
  const [x, y] = convertFromLayout(...site);
  return species === 'birch' ? `<circle cx="${x}" cy="${-y}" r="5"/>` : `<path d="M${x - 5} ${6 - y}l5 -13l5 13"/>`;
}

function drawRoads(): string {
  const distancesM = Array.from({ length: (1.3 * SCENE_RADIUS_M) / ROAD_STEP_M }, (_, index) => index * ROAD_STEP_M);
  const mainRoad = [-1, 1].map((sign) => formatPath(distancesM.map((u) => convertFromLayout(sign * u, 0)))).join('');
  const forestRoad = formatPath(distancesM.map((v) => convertFromLayout(0, v)));
  return `<path d="${forestRoad}" stroke="#6d6558" stroke-width="9"/><path d="${mainRoad}" stroke="#6d5540" stroke-width="13"/>
    <path d="${forestRoad}" stroke="#fffdf5" stroke-width="6"/><path d="${mainRoad}" stroke="#f3c27a" stroke-width="10"/>`;
}

async function drawHillshade(elevationM: Grid): Promise<string> {
  const { cellSizeM } = elevationM;
  const { extent, width, height, values } = createGrid(
    expandExtent(elevationM.extent, -2 * cellSizeM),
    cellSizeM,
    (x, y) =>
      sampleGrid(elevationM, x - cellSizeM, y + cellSizeM) - sampleGrid(elevationM, x + cellSizeM, y - cellSizeM),
  );
  const grayAlpha = new Uint8ClampedArray(values.length * 2);
  values.forEach((dropM, index) => (grayAlpha[2 * index + 1] = 12 + 20 * Math.tanh(dropM / 2.5)));
  const png = await sharp(grayAlpha, { raw: { width, height, channels: 2 } })
    .png()
    .toBuffer();
  return `<image x="${extent.west}" y="${-extent.north}" width="${width * cellSizeM}" height="${height * cellSizeM}"
    href="data:image/png;base64,${png.toString('base64')}"/>`;
}

/** A topographic map of the square within `radiusM` of the origin, as RGBA rows. */
export async function renderBasemap(radiusM: number, sizePx: number): Promise<Uint8Array> {
  const { elevationM, waterFraction } = getTerrain();
  const forestStands = STANDS.filter(({ isLake }) => !isLake);
  const contourLines = CONTOUR_ELEVATIONS_M.map(
    (levelM) => `<path d="${traceContour(elevationM, levelM)}" stroke-width="${levelM % 10 === 0 ? 2.2 : 1.2}"/>`,
  );
  const lakeLabels = LAKE_NAMES.map(({ name, u, v }) => {
    const [x, y] = convertFromLayout(u, v);
    return `<text x="${x}" y="${-y}">${name}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" fill="none" stroke-linejoin="round"
      stroke-linecap="round" viewBox="${-radiusM} ${-radiusM} ${2 * radiusM} ${2 * radiusM}">
    <rect x="${-radiusM}" y="${-radiusM}" width="100%" height="100%" fill="#cde4b8"/>
    ${forestStands.map(drawCompartment).join('')}
    ${await drawHillshade(elevationM)}
    <g stroke="#a9824f" stroke-opacity="0.7">${contourLines.join('')}</g>
    <g stroke="#5c8a58" stroke-width="1.6">${forestStands
      .filter(({ ageYears }) => ageYears > 25)
      .map(drawTreeSymbol)
      .join('')}</g>
    <path d="${traceContour(waterFraction, 0.5)}" fill="#a9d5ec" stroke="#3d8fc0" stroke-width="2"/>
    ${drawRoads()}
    <g fill="#1f6694" font-family="serif" font-style="italic" font-size="32" text-anchor="middle">${lakeLabels.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).raw().toBuffer();
}
