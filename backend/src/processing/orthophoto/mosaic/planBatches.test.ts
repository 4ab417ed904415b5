import { expect, test } from 'vitest';

import { createCamera, createExactSurvey } from '../test/simulatedFlight.ts';
import { createApproximateScene } from './approximateScene.ts';
import { planBatches } from './planBatches.ts';
import { type Block, planMosaic } from './planMosaic.ts';

test('keeps each block incomplete while its photos are drawn, and few blocks incomplete at a time', () => {
  const cameras = Array.from({ length: 3000 }, (_, index) =>
    createCamera([40 * Math.floor(index / 100), 25 * (index % 100), -100]),
  );
  const scene = createApproximateScene(createExactSurvey(cameras), cameras, 100);
  const { blocks } = planMosaic(scene);

  const drawnCounts = new Map<Block, number>();
  let completedCount = 0;
  for (const { startedBlocks, photos, completedBlocks } of planBatches(scene, blocks, 64)) {
    for (const block of startedBlocks) drawnCounts.set(block, 0);
    expect(drawnCounts.size).toBeLessThan(blocks.length / 6);
    for (const [block, count] of drawnCounts) {
      drawnCounts.set(block, count + block.scene.views.filter(({ photo }) => photos.includes(photo)).length);
    }
    for (const block of completedBlocks) {
      expect(drawnCounts.get(block)).toBe(block.scene.views.length);
      drawnCounts.delete(block);
      completedCount++;
    }
  }
  expect(completedCount).toBe(blocks.length);
});
