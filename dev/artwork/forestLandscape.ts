import { createRandomSource } from '../demoForest/scene/random.ts';

const WIDTH = 1200;
const HEIGHT = 2000;
const BRANCH_TIER_COUNT = 11;

/** From the far ridge to the foreground. */
const RIDGES = [
  { baseY: 640, treeHeight: 55, color: '#A9C4A6' },
  { baseY: 760, treeHeight: 95, color: '#7FAA88' },
  { baseY: 930, treeHeight: 170, color: '#548C68' },
  { baseY: 1250, treeHeight: 260, color: '#3A7450' },
  { baseY: 1700, treeHeight: 380, color: '#2F6B45' },
  { baseY: 1900, treeHeight: 330, color: '#1D5031' },
  { baseY: 2080, treeHeight: 340, color: '#0D3319' },
];

function createSprucePath(x: number, baseY: number, height: number, getRandom: () => number): string {
  const createSide = (direction: number): string[] =>
    Array.from({ length: BRANCH_TIER_COUNT }, (_, tierIndex) => {
      const fraction = (tierIndex + 1) / BRANCH_TIER_COUNT;
      const offset = direction * height * 0.2 * fraction * (0.8 + 0.4 * getRandom());
      const y = baseY - height * (1 - fraction);
      return [`${x + offset} ${y}`, `${x + offset * 0.45} ${y - height * 0.02}`];
    }).flat();
  return `M${x} ${baseY - height}L${[...createSide(1), ...createSide(-1).reverse()].join(' ')}Z`;
}

export function createForestLandscapeSvg(): string {
  const getRandom = createRandomSource(0);
  const ridges = RIDGES.map(({ baseY, treeHeight, color }, ridgeIndex) => {
    const getGroundY = (x: number): number => baseY + 45 * Math.sin(x / 260 + ridgeIndex * 2.1);
    const spacing = treeHeight * 0.22;
    const treeXs = Array.from(
      { length: Math.ceil(WIDTH / spacing) + 3 },
      (_, index) => (index - 1 + getRandom() * 0.7) * spacing,
    );
    const trees = treeXs.map(
      (x) =>
        `<path d="${createSprucePath(x, getGroundY(x) + treeHeight * 0.1, treeHeight * (0.6 + 0.6 * getRandom()), getRandom)}"/>`,
    );
    const ground = treeXs.map((x) => `${x} ${getGroundY(x)}`).join(' ');
    return `<g fill="${color}"><path d="M0 ${HEIGHT * 2}L${ground} ${WIDTH} ${HEIGHT * 2}Z"/>${trees.join('')}</g>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#4F8C8D"/><stop offset="0.2" stop-color="#A9BFA0"/><stop offset="0.33" stop-color="#F2C46B"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${ridges.join('')}</svg>`;
}
