import { parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';

import { isLayerFileError } from '../processing/raster/layerFileError.ts';
import { importSharedLayer } from '../services/layers/sharedLayers.ts';
import type { Command } from './command.ts';

const USAGE =
  'import-layer --kind basemap|satellite|treeHeight [--acquired-at YYYY-MM-DD] [--name <name>] ' +
  '[--attribution <text>] [--layer-id <id to replace>] <file>...';
const TEXT_OPTION = { type: 'string' } as const;
const PROGRESS_STEP_PCT = 10;

function createProgressPrinter(name: string): (fraction: number) => void {
  let printedPct = 0;
  return (fraction) => {
    if (100 * fraction < printedPct + PROGRESS_STEP_PCT) return;
    printedPct = Math.floor(100 * fraction);
    console.log(`${name}: ${printedPct}%`);
  };
}

export const importLayerCommand: Command = {
  name: 'import-layer',
  usage: USAGE,
  async run(context, commandArguments) {
    const { values, positionals: paths } = parseArgs({
      args: commandArguments,
      allowPositionals: true,
      options: {
        kind: TEXT_OPTION,
        name: TEXT_OPTION,
        attribution: TEXT_OPTION,
        'acquired-at': TEXT_OPTION,
        'layer-id': TEXT_OPTION,
      },
    });
    const replacedLayerId = values['layer-id'];
    if (paths.length === 0) throw new Error(`Usage: ${USAGE}`);
    if (replacedLayerId && paths.length > 1) throw new Error(`--layer-id takes one file, got ${paths.length}.`);

    for (const path of paths) {
      const name = values.name ?? parse(path).name;
      const { data: fields, error } = layerFieldsSchema.safeParse({
        ...values,
        name,
        acquiredAt: values['acquired-at'],
      });
      if (error) throw new Error(`${error.issues[0].message}\nUsage: ${USAGE}`);
      const source = { path: resolve(path), fields, replacedLayerId };
      const layer = await importSharedLayer(context, source, { onProgress: createProgressPrinter(name) }).catch(
        (error) => {
          throw isLayerFileError(error) ? new Error(`${path}: ${error.message}`) : error;
        },
      );
      console.log(
        `Imported "${layer.name}" for all teams as layer ${layer.id}, zooms ${layer.minZoom}-${layer.maxZoom}.`,
      );
    }
  },
};
