import { colors } from '../../src/theme/theme.ts';

/** A spruce crown before an amber sun, centred on the origin and about 100 units across. */
const MARK = `
  <circle cx="17" cy="-17" r="21" fill="${colors.amber}"/>
  <path d="M0-44 15-19H7L24 6H12L33 32H4V44H-4V32H-33L-12 6H-24L-7-19H-15Z" fill="${colors.card}"
    stroke="${colors.green}" stroke-width="6" stroke-linejoin="round" paint-order="stroke"/>`;

const BACKGROUNDS = {
  none: '',
  square: `<rect x="-100" y="-100" width="200" height="200" fill="${colors.green}"/>`,
  circle: `<circle r="100" fill="${colors.green}"/>`,
};

export function createLogoSvg(sizePx: number, background: keyof typeof BACKGROUNDS, markScale: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-100 -100 200 200">
    ${BACKGROUNDS[background]}<g transform="scale(${markScale})">${MARK}</g></svg>`;
}
