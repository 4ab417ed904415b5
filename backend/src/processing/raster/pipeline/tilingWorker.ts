import { type DecodeTask, decodeWindow } from '../geoTiff/decodeWindow.ts';
import { colorHeights } from '../heights/colorHeights.ts';
import { removeImplausibleHeights, type HeightSample, sampleHeights } from '../heights/heightStatistics.ts';
import { viewHeights } from '../pixelBuffers.ts';
import { openPixelFile, type PixelFile, type PixelWindow, writePixelWindow } from '../pixelFile.ts';
import type { PixelGrid } from '../pixelGrid.ts';
import { buildTileTree, type TileTree } from '../tiles/buildTileTree.ts';
import { writeTile } from '../tiles/tileFiles.ts';
import { warpTile } from '../tiles/warpTile.ts';

export { downsampleTileTree } from '../tiles/downsampleTileTree.ts';

/** Decodes one window of a GeoTIFF into `pixelFile`. Returns every `sampleStride`th height, if it has heights. */
export async function unpackWindow(
  task: DecodeTask & { pixelFile: PixelFile; sampleStride: number },
): Promise<HeightSample[]> {
  const pixels = await decodeWindow(task);
  const heightsM = task.pixelFile.hasHeights ? viewHeights(pixels) : new Float32Array();
  const samples = sampleHeights(heightsM, task.sampleStride);
  removeImplausibleHeights(heightsM);
  writePixelWindow(task.pixelFile, task.window, pixels);
  return samples;
}

export type RasterTileTree = TileTree & { pixelFile: PixelFile; grid: PixelGrid };

/** Returns the colours of `window`, from the heights that `readWindow` provides. */
type HeightRenderer = (readWindow: (window: PixelWindow) => Int32Array, window: PixelWindow) => Int32Array;

const renderHeightRamp: HeightRenderer = (readWindow, window) => colorHeights(readWindow(window));

/** Writes all tiles of `tree` from `pixelFile`. */
export async function renderTileTree(tree: RasterTileTree, renderHeights = renderHeightRamp): Promise<void> {
  const { directory, pixelFile, grid } = tree;
  const reader = openPixelFile(pixelFile);
  try {
    await buildTileTree(tree, async (tile) => {
      const pixels = warpTile(tile, grid, pixelFile, (window) =>
        pixelFile.hasHeights ? renderHeights(reader.readWindow, window) : reader.readWindow(window),
      );
      if (pixels) await writeTile(directory, tile, new Uint8Array(pixels.buffer));
      return pixels;
    });
  } finally {
    reader.close();
  }
}
