import { removeSharedLayer } from '../services/layers/sharedLayers.ts';
import type { Command } from './command.ts';

export const listLayersCommand: Command = {
  name: 'list-layers',
  usage: 'list-layers',
  async run({ repositories }) {
    console.table(await repositories.layers.listShared(), ['id', 'kind', 'name', 'acquiredAt']);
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
