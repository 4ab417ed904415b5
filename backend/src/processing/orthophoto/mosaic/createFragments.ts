import { appendFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { projectPoint } from '../cameras/camera.ts';
import { type Grid, sampleGrid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import { type ImageSize, limitSize } from '../photos/decodePhoto.ts';
import { calculateBlendWeights } from './blendWeights.ts';
import { createBlockMesh, type Mesh } from './blockMesh.ts';
import { CELL_LENGTH, type Fragment, VERTEX_LENGTH } from './fragment.ts';
import type { Block } from './planMosaic.ts';
import { calculatePhotoResolutionM, type View } from './scene.ts';
import { selectSubmesh } from './selectSubmesh.ts';

/** A photo with more pixels than this across one output pixel is reduced while it is decoded. */
const MAX_MINIFICATION = 1.6;

/** Returns the kernel's vertices, with no weight, for `view` decoded at `size`. */
function projectVertices(
  { vertices }: Mesh,
  meshIndices: number[],
  { camera, gains }: View,
  surface: Grid,
  size: ImageSize,
): Float32Array {
  const projected = new Float32Array(VERTEX_LENGTH * meshIndices.length);
  const point: Point = [NaN, NaN];
  for (let index = 0, offset = 0; index < meshIndices.length; index++, offset += VERTEX_LENGTH) {
    const x = vertices[2 * meshIndices[index]];
    const y = vertices[2 * meshIndices[index] + 1];
    projectPoint(camera, x, y, sampleGrid(surface, x, y), point);
    projected[offset] = (point[0] / camera.widthPx + 0.5) * size.widthPx - 0.5;
    projected[offset + 1] = (point[1] / camera.heightPx + 0.5) * size.heightPx - 0.5;
    for (let channel = 0; channel < 3; channel++) {
      projected[offset + 4 + channel] = gains ? sampleGrid(gains[channel], point[0], point[1]) : 1;
    }
  }
  return projected;
}

function calculateSourceBounds(vertices: Float32Array): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (let offset = 0; offset < vertices.length; offset += VERTEX_LENGTH) {
    for (let axis = 0; axis < 2; axis++) {
      bounds[axis] = Math.min(bounds[axis], vertices[offset + axis]);
      bounds[axis + 2] = Math.max(bounds[axis + 2], vertices[offset + axis]);
    }
  }
  return bounds;
}

/** Divides `block` between its photos, and writes the mesh of each one's fragment to `fragmentDirectory`. */
export function createFragments({ fragmentDirectory, block }: { fragmentDirectory: string; block: Block }): Fragment[] {
  const { flightHeightM } = block.scene;
  const mesh = createBlockMesh(block);
  const { cellSizePx, pixelSizeM } = mesh;
  const { viewWeights, edgeDistancesM } = calculateBlendWeights(
    block.scene,
    mesh.vertices,
    2 * cellSizePx * pixelSizeM,
  );

  return viewWeights.flatMap(({ view, surface, vertexIndices, weights }, fragmentIndex) => {
    if (weights.length === 0) return [];
    const sideM = Math.max(view.photo.widthPx, view.photo.heightPx) * calculatePhotoResolutionM(view, flightHeightM);
    const sourceSize = limitSize(view.photo, (MAX_MINIFICATION * sideM) / pixelSizeM);
    const { cells, tileStartCells, meshIndices } = selectSubmesh(mesh, vertexIndices);
    const vertices = projectVertices(mesh, meshIndices, view, surface, sourceSize);
    weights.forEach((weight, index) => {
      // Alpha saturates one pixel inside the mosaic, which antialiases its edge.
      const alpha = 255 * Math.min(edgeDistancesM[vertexIndices[index]] / pixelSizeM, 2 * cellSizePx);
      vertices[VERTEX_LENGTH * index + 2] = weight;
      vertices[VERTEX_LENGTH * index + 3] = weight * alpha;
    });

    const basePath = join(fragmentDirectory, `${block.x}-${block.y}-${fragmentIndex}`);
    const fragment: Fragment = {
      photoId: view.photo.id,
      sourceSize,
      sourceBounds: calculateSourceBounds(vertices),
      cellSizePx,
      cellCount: cells.length / CELL_LENGTH,
      tileStartCells,
      meshPath: `${basePath}.mesh`,
      pixelPath: `${basePath}.pixels`,
    };
    writeFileSync(fragment.meshPath, cells);
    appendFileSync(fragment.meshPath, new Uint8Array(vertices.buffer));
    return fragment;
  });
}
