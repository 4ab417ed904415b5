import type { SiteMarker } from '@latvus/domain/records/siteMarker.ts';

/** The entities that are placed on the map by GPS, by a tap, by drawing or by walking. */
export type PlacedEntity = 'damageRecord' | 'siteMarker';

export type RecordLocation = Pick<SiteMarker, 'geometry' | 'accuracyM'>;

/** Where and when a new record was placed. */
export type Placement = Pick<SiteMarker, 'geometry' | 'accuracyM' | 'observedAt'>;
