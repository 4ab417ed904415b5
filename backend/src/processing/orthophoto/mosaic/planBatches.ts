import type { Photo } from '../photos/photoMetadata.ts';
import type { Block } from './planMosaic.ts';
import type { Scene } from './scene.ts';

export interface Batch {
  photos: Photo[];
  /** The blocks that `photos` reach and no earlier photo does. */
  startedBlocks: Block[];
  /** The blocks that `photos` reach and no later photo does. */
  completedBlocks: Block[];
}

/** Orders the photos along the longer side of `extent`, so that only a band of blocks is incomplete at a time. */
export function planBatches({ views, extent }: Scene, blocks: Block[], maxPhotoCount: number): Batch[] {
  const axis = extent[2] - extent[0] > extent[3] - extent[1] ? 0 : 1;
  const sortedViews = [...views].sort((first, second) => first.camera.center[axis] - second.camera.center[axis]);
  const batches: Batch[] = [];
  for (let start = 0; start < views.length; start += maxPhotoCount) {
    const photos = sortedViews.slice(start, start + maxPhotoCount).map(({ photo }) => photo);
    batches.push({ photos, startedBlocks: [], completedBlocks: [] });
  }
  for (const block of blocks) {
    const batchIndices = block.scene.views.map((view) => Math.floor(sortedViews.indexOf(view) / maxPhotoCount));
    batches[Math.min(...batchIndices)].startedBlocks.push(block);
    batches[Math.max(...batchIndices)].completedBlocks.push(block);
  }
  return batches;
}
