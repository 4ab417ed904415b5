import type { MarkerType } from '../records/siteMarker.ts';

/** In the order in which a work order lists them. A `hazard` endangers the crew, and a `protected` site must not be harmed. */
export const MARKER_ROLES: Record<MarkerType, 'hazard' | 'protected' | 'access' | 'other'> = {
  powerLine: 'hazard',
  softGround: 'hazard',
  crossing: 'hazard',
  stream: 'protected',
  natureSite: 'protected',
  heritageSite: 'protected',
  retentionTrees: 'protected',
  landing: 'access',
  haulRoad: 'access',
  other: 'other',
};
