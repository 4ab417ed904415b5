import latinGlyphs from '../../../assets/glyphs/0-255.pbf';
import extendedLatinGlyphs from '../../../assets/glyphs/256-511.pbf';
import modifierGlyphs from '../../../assets/glyphs/512-767.pbf';
import punctuationGlyphs from '../../../assets/glyphs/8192-8447.pbf';
import { LABEL_FONT } from '../../theme/theme.ts';
import type { FileStore } from '../../types/fileServices.ts';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop.ts';

export const GLYPH_PATH_TEMPLATE = 'glyphs/{fontstack}/{range}.pbf';

const GLYPH_ASSETS: Record<string, number | string | undefined> = {
  '0-255': latinGlyphs,
  '256-511': extendedLatinGlyphs,
  '512-767': modifierGlyphs,
  '8192-8447': punctuationGlyphs,
};
const GLYPH_RANGES = Array.from({ length: 256 }, (_, index) => `${256 * index}-${256 * index + 255}`);
/** A protocol buffer with one font stack and no glyphs. */
const EMPTY_RANGE = Uint8Array.of(0x0a, 0x00);

/**
 * Copies the bundled glyphs to storage, where the map loads them without a network. The other ranges are stored empty,
 * because the native map draws no label of a tile in which one place name needs a missing range.
 */
export async function installGlyphs(files: FileStore): Promise<void> {
  const directory = `glyphs/${LABEL_FONT}`;
  const storedNames = new Set(await files.listDirectory(directory));
  for (const range of new Set([...Object.keys(GLYPH_ASSETS), ...GLYPH_RANGES])) {
    if (storedNames.has(`${range}.pbf`)) continue;
    const [assetModule, path] = [GLYPH_ASSETS[range], `${directory}/${range}.pbf`];
    await (assetModule === undefined ? files.writeBytes(path, EMPTY_RANGE) : files.importAsset(assetModule, path));
    await yieldToEventLoop();
  }
}

/** The map would leave out a character outside the bundled ranges. */
export function replaceMissingGlyphs(label: string): string {
  return label.replace(/[^ -\u02ff\u2010-\u2026]/gu, '?');
}
