import { isMainThread } from 'node:worker_threads';

import { projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

export function projectPosition(position: number[]) {
  return { isMainThread, point: projectToWorld(position), directory: import.meta.dirname };
}
