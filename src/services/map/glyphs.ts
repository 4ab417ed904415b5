import latinGlyphs from '../../../assets/glyphs/0-255.pbf';
import extendedLatinGlyphs from '../../../assets/glyphs/256-511.pbf';
import type { FileStore } from '../../types/fileServices.ts';

export const LABEL_FONT = 'RobotoBold';
export const GLYPH_PATH_TEMPLATE = 'glyphs/{fontstack}/{range}.pbf';

const GLYPH_ASSETS = { '0-255': latinGlyphs, '256-511': extendedLatinGlyphs };

/** Copies the bundled glyphs to storage, where the map loads them without a network. */
export async function installGlyphs(files: FileStore): Promise<void> {
  for (const [range, assetModule] of Object.entries(GLYPH_ASSETS)) {
    const path = GLYPH_PATH_TEMPLATE.replace('{fontstack}', LABEL_FONT).replace('{range}', range);
    if (!(await files.hasFile(path))) await files.importAsset(assetModule, path);
  }
}

/** One character outside the bundled ranges would make the native map drop every label of its source. */
export function replaceMissingGlyphs(label: string): string {
  return label.replace(/[^ -\u01ff]/gu, '?');
}
