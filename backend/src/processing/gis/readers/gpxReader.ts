import type { Position } from 'geojson';

import { calculateDistanceM, calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import { isWgs84Position } from '@latvus/domain/geometry/geometrySchemas.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { MAX_VERTEX_COUNT } from '@latvus/domain/limits.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { closeTrack } from '@latvus/domain/tracks/closeTrack.ts';

import { WGS84 } from '../reprojection.ts';
import type { LayerContent, SourceFeature } from './sourceLayer.ts';
import { findElements, getChildText, readXmlRows, type XmlElement } from './xmlElements.ts';

/** A walker often leaves out the last side, which in a square is a third of the distance walked. */
const MAX_GAP_RATIO = 0.4;

function createBoundary(positions: Position[]): Omit<SourceFeature, 'properties'> {
  // The preview and the import plan report these rows with their own reasons.
  if (positions.length < 3 || positions.length > MAX_VERTEX_COUNT || !positions.every(isWgs84Position)) {
    return { geometry: { type: 'Polygon', coordinates: [positions] } };
  }
  const distanceM = Math.round(calculateDistanceM(positions[0], positions[positions.length - 1]));
  if (distanceM > MAX_GAP_RATIO * calculateLengthM(positions)) {
    return { geometry: null, error: createMessage('standFiles:openTrack', { distanceM }) };
  }
  try {
    return { geometry: closeTrack(positions) };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { geometry: null, error: error.detail };
  }
}

function readTrack(track: XmlElement): SourceFeature {
  const points = findElements(track, 'trkpt', 'rtept');
  const entries = [
    ['name', getChildText(track, 'name')],
    ['description', getChildText(track, 'desc') ?? getChildText(track, 'cmt')],
  ];
  return {
    properties: Object.fromEntries(entries.filter(([, text]) => text !== undefined)),
    ...createBoundary(points.map(({ attributes }) => [Number(attributes.lon), Number(attributes.lat)])),
  };
}

/** Each track or route is one walked boundary. */
export async function readGpx(path: string, encoding: string | undefined): Promise<LayerContent> {
  return { features: await readXmlRows(path, encoding, ['trk', 'rte'], readTrack), crs: WGS84 };
}
