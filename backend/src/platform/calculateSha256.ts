import { createHash } from 'node:crypto';

import { readFileChunks } from './readFileChunks.ts';

export async function calculateSha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of readFileChunks(path)) hash.update(chunk);
  return hash.digest('hex');
}
