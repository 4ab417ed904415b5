/** At up to 4 bytes a character, this keeps a name under the 255-byte limit of phone file systems. */
const MAX_STEM_LENGTH = 60;

/** Replaces each run of characters in `title` that are not letters or digits with a hyphen. */
export function createFileName(title: string, extension: string): string {
  const words = title.normalize().match(/[\p{L}\p{N}]+/gu) ?? ['Latvus'];
  return `${Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
