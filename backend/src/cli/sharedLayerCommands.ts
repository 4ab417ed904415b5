import { parseArgs } from 'node:util';

import { layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';

import { removeSharedLayer, editSharedLayer } from '../services/layers/sharedLayers.ts';
import type { Command } from './command.ts';
import { DETAIL_OPTIONS, parseOptions } from './layerOptions.ts';

export const listLayersCommand: Command = {
  name: 'list-layers',
  usage: 'list-layers',
  async run({ repositories }) {
    console.table(await repositories.layers.listShared(), ['id', 'kind', 'name', 'acquiredAt']);
  },
};

export const editLayerCommand: Command = {
  name: 'edit-layer',
  usage: 'edit-layer <id> [--name <name>] [--acquired-at YYYY-MM-DD] [--attribution <text>]',
  async run(context, commandArguments) {
    const { values, positionals } = parseArgs({
      args: commandArguments,
      allowPositionals: true,
      options: DETAIL_OPTIONS,
    });
    if (positionals.length !== 1) throw new Error(`Usage: ${editLayerCommand.usage}`);
    await editSharedLayer(context, positionals[0], (layer) =>
      parseOptions(layerFieldsSchema, { ...layer, ...values }, editLayerCommand.usage),
    );
    console.log(`Changed layer ${positionals[0]} for all teams.`);
  },
};

export const removeLayerCommand: Command = {
  name: 'remove-layer',
  usage: 'remove-layer <id>',
  async run(context, [layerId]) {
    if (!layerId) throw new Error(`Usage: ${removeLayerCommand.usage}`);
    await removeSharedLayer(context, layerId);
    console.log(`Removed layer ${layerId} from all teams.`);
  },
};
