import { resolve } from 'node:path';

const referenceDataDirectory = process.env.REFERENCE_DATA_DIRECTORY;

/** Tests on real files skip themselves when this is false. */
export const hasReferenceData = Boolean(referenceDataDirectory);

export function getReferencePath(relativePath: string): string {
  if (!referenceDataDirectory) throw new Error(`REFERENCE_DATA_DIRECTORY must be set to read ${relativePath}`);
  return resolve(referenceDataDirectory, relativePath);
}
