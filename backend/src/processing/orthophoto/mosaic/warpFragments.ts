import { readFileSync, unlinkSync, writeFileSync } from 'node:fs';
import type { Region } from 'sharp';

import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { decodePhoto, type ImageSize } from '../photos/decodePhoto.ts';
import { CELL_LENGTH, type Fragment, getWarpedCellBytes } from './fragment.ts';
import { WHITE_LEVEL } from './scene.ts';

function findSourceRegion(fragments: Fragment[], size: ImageSize): Region {
  const [[left, width], [top, height]] = [size.widthPx, size.heightPx].map((sizePx, axis) => {
    const coordinates = fragments.flatMap(({ sourceBounds }) => [sourceBounds[axis], sourceBounds[axis + 2]]);
    const start = clampValue(Math.floor(Math.min(...coordinates)), 0, sizePx - 1);
    return [start, clampValue(Math.ceil(Math.max(...coordinates)) + 1 - start, 1, sizePx - start)];
  });
  return { left, top, width, height };
}

/** Decodes the photo at `filePath`, and replaces the mesh file of each of its `fragments` with the pixel file. */
export async function warpFragments({
  filePath,
  fragments,
}: {
  filePath: string;
  fragments: Fragment[];
}): Promise<void> {
  const { sourceSize } = fragments[0];
  const region = findSourceRegion(fragments, sourceSize);
  const { pixels } = await decodePhoto(filePath, sourceSize, region);
  runWithKernelMemory(() => {
    const source = copyToKernelMemory(pixels, 3 * region.width);
    for (const fragment of fragments) {
      runWithKernelMemory(() => {
        const cells = copyToKernelMemory(readFileSync(fragment.meshPath));
        const output = allocateArray(Uint8Array, fragment.cellCount * getWarpedCellBytes(fragment));
        getKernels().warpCells(
          source,
          region.left,
          region.top,
          region.width,
          region.height,
          cells + 4 * CELL_LENGTH * fragment.cellCount,
          cells,
          fragment.cellCount,
          fragment.cellSizePx,
          WHITE_LEVEL,
          output.byteOffset,
        );
        writeFileSync(fragment.pixelPath, output);
      });
      unlinkSync(fragment.meshPath);
    }
  });
}
