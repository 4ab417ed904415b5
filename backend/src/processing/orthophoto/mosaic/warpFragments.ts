import { appendFileSync, statSync, unlinkSync } from 'node:fs';
import type { Region } from 'sharp';

import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { allocateArray, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { decodePhotoToFile, type ImageSize } from '../photos/decodePhoto.ts';
import { CELL_LENGTH, type Fragment, getWarpedCellBytes } from './fragment.ts';
import { readToKernelMemory } from './readToKernelMemory.ts';
import { WHITE_LEVEL } from './scene.ts';

/** At most 2 MB of warped cells are in memory at a time. */
const CHUNK_CELL_COUNT = 2000;

export interface WarpInput {
  filePath: string;
  fragments: Fragment[];
}

function findSourceRegion(fragments: Fragment[], size: ImageSize): Region {
  const [[left, width], [top, height]] = [size.widthPx, size.heightPx].map((sizePx, axis) => {
    const coordinates = fragments.flatMap(({ sourceBounds }) => [sourceBounds[axis], sourceBounds[axis + 2]]);
    const start = clampValue(Math.floor(Math.min(...coordinates)), 0, sizePx - 1);
    return [start, clampValue(Math.ceil(Math.max(...coordinates)) + 1 - start, 1, sizePx - start)];
  });
  return { left, top, width, height };
}

/** `source` points to the photo's `region` in kernel memory. */
function warpFragment(fragment: Fragment, source: number, { left, top, width, height }: Region): void {
  const { meshPath, pixelPath, cellCount, cellSizePx } = fragment;
  const cells = readToKernelMemory(meshPath, 0, statSync(meshPath).size);
  const getCellPointer = (index: number): number => cells + 4 * CELL_LENGTH * index;
  const cellBytes = getWarpedCellBytes(fragment);
  const output = allocateArray(Uint8Array, CHUNK_CELL_COUNT * cellBytes);
  for (let start = 0; start < cellCount; start += CHUNK_CELL_COUNT) {
    const count = Math.min(CHUNK_CELL_COUNT, cellCount - start);
    const mesh = [getCellPointer(cellCount), getCellPointer(start), count, cellSizePx];
    getKernels().warpCells(source, left, top, width, height, ...mesh, WHITE_LEVEL, output.byteOffset);
    appendFileSync(pixelPath, output.subarray(0, count * cellBytes));
  }
  unlinkSync(meshPath);
}

/** Decodes the photo at `filePath`, and replaces the mesh file of each of its `fragments` with the pixel file. */
export async function warpFragments({ filePath, fragments }: WarpInput): Promise<void> {
  const { sourceSize, meshPath } = fragments[0];
  const region = findSourceRegion(fragments, sourceSize);
  const { decodedPath, pixelOffset } = await decodePhotoToFile(filePath, sourceSize, region, meshPath);
  runWithKernelMemory(() => {
    const rowBytes = 3 * region.width;
    const source = readToKernelMemory(decodedPath, pixelOffset, region.height * rowBytes, rowBytes);
    unlinkSync(decodedPath);
    for (const fragment of fragments) runWithKernelMemory(() => warpFragment(fragment, source, region));
  });
}
