import { calculateAreaM2 } from '@latvus/domain/geometry/area.ts';
import { searchFeatures } from '@latvus/domain/geometry/features.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { Offer } from '@latvus/domain/records/proposal.ts';
import { MAX_MAP_SHAPE_COUNT, type MapShape } from '@latvus/domain/records/proposalSnapshot.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { colors } from '../../theme/theme.ts';
import { fitDocumentMap, renderDocumentMap } from './documentMap.ts';
import type { Html } from './html.ts';
import { projectCenter, simplifyForPrint } from './mapProjection.ts';

/** At about 0.5 kB each, stored with the proposal on every phone. */
const MAX_NEIGHBOUR_COUNT = 150;

type OfferedGround = Omit<MapShape, 'isOffered'>;

/** `ground` and the nearest `compartments` in view. Empty when `ground` alone has too many parts to store. */
export function createMapShapes(ground: readonly OfferedGround[], compartments: readonly Compartment[]): MapShape[] {
  const projection = fitDocumentMap(ground);
  if (!projection || ground.length > MAX_MAP_SHAPE_COUNT) return [];
  const offeredGeometries = new Set(ground.map(({ geometry }) => geometry));
  const offeredCenters = ground.map(({ geometry }) => projectCenter(geometry, projection));
  const measureDistance = (compartment: Compartment): number => {
    const [x, y] = projectCenter(compartment.geometry, projection);
    return Math.min(...offeredCenters.map((center) => Math.hypot(center[0] - x, center[1] - y)));
  };
  const neighbours = searchFeatures(compartments, projection.visibleBounds)
    .filter(({ geometry }) => !offeredGeometries.has(geometry))
    .map((compartment) => ({ compartment, distance: measureDistance(compartment) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_NEIGHBOUR_COUNT)
    .map(({ compartment }) => compartment);
  return [...ground, ...neighbours].slice(0, MAX_MAP_SHAPE_COUNT).map(({ number, geometry, isProtected }, index) => ({
    number,
    geometry: simplifyForPrint(geometry, projection),
    isOffered: index < ground.length,
    isProtected,
  }));
}

export function renderOfferMap({ snapshot: { mapShapes } }: Offer, unitSystem: UnitSystem): Html | null {
  const hatchedAreas = mapShapes.filter(({ isProtected }) => isProtected);
  const captions = [
    t('documents:proposal.mapCaption'),
    hatchedAreas.length > 0 ? t('documents:proposal.protectedCaption') : '',
  ];
  return renderDocumentMap({
    features: mapShapes
      .filter(({ isOffered }) => isOffered)
      .map(({ geometry, number }) => ({ geometry, label: number })),
    featureColor: colors.amber,
    compartments: mapShapes
      .filter(({ isOffered }) => !isOffered)
      .map((shape, index) => ({ ...shape, id: String(index), areaM2: calculateAreaM2(shape.geometry) })),
    hatchedAreas,
    caption: captions.join(' '),
    unitSystem,
  });
}
