import { openAsBlob } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { type DemoLayer } from '../layers/demoLayers.ts';
import { generateMissingPath } from './generatedFiles.ts';
import { allowStatus } from './seedClient.ts';
import type { SeedContext } from './seedContext.ts';

/** Starts the layer's import unless an earlier run has, and returns the path of its state. */
export async function seedLayer({ admin }: SeedContext, layer: DemoLayer, outputDirectory: string): Promise<string> {
  const { kind, name, fileName, writeLayerFile } = layer;
  // The server chooses a layer's id and lists the layer only when it is ready, so the id is kept in a file.
  const idPath = join(outputDirectory, `${parse(fileName).name}.id`);
  const previousId = await readFile(idPath, 'utf8').catch(() => null);
  const previousImport =
    previousId && (await allowStatus(404, admin.sendRequest<{ state: string }>(`/layers/${previousId}`)));
  if (previousImport && previousImport.state !== 'failed') return `/layers/${previousId}`;

  const filePath = await generateMissingPath(join(outputDirectory, fileName), writeLayerFile);
  const fields = {
    kind,
    name,
    attribution: 'Synthetic demo data',
    acquiredAt: `${new Date().getFullYear() - 1}-${layer.monthDay ?? '06-15'}`,
  };
  const { layerId } = await admin.uploadFile<{ layerId: string }>(
    '/layers',
    fields,
    await openAsBlob(filePath),
    fileName,
  );
  await writeFile(idPath, layerId);
  return `/layers/${layerId}`;
}
