import type { Region } from 'sharp';

import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { sampleGrid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import { decodePhoto, type ImageSize, limitSize } from '../photos/decodePhoto.ts';
import { convertWorldToLocal } from '../photos/localFrame.ts';
import { projectPoint } from '../cameras/camera.ts';
import { calculateBlendWeights, type ViewWeights } from './blendWeights.ts';
import type { Block } from './planMosaic.ts';
import { calculatePhotoResolutionM, hasDenseSurface, type View, WHITE_LEVEL } from './scene.ts';

/** Mesh spacing on the tie-point surface, as a share of the flight height. */
const SMOOTH_CELL_SIZE = 0.008;
/** Floats in a vertex of the warp kernel: source (x, y) at 0, weight at 2, and RGBA factors at 4. */
const VERTEX_LENGTH = 8;
/** Source pixels around the weighted vertices, for the cells in which a photo fades out. */
const REGION_MARGIN_PX = 48;
/** A photo with more pixels than this across one output pixel is reduced while it is decoded. */
const MAX_MINIFICATION = 1.6;

/** Projections and weights are exact at the vertices, and interpolated between them. */
interface Mesh {
  cellSizePx: number;
  cellCount: number;
  pixelSizeM: number;
  /** (x, y, z) on the surface, row by row. */
  vertices: Float64Array;
}

function createMesh({ scene, zoom, x, y, sizeTiles }: Block): Mesh {
  const [left, top] = convertWorldToLocal(scene.frame, [x / 2 ** zoom, y / 2 ** zoom]);
  const [pixelWidthM, pixelHeightM] = scene.frame.metresPerWorldUnit.map((scale) => scale / 2 ** zoom / TILE_SIZE_PX);
  const offsetsM = Array.from({ length: 17 }, (_, index) => (index / 16) * sizeTiles * TILE_SIZE_PX * pixelWidthM);
  const isDense = offsetsM.some((offsetX) =>
    offsetsM.some((offsetY) => hasDenseSurface(scene, left + offsetX, top + offsetY)),
  );
  const cellSizeM = isDense ? scene.surface.spacing : SMOOTH_CELL_SIZE * scene.flightHeightM;
  const cellSizePx = 2 ** clampValue(Math.round(Math.log2(cellSizeM / pixelWidthM)), 2, 4);
  const cellCount = (sizeTiles * TILE_SIZE_PX) / cellSizePx;
  const vertices = new Float64Array(3 * (cellCount + 1) ** 2);
  for (let row = 0, offset = 0; row <= cellCount; row++) {
    for (let column = 0; column <= cellCount; column++, offset += 3) {
      vertices[offset] = left + column * cellSizePx * pixelWidthM;
      vertices[offset + 1] = top + row * cellSizePx * pixelHeightM;
      vertices[offset + 2] = sampleGrid(scene.surface, vertices[offset], vertices[offset + 1]);
    }
  }
  return { cellSizePx, cellCount, pixelSizeM: pixelWidthM, vertices };
}

/** Returns the kernel's vertices for `view` decoded at `size`. */
function createWarpVertices(
  { cellSizePx, cellCount, pixelSizeM, vertices }: Mesh,
  { camera, gains }: View,
  size: ImageSize,
  { vertexIndices, weights }: ViewWeights,
  edgeDistancesM: Float32Array,
): Float32Array {
  const warpVertices = new Float32Array(VERTEX_LENGTH * edgeDistancesM.length);
  const startVertex = Math.max(0, vertexIndices[0] - cellCount - 2);
  const endVertex = Math.min(edgeDistancesM.length, vertexIndices[vertexIndices.length - 1] + cellCount + 3);
  const point: Point = [NaN, NaN];
  for (let vertex = startVertex, weightIndex = 0; vertex < endVertex; vertex++) {
    const offset = VERTEX_LENGTH * vertex;
    projectPoint(camera, vertices[3 * vertex], vertices[3 * vertex + 1], vertices[3 * vertex + 2], point);
    warpVertices[offset] = (point[0] / camera.widthPx + 0.5) * size.widthPx - 0.5;
    warpVertices[offset + 1] = (point[1] / camera.heightPx + 0.5) * size.heightPx - 0.5;
    if (weightIndex === weights.length || vertexIndices[weightIndex] !== vertex) continue;

    const weight = weights[weightIndex++];
    warpVertices[offset + 2] = weight;
    for (let channel = 0; channel < 3; channel++) {
      warpVertices[offset + 4 + channel] = weight * (gains ? sampleGrid(gains[channel], point[0], point[1]) : 1);
    }
    // Alpha saturates one pixel inside the mosaic, which antialiases its edge.
    warpVertices[offset + 7] = weight * Math.min(edgeDistancesM[vertex] / pixelSizeM, 2 * cellSizePx);
  }
  return warpVertices;
}

function findSourceRegion(warpVertices: Float32Array, vertexIndices: number[], size: ImageSize): Region {
  const [[left, width], [top, height]] = [size.widthPx, size.heightPx].map((sizePx, axis) => {
    let [min, max] = [Infinity, -Infinity];
    for (const vertex of vertexIndices) {
      min = Math.min(min, warpVertices[VERTEX_LENGTH * vertex + axis]);
      max = Math.max(max, warpVertices[VERTEX_LENGTH * vertex + axis]);
    }
    const start = clampValue(Math.floor(min) - REGION_MARGIN_PX, 0, sizePx - 1);
    return [start, clampValue(Math.ceil(max) + REGION_MARGIN_PX - start, 1, sizePx - start)];
  });
  return { left, top, width, height };
}

/**
 * Renders `block` as RGBA, with one photo in memory at a time. The pixels lie in the thread's kernel memory, so nothing
 * else may use a kernel until they have been read.
 */
export async function renderBlock(block: Block): Promise<Uint8Array> {
  const { views, flightHeightM } = block.scene;
  const mesh = createMesh(block);
  const marginM = 2 * mesh.cellSizePx * mesh.pixelSizeM;
  const { viewWeights, edgeDistancesM } = calculateBlendWeights(block.scene, mesh.vertices, marginM);
  const allocatePixels = (): Uint8Array => allocateArray(Uint8Array, 4 * (block.sizeTiles * TILE_SIZE_PX) ** 2);
  const pixels = runWithKernelMemory(allocatePixels).fill(0);

  for (const [index, view] of views.entries()) {
    if (viewWeights[index].weights.length === 0) continue;
    const sideM = Math.max(view.photo.widthPx, view.photo.heightPx) * calculatePhotoResolutionM(view, flightHeightM);
    const size = limitSize(view.photo, (MAX_MINIFICATION * sideM) / mesh.pixelSizeM);
    const warpVertices = createWarpVertices(mesh, view, size, viewWeights[index], edgeDistancesM);
    const region = findSourceRegion(warpVertices, viewWeights[index].vertexIndices, size);
    const source = await decodePhoto(view.photo.filePath, size, region);
    runWithKernelMemory(() => {
      const output = allocatePixels();
      getKernels().accumulateWarpedImage(
        copyToKernelMemory(source.pixels, 3 * region.width),
        region.left,
        region.top,
        region.width,
        region.height,
        copyToKernelMemory(warpVertices),
        mesh.cellCount,
        mesh.cellSizePx,
        WHITE_LEVEL,
        output.byteOffset,
      );
    });
  }
  return pixels;
}
