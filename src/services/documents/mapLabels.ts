import { colors } from '../../theme/theme.ts';
import { html, type Html } from './html.ts';
import { MAP_SIZE } from './mapProjection.ts';

const FONT_SIZE = 11;
const CHARACTER_WIDTH = FONT_SIZE * 0.6;
const LABEL_GAP = 3;

/** The anchor itself, then eight directions at each of four distances. */
const LABEL_OFFSETS = [
  [0, 0],
  ...[14, 26, 38, 50].flatMap((distance) =>
    Array.from({ length: 8 }, (_, index) => [
      Math.round(distance * Math.sin((index * Math.PI) / 4)),
      Math.round(-distance * Math.cos((index * Math.PI) / 4)),
    ]),
  ),
];

export interface MapLabel {
  text: string;
  anchor: [number, number];
  /** A point's marker occupies the anchor, so its label goes beside it. */
  hasMarker: boolean;
}

interface LabelBox {
  x: number;
  y: number;
  width: number;
}

function isBoxFree({ x, y, width }: LabelBox, occupiedBoxes: readonly LabelBox[]): boolean {
  const isInside = x > width / 2 && x < MAP_SIZE.width - width / 2 && y > FONT_SIZE && y < MAP_SIZE.height - FONT_SIZE;
  return (
    isInside &&
    occupiedBoxes.every(
      (other) => Math.abs(other.y - y) >= FONT_SIZE || Math.abs(other.x - x) >= (other.width + width) / 2,
    )
  );
}

/** Moves a colliding label aside on a leader line. `omittedCount` labels found no free position. */
export function renderMapLabels(labels: readonly MapLabel[]): { content: Html; omittedCount: number } {
  const occupiedBoxes = labels
    .filter(({ hasMarker }) => hasMarker)
    .map(({ anchor: [x, y] }) => ({ x, y, width: FONT_SIZE }));
  const leaderPaths = [];
  const texts = [];
  for (const { text, anchor } of labels) {
    const width = text.length * CHARACTER_WIDTH + LABEL_GAP;
    const boxes = LABEL_OFFSETS.map((offset) => ({ x: anchor[0] + offset[0], y: anchor[1] + offset[1], width }));
    const box = boxes.find((candidate) => isBoxFree(candidate, occupiedBoxes));
    if (!box) continue;
    occupiedBoxes.push(box);
    leaderPaths.push(`M${anchor.join(' ')}L${box.x} ${box.y}`);
    texts.push(html`<text x="${box.x}" y="${box.y}" dy="0.35em">${text}</text>`);
  }
  const content = html`<path d="${leaderPaths.join('')}" stroke="${colors.text}" stroke-width="0.6" />
    <g font-size="${FONT_SIZE}" font-weight="700" text-anchor="middle">${texts}</g>`;
  return { content, omittedCount: labels.length - texts.length };
}
