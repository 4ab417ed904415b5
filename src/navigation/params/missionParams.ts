import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

export type MissionParams = {
  MissionList: { propertyId: string };
  Mission: { propertyId: string; missionId: string };
  /** With `missionId`, edits that mission's plan. Saving deletes the draft `sketchDraftKey`, in which `area` was drawn. */
  FlightPlanner: { propertyId: string; area: AreaGeometry; missionId?: string; sketchDraftKey?: string };
  FlightExport: { propertyId: string; missionId: string };
  MissionPhotos: { propertyId: string; missionId: string };
  MissionImport: { propertyId: string; missionId: string };
};
