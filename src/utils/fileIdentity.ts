import type { PickedFile } from '../types/fileServices.ts';

/** Equal for two picks of the same photo, whose URIs may differ. */
export function getFileIdentity({ name, sizeBytes }: Pick<PickedFile, 'name' | 'sizeBytes'>): string {
  return `${sizeBytes}/${name}`;
}
