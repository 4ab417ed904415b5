import { parse, resolve, basename, dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import { readdir, readFile } from 'node:fs/promises';

import { layerAnswersSchema, type LayerQuestion } from '@latvus/domain/layers/layerQuestions.ts';
import { groupLayerFiles, readSidecars } from '@latvus/domain/layers/sidecarFiles.ts';

import { isLayerFileError } from '../processing/raster/layerFileError.ts';
import { publishSharedLayer } from '../services/layers/sharedLayers.ts';
import type { Command } from './command.ts';
import { parseLayerTarget, parseOptions, TARGET_OPTIONS, TEXT_OPTION } from './layerOptions.ts';
import { buildLayerVersion } from '../services/layers/buildLayerVersion.ts';

const USAGE =
  'import-layer --kind basemap|satellite|treeHeight [--acquired-at YYYY-MM-DD] [--name <name>] ' +
  '[--attribution <text>] [--layer-id <id to replace> [--allow-older]] [--crs <EPSG code>] ' +
  '[--height-unit m|dm|cm|ft] [--zero-meaning ground|noData] [--surface canopy] <file>...';
const OPTION_BY_QUESTION: Record<LayerQuestion['field'], string> = {
  crs: '--crs <EPSG code>',
  heightUnit: '--height-unit m|dm|cm|ft',
  zeroMeaning: '--zero-meaning ground|noData',
  surface: '--surface canopy',
};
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
    const { values, positionals } = parseArgs({
      args: commandArguments,
      allowPositionals: true,
      options: {
        ...TARGET_OPTIONS,
        crs: TEXT_OPTION,
        'height-unit': TEXT_OPTION,
        'zero-meaning': TEXT_OPTION,
        surface: TEXT_OPTION,
      },
    });
    const groups = groupLayerFiles(positionals.map((path) => ({ path: resolve(path), name: basename(path) })));
    const answers = parseOptions(layerAnswersSchema, values, USAGE);
    if (groups.length === 0) throw new Error(`Usage: ${USAGE}`);
    if (values['layer-id'] && groups.length > 1)
      throw new Error(`--layer-id takes one file or one laser scan, got ${groups.length}.`);

    const failures: string[] = [];
    for (const [file, ...parts] of groups) {
      const { path } = file;
      const name = values.name ?? parse(path).name;
      const target = parseLayerTarget({ ...values, name }, USAGE);
      const siblings = await readdir(dirname(path), { withFileTypes: true });
      const sidecars = await readSidecars(file.name, siblings, (sibling) =>
        readFile(join(dirname(path), sibling.name)),
      );
      const source = { ...file, parts, fields: target.fields, sidecars, answers };
      const layer = await publishSharedLayer(context, target, (version) =>
        buildLayerVersion(version, source, { onProgress: createProgressPrinter(name) }),
      ).catch((error) => {
        if (!isLayerFileError(error)) throw error;
        const { question } = error.cause;
        // The message of a scan with several files names the faulty one.
        const prefix = parts.length > 0 ? '' : `${path}: `;
        failures.push(
          `${prefix}${error.message}${question ? ` Answer with ${OPTION_BY_QUESTION[question.field]}.` : ''}`,
        );
      });
      if (!layer) continue;
      console.log(
        `Imported "${layer.name}" for all teams as layer ${layer.id}, zooms ${layer.minZoom}-${layer.maxZoom}.`,
      );
    }
    if (failures.length > 0) throw new Error(failures.join('\n'));
  },
};
