import sharp from 'sharp';
import { expect, test } from 'vitest';

import { findStoredAncestor, overzoomTile } from './overzoomTile.ts';

test('a tile past the stored zoom shows its own part of its ancestor', async () => {
  const tile = { zoom: 17, x: 43, y: 80 };
  const ancestor = findStoredAncestor(tile, ['14', '15', 'layout.json']);
  expect(ancestor).toEqual({ zoom: 15, x: 10, y: 20 });

  // Red is the column and green the row.
  const pixels = Array.from({ length: 256 * 256 }, (_, index) => [index % 256, index >> 8, 0]).flat();
  const image = sharp(Buffer.from(pixels), { raw: { width: 256, height: 256, channels: 3 } });
  const enlarged = sharp(await overzoomTile(tile, ancestor, await image.png().toBuffer()));
  expect(await enlarged.metadata()).toMatchObject({ width: 256, height: 256 });
  const { channels } = await enlarged.stats();
  expect(channels.slice(0, 2)).toMatchObject([{ mean: expect.closeTo(224, -1) }, { mean: expect.closeTo(32, -1) }]);
});
