import { findExclusion } from '../actions/exclusions.ts';
import { findLinkedCompartmentId } from '../compartments/compartmentLink.ts';
import { applyDisplayNumbers } from '../compartments/numbering.ts';
import { sortByNumber } from '../compartments/sortByNumber.ts';
import { sumAreaM2 } from '../geometry/area.ts';
import type { DamageGeometry } from '../geometry/geometrySchemas.ts';
import { areWithinDistance } from '../geometry/proximity.ts';
import { calculateCoveredAreaM2 } from '../proposals/offeredGround.ts';
import { calculateTotals } from '../proposals/totals.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { SiteMarker } from '../records/siteMarker.ts';
import { HARVEST_SEASONS } from '../records/treeStand.ts';
import { getActionGround, type GroundPart, listExcludedParts } from '../timber/actionGround.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { MARKER_ROLES } from './markerRoles.ts';

const NEARBY_DISTANCE_M = 150;

/** The first distance within which a landing lies decides which landings serve a site. */
const LANDING_DISTANCES_M = [300, 1000, 3000];

export interface WorkSite {
  action: Action;
  /** In the order of their numbers. The compartments are copies with display numbers. */
  ground: GroundPart[];
  areaM2: number;
  /** The strictest of its compartments. */
  harvestSeason: Compartment['harvestSeason'];
  /** The parts of its exclusions that it would otherwise cover. */
  excludedParts: Action['exclusions'];
}

export interface OrderMarker extends SiteMarker {
  /** Identifies the marker on the map and in the lists: M1, M2… */
  reference: string;
  /** The widest strip that is left out around it; null when it is left out of no action. */
  bufferM: number | null;
  /** It lies on ground that is to be worked. */
  isOnGround: boolean;
}

export interface WorkOrder {
  sites: WorkSite[];
  /** Ground under several actions counts once. */
  areaM2: number;
  volumeM3: number;
  /** Hazards first. */
  markers: OrderMarker[];
  protectedCompartments: Compartment[];
}

interface Located {
  geometry: DamageGeometry;
}

function filterNearby<Item extends Located>(
  items: readonly Item[],
  origins: readonly Located[],
  distanceM: number,
): Item[] {
  return items.filter((item) => origins.some((origin) => areWithinDistance(item.geometry, origin.geometry, distanceM)));
}

function createWorkSite(action: Action, propertyCompartments: readonly Compartment[]): WorkSite {
  const covered = propertyCompartments.filter(({ id }) => action.compartmentIds.includes(id));
  const compartments = sortByNumber(applyDisplayNumbers(covered, propertyCompartments));
  const ground = getActionGround(action, compartments);
  const seasons = HARVEST_SEASONS.filter((season) =>
    ground.some(({ compartment }) => compartment.harvestSeason === season),
  );
  const excludedParts = listExcludedParts(action, compartments);
  return { action, ground, areaM2: sumAreaM2(ground), harvestSeason: seasons.at(-1) ?? null, excludedParts };
}

function isMarkerOnGround({ id, geometry }: SiteMarker, { action, ground }: WorkSite): boolean {
  const parts = ground.map((part) => ({ id: part.compartment.id, geometry: part.geometry }));
  return !findExclusion(action, id) && findLinkedCompartmentId(geometry, parts) !== null;
}

/** The sites' landings, and the haul roads that lead from a site or a landing, directly or by way of each other. */
function listAccessMarkers(sites: readonly WorkSite[], markers: readonly SiteMarker[]): SiteMarker[] {
  const [landings, roads] = ['landing', 'haulRoad'].map((type) => markers.filter((marker) => marker.type === type));
  const usedLandings = sites.flatMap(
    ({ ground }) =>
      LANDING_DISTANCES_M.map((distanceM) => filterNearby(landings, ground, distanceM)).find(
        ({ length }) => length > 0,
      ) ?? [],
  );
  const origins = [...sites.flatMap(({ ground }) => ground), ...usedLandings];
  let usedRoads: SiteMarker[] = [];
  for (let previousCount = -1; previousCount < usedRoads.length;) {
    previousCount = usedRoads.length;
    usedRoads = filterNearby(roads, [...origins, ...usedRoads], NEARBY_DISTANCE_M);
  }
  return [...usedLandings, ...usedRoads];
}

/** What a crew needs for `actions`, out of all of the property's `compartments` and `markers`. */
export function createWorkOrder(
  actions: readonly Action[],
  compartments: readonly Compartment[],
  markers: readonly SiteMarker[],
): WorkOrder {
  const sites = sortByNumber(
    actions
      .map((action) => createWorkSite(action, compartments))
      .map((site) => ({ ...site, number: site.ground.at(0)?.compartment.number ?? '' })),
  );
  const ground = sites.flatMap((site) => site.ground);
  const travelled = [...ground, ...listAccessMarkers(sites, markers)];
  const exclusions = actions.flatMap((action) => action.exclusions);
  const typeOrder = Object.keys(MARKER_ROLES);

  function describeMarker(marker: SiteMarker, index: number): OrderMarker {
    const buffersM = exclusions.filter(({ markerId }) => markerId === marker.id).map(({ bufferM }) => bufferM);
    return {
      ...marker,
      reference: `M${index + 1}`,
      bufferM: buffersM.length > 0 ? Math.max(...buffersM) : null,
      isOnGround: sites.some((site) => isMarkerOnGround(marker, site)),
    };
  }

  const protectedCompartments = filterNearby(
    compartments.filter(({ isProtected }) => isProtected),
    travelled,
    NEARBY_DISTANCE_M,
  );
  const partGroups = groupByKey(ground, ({ compartment }) => compartment.id);
  return {
    sites,
    areaM2: [...partGroups.values()].reduce((sumM2, parts) => sumM2 + calculateCoveredAreaM2(parts), 0),
    volumeM3: calculateTotals(actions).totalVolumeM3,
    markers: filterNearby(markers, travelled, NEARBY_DISTANCE_M)
      .sort(
        (first, second) =>
          typeOrder.indexOf(first.type) - typeOrder.indexOf(second.type) ||
          Date.parse(first.observedAt) - Date.parse(second.observedAt),
      )
      .map(describeMarker),
    protectedCompartments: sortByNumber(applyDisplayNumbers(protectedCompartments, compartments)),
  };
}
