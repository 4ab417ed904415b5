import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

export type MissionParams = {
  MissionList: { propertyId: string };
  Mission: { propertyId: string; missionId: string };
  FlightPlanner: {
    propertyId: string;
    area: AreaGeometry;
    /** The mission whose plan is edited. */
    missionId?: string;
    /** The mission whose settings a new one starts from. */
    sourceMissionId?: string;
    /** The draft in which `area` was drawn. Saving deletes it. */
    sketchDraftKey?: string;
  };
  FlightExport: { propertyId: string; missionId: string };
  MissionPhotos: { propertyId: string; missionId: string };
  TakeOffPoint: { propertyId: string; missionId: string };
  MissionImport: { propertyId: string; missionId: string };
};
