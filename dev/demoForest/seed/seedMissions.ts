import { openAsBlob } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { planFlight } from '@latvus/domain/flights/planFlight.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { convertToPolygon, type ScenePoint } from '../scene/coordinates.ts';
import { generateSurvey } from '../survey/generateSurvey.ts';
import { createSurveyCameras, SURVEY_SETTINGS } from '../survey/surveyCameras.ts';
import { generateMissingPath } from './generatedFiles.ts';
import type { SeedContext } from './seedContext.ts';

interface DemoFlight {
  name: string;
  center: ScenePoint;
  directoryName: string;
}

const PHOTO_COUNT = 25;
const PHOTO_WIDTH_PX = 1200;
const FINISHED_FLIGHT: DemoFlight = {
  name: 'Regeneration check',
  center: [-110, 150],
  directoryName: 'finished-flight',
};
/** Left in the planned state, for a newcomer to import its photos. */
export const SAMPLE_FLIGHT: DemoFlight = { name: 'Thinning survey', center: [-200, 560], directoryName: 'photos' };

export function generateFlightPhotos({ center, directoryName }: DemoFlight, outputDirectory: string): Promise<string> {
  return generateMissingPath(join(outputDirectory, directoryName), (path) =>
    generateSurvey({ outputDirectory: path, photoCount: PHOTO_COUNT, widthPx: PHOTO_WIDTH_PX, center }),
  );
}

/** Plans both flights and starts the finished one's processing. Returns the path of that mission's state. */
export async function seedMissions(
  { colleague, createId, saveMissing }: SeedContext,
  propertyId: string,
  outputDirectory: string,
): Promise<string> {
  const missions = [FINISHED_FLIGHT, SAMPLE_FLIGHT].map(({ name, center }) => {
    const area = convertToPolygon(createSurveyCameras(center, PHOTO_COUNT).extent);
    const fields = { id: createId(name), propertyId, name, area, updatedAt: new Date().toISOString() };
    const takeOffPoint = { type: 'Point' as const, coordinates: area.coordinates[0][0] };
    return createRecord('flightMission', { ...planFlight(area, SURVEY_SETTINGS), ...fields, takeOffPoint });
  });
  await saveMissing(
    colleague,
    missions.map((record) => ({ entity: 'flightMission', record })),
  );

  const [{ id: recordId }] = missions;
  const missionPath = `/missions/${recordId}`;
  const { state } = await colleague.sendRequest<FlightMission>(missionPath);
  if (state === 'processing' || state === 'ready') return missionPath;
  const photoDirectory = await generateFlightPhotos(FINISHED_FLIGHT, outputDirectory);
  for (const fileName of await readdir(photoDirectory)) {
    await colleague.uploadFile('/media', { recordId }, await openAsBlob(join(photoDirectory, fileName)), fileName);
  }
  await colleague.sendRequest(`${missionPath}/process`, {});
  return missionPath;
}
