import { join } from 'node:path';
import sharp from 'sharp';

import { MARKER_TYPES } from '@latvus/domain/records/siteMarker.ts';

import { createMarkerSvg, MARKER_IMAGE_SIZE_PX } from '../../src/utils/map/markerSymbols.ts';
import { createForestLandscapeSvg } from '../artwork/forestLandscape.ts';
import { createLogoSvg } from '../artwork/logo.ts';
import { PROJECT_DIRECTORY } from './expoCli.ts';

const SVG_BY_FILE_NAME = {
  'icon.png': createLogoSvg(1024, 'square', 1.6),
  // Android may crop an adaptive icon to its central 61%.
  'adaptive-icon.png': createLogoSvg(1024, 'none', 1.1),
  'logo.png': createLogoSvg(512, 'circle', 1.6),
  'sign-in-forest.jpg': createForestLandscapeSvg(),
  ...Object.fromEntries(
    MARKER_TYPES.map((type) => [`markers/${type}.png`, createMarkerSvg(type, MARKER_IMAGE_SIZE_PX)]),
  ),
};

for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
  await sharp(Buffer.from(svg)).toFile(join(PROJECT_DIRECTORY, 'assets', 'images', fileName));
}
