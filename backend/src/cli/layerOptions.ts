import type { z } from 'zod';

import { layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';

import type { SharedLayerTarget } from '../services/layers/sharedLayers.ts';

export const TEXT_OPTION = { type: 'string' } as const;
export const DETAIL_OPTIONS = { name: TEXT_OPTION, attribution: TEXT_OPTION, 'acquired-at': TEXT_OPTION };
export const TARGET_OPTIONS = {
  ...DETAIL_OPTIONS,
  kind: TEXT_OPTION,
  'layer-id': TEXT_OPTION,
  'allow-older': { type: 'boolean' } as const,
};

/** Renames `acquired-at` to `acquiredAt`, and so on. */
function convertOptionNames(values: object): object {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name.replace(/-(.)/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

export function parseOptions<Output>(schema: z.ZodType<Output>, values: object, usage: string): Output {
  const { data, error } = schema.safeParse(convertOptionNames(values));
  if (error) throw new Error(`${error.issues[0].message}\nUsage: ${usage}`);
  return data;
}

export function parseLayerTarget(
  values: { name?: string; 'layer-id'?: string; 'allow-older'?: boolean },
  usage: string,
): SharedLayerTarget {
  return {
    fields: parseOptions(layerFieldsSchema, values, usage),
    replacedLayerId: values['layer-id'],
    isOlderAllowed: values['allow-older'],
  };
}
