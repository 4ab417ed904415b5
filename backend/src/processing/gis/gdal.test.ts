import { expect, it } from 'vitest';

import { callGdal, loadGdal } from './gdal.ts';

it('registers only the drivers of the offered formats', async () => {
  const gdal = await loadGdal();
  expect(callGdal(gdal, 'GDALGetDriverCount')).toBe(9);
  expect(callGdal(gdal, 'GDALGetDriverByName', 'OGR_VRT')).toBe(0);
});
