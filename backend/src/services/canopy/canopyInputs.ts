import { createHash } from 'node:crypto';

import { isAreaDamage } from '@latvus/domain/damage/damageOverlap.ts';
import { filterOpenSuggestions } from '@latvus/domain/damage/suggestionReview.ts';
import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
import { compareLayerAge } from '@latvus/domain/layers/layerOrder.ts';
import type { DamageSuggestion } from '@latvus/domain/records/damageSuggestion.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';
import type { Property } from '@latvus/domain/records/property.ts';
import { pickActionScope } from '@latvus/domain/timber/actionGround.ts';
import { getCompletionTime, isCutting } from '@latvus/domain/timber/cuttingHistory.ts';

import type { CanopyLossRequest } from '../../processing/canopy/findCanopyLoss.ts';
import type { HeightSource } from '../../processing/canopy/heightSource.ts';
import type { DoneCutting } from '../../processing/canopy/listCutAreas.ts';
import type { LayerRecord } from '../../repositories/layerRepository.ts';
import { getVersionDirectory } from '../layers/layerFiles.ts';
import type { ServerContext } from '../serverContext.ts';

export interface CanopyInputs extends Pick<CanopyLossRequest, 'searchAreas' | 'exclusions'> {
  /** Their ground is excluded too. Clipping it can take long, so that is left to a thread. */
  cuttings: DoneCutting[];
  openSuggestions: DamageSuggestion[];
  /** The tree height layers over the property, newest first. */
  scans: MapLayer[];
  /** The orthophotos of its flights that have a surface, and the canopy layers made from them so far. */
  orthophotos: MapLayer[];
  canopies: MapLayer[];
  /** Changes whenever the result may. Null when the property has no scan. */
  inputHash: string | null;
}

export function createHeightSource({ settings }: ServerContext, teamId: string, layer: LayerRecord): HeightSource {
  const { id: layerId, isShared, dataVersion, bounds, acquiredAt } = layer;
  const directory = getVersionDirectory(settings.dataDirectory, {
    teamId: isShared ? null : teamId,
    layerId,
    dataVersion,
  });
  return { directory, bounds, acquiredAt: acquiredAt ?? '' };
}

export async function loadCanopyInputs(
  { repositories: { records } }: ServerContext,
  teamId: string,
  { id: propertyId, boundary }: Property,
): Promise<CanopyInputs> {
  const layers = await records.listByEntity(teamId, 'mapLayer');
  const compartments = await records.listByEntity(teamId, 'compartment', { propertyId });
  const missions = await records.listByEntity(teamId, 'flightMission', { propertyId });
  const actions = await records.listByEntity(teamId, 'action', { propertyId });
  const damageRecords = await records.listByEntity(teamId, 'damageRecord', { propertyId });
  const suggestions = await records.listByEntity(teamId, 'damageSuggestion', { propertyId });

  const searchAreas = [...(boundary ? [boundary] : []), ...compartments.map(({ geometry }) => geometry)];
  const scans = layers
    .filter(
      ({ kind, bounds }) =>
        LAYER_KINDS[kind].hasHeights && searchAreas.some((area) => doBoundsIntersect(calculateBounds(area), bounds)),
    )
    .sort((first, second) => compareLayerAge(second, first));
  const orthophotos = layers.filter(({ id }) =>
    missions.some(({ orthophotoKey, processingReport }) => orthophotoKey === id && processingReport?.hasSurface),
  );
  const canopies = layers.filter((layer) => layer.kind === 'flightHeight' && layer.propertyId === propertyId);
  const recordedLosses = damageRecords
    .filter(isAreaDamage)
    .map(({ geometry, observedAt }) => ({ geometry, latestAt: observedAt }));
  const compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
  const cuttings = actions
    .filter((action) => action.status === 'done' && isCutting(action))
    .map((action) => ({
      action,
      compartments: action.compartmentIds.flatMap((id) => compartmentsById.get(id) ?? []),
      doneAt: getCompletionTime(action),
    }));
  const cuttingKeys = cuttings.map(({ action, compartments, doneAt }) => [
    pickActionScope(action),
    compartments.map(({ areaM2 }) => areaM2),
    doneAt,
  ]);
  const openSuggestions = filterOpenSuggestions(suggestions, damageRecords);
  const reviewedLosses = suggestions
    .filter((suggestion) => !openSuggestions.includes(suggestion))
    .map(({ geometry, laterAt }) => ({ geometry, latestAt: laterAt }));
  const exclusions = [...recordedLosses, ...reviewedLosses];

  const versions = [...scans, ...orthophotos].map(({ dataVersion, acquiredAt }) => [dataVersion, acquiredAt]);
  const inputTexts = [...versions, ...searchAreas.map(calculateBounds), ...recordedLosses, ...cuttingKeys].map(
    (input) => JSON.stringify(input),
  );
  const inputHash =
    scans.length === 0 ? null : createHash('sha256').update(inputTexts.sort().join()).digest('base64url');
  return { scans, orthophotos, canopies, searchAreas, exclusions, cuttings, openSuggestions, inputHash };
}
