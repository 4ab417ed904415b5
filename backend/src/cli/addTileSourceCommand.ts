import { parseArgs } from 'node:util';
import { z } from 'zod';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { isValidExtent } from '../processing/raster/tiles/tileSet.ts';
import { createLayerRecord } from '../services/layers/publishLayer.ts';
import { publishSharedLayer } from '../services/layers/sharedLayers.ts';
import { createRemoteEndpoint } from '../services/tiles/remoteEndpoint.ts';
import { storeRemoteSource } from '../services/tiles/remoteSource.ts';
import type { Command } from './command.ts';
import { parseLayerTarget, parseOptions, TARGET_OPTIONS, TEXT_OPTION } from './layerOptions.ts';

const USAGE =
  'add-tile-source --kind basemap|satellite --name <name> --url <template or WMS address> [--wms-layers <names>] ' +
  '[--header "Name: value"] [--attribution <text>] [--bounds=<west,south,east,north>] [--min-zoom 0] [--max-zoom 17] ' +
  '[--cache-mb 2048] [--layer-id <id to replace>]';
const ZOOM_MESSAGE = '--min-zoom and --max-zoom must be whole numbers from 0 to 22, in that order.';
const CACHE_MESSAGE = '--cache-mb must be a number of at least 1.';

const zoomSchema = z.coerce.number(ZOOM_MESSAGE).int(ZOOM_MESSAGE).min(0, ZOOM_MESSAGE).max(22, ZOOM_MESSAGE);
const optionsSchema = z
  .object({
    kind: z.enum(['basemap', 'satellite'], '--kind must be basemap or satellite.'),
    url: z.string('--url is required.'),
    bounds: z
      .string()
      .default('-180,-85.0511,180,85.0511')
      .transform((text) => text.split(',').map(Number) as Bounds)
      .refine(
        (bounds) => bounds.length === 4 && isValidExtent(bounds),
        '--bounds must be west,south,east,north in degrees.',
      ),
    minZoom: zoomSchema.default(0),
    maxZoom: zoomSchema.default(17),
    cacheMb: z.coerce.number(CACHE_MESSAGE).min(1, CACHE_MESSAGE).default(2048),
  })
  .refine(({ minZoom, maxZoom }) => minZoom <= maxZoom, ZOOM_MESSAGE);

/** No route calls this: an address from a team's request would let it reach the server's own network. */
export const addTileSourceCommand: Command = {
  name: 'add-tile-source',
  usage: USAGE,
  async run(context, commandArguments) {
    const { values } = parseArgs({
      args: commandArguments,
      options: {
        ...TARGET_OPTIONS,
        url: TEXT_OPTION,
        'wms-layers': TEXT_OPTION,
        header: { ...TEXT_OPTION, multiple: true },
        bounds: TEXT_OPTION,
        'min-zoom': TEXT_OPTION,
        'max-zoom': TEXT_OPTION,
        'cache-mb': TEXT_OPTION,
      },
    });
    const { url, bounds, minZoom, maxZoom, cacheMb } = parseOptions(optionsSchema, values, USAGE);
    const target = parseLayerTarget(values, USAGE);
    const endpoint = createRemoteEndpoint({
      url,
      wmsLayers: values['wms-layers'],
      headerLines: values.header,
      key: process.env.TILE_SOURCE_KEY,
    });
    const source = { ...endpoint, bounds, minZoom, maxZoom, maxCacheBytes: cacheMb * 1024 ** 2 };
    const layer = await publishSharedLayer(context, target, async (version) =>
      createLayerRecord(version, {
        ...(await storeRemoteSource(source, version.directory)),
        ...target.fields,
        propertyId: null,
      }),
    );
    console.log(`Added "${layer.name}" for all teams as layer ${layer.id}, zooms ${minZoom}-${maxZoom}.`);
  },
};
