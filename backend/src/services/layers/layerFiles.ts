import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getTeamDirectory, removeDirectory } from '../../platform/dataDirectories.ts';

interface LayerKey {
  /** Null for a layer that all teams share. */
  teamId: string | null;
  layerId: string;
}

export interface LayerVersion extends LayerKey {
  dataVersion: string;
  directory: string;
}

function getLayerDirectory(dataDirectory: string, { teamId, layerId }: LayerKey): string {
  return join(teamId === null ? dataDirectory : getTeamDirectory(dataDirectory, teamId), 'layers', layerId);
}

export function getVersionDirectory(dataDirectory: string, version: Omit<LayerVersion, 'directory'>): string {
  return join(getLayerDirectory(dataDirectory, version), version.dataVersion);
}

/** Names a new version. Its directory is created by the first write. */
export function createLayerVersion(dataDirectory: string, teamId: string | null, layerId: string): LayerVersion {
  // The time prefix makes a layer's versions sort in creation order.
  const dataVersion = Date.now().toString(36) + randomBytes(4).toString('hex');
  const version = { teamId, layerId, dataVersion };
  return { ...version, directory: getVersionDirectory(dataDirectory, version) };
}

export function removeLayerVersion({ directory }: LayerVersion): Promise<void> {
  return removeDirectory(directory);
}

export function removeLayerFiles(dataDirectory: string, layer: LayerKey): Promise<void> {
  return removeDirectory(getLayerDirectory(dataDirectory, layer));
}

/** Deletes the superseded and abandoned versions of a layer whose `version` has been published. */
export async function removeOtherVersions({ directory, dataVersion }: LayerVersion): Promise<void> {
  const layerDirectory = dirname(directory);
  for (const name of await readdir(layerDirectory)) {
    if (name !== dataVersion) await removeDirectory(join(layerDirectory, name));
  }
}
