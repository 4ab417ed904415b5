import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getReferencePath } from '../../../../../dev/test/referenceData.ts';

export function listReferencePhotos(surveyName: string) {
  const directory = getReferencePath(`drone/${surveyName}`);
  return readdirSync(directory).map((fileName) => join(directory, fileName));
}

export function readZooCheckpoints() {
  return JSON.parse(readFileSync(getReferencePath('drone/zoo-checkpoints.json'), 'utf8'));
}
