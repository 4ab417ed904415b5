import { colors } from '../../theme/theme.ts';
import { html, type Html } from './html.ts';
import type { MapProjection } from './mapProjection.ts';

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
  /**
   * A `marker` or a `badge` occupies its anchor, so its label goes beside it. A `background` label is dropped, never
   * moved. The kind is also the text's CSS class.
   */
  kind: 'shape' | 'marker' | 'badge' | 'compartment' | 'background';
}

interface LabelBox {
  x: number;
  y: number;
  width: number;
}

function isBoxFree({ x, y, width }: LabelBox, occupiedBoxes: readonly LabelBox[], projection: MapProjection): boolean {
  const isInside =
    x > width / 2 && x < projection.width - width / 2 && y > FONT_SIZE && y < projection.height - FONT_SIZE;
  return (
    isInside &&
    occupiedBoxes.every(
      (other) => Math.abs(other.y - y) >= FONT_SIZE || Math.abs(other.x - x) >= (other.width + width) / 2,
    )
  );
}

function renderBadge({ x, y, width }: LabelBox): Html {
  const radius = FONT_SIZE / 2;
  return html`<rect
    x="${x - width / 2}"
    y="${y - radius}"
    width="${width}"
    height="${FONT_SIZE}"
    rx="${radius}"
    fill="${colors.error}"
    stroke-width="1.5"
  />`;
}

/** Moves a label that collides with an earlier one aside, on a leader line. `omittedCount` found no free position. */
export function renderMapLabels(
  labels: readonly MapLabel[],
  projection: MapProjection,
): { content: Html; omittedCount: number } {
  const occupiedBoxes = labels
    .filter(({ kind }) => kind === 'marker' || kind === 'badge')
    .map(({ anchor: [x, y] }) => ({ x, y, width: FONT_SIZE }));
  const leaderPaths = [];
  const texts = [];
  let omittedCount = 0;
  for (const { text, anchor, kind } of labels) {
    const width = text.length * CHARACTER_WIDTH + LABEL_GAP * (kind === 'badge' ? 2 : 1);
    const box = (kind === 'background' ? LABEL_OFFSETS.slice(0, 1) : LABEL_OFFSETS)
      .map((offset) => ({ x: anchor[0] + offset[0], y: anchor[1] + offset[1], width }))
      .find((candidate) => isBoxFree(candidate, occupiedBoxes, projection));
    if (box) {
      occupiedBoxes.push(box);
      // A leader to an adjacent label would only cross the marker's symbol.
      const isAdjacent =
        (kind === 'marker' || kind === 'compartment') &&
        Math.hypot(box.x - anchor[0], box.y - anchor[1]) < 2 * FONT_SIZE;
      if (!isAdjacent) leaderPaths.push(`M${anchor.join(' ')}L${box.x} ${box.y}`);
      if (kind === 'badge') texts.push(renderBadge(box));
      texts.push(html`<text class="${kind}" x="${box.x}" y="${box.y}" dy="0.35em">${text}</text>`);
    } else if (kind !== 'background') {
      omittedCount++;
    }
  }
  const content = html`<path d="${leaderPaths}" stroke="${colors.text}" stroke-width="0.6" />
    <g font-size="${FONT_SIZE}" font-weight="700" text-anchor="middle">${texts}</g>`;
  return { content, omittedCount };
}
