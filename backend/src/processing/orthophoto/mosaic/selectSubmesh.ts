import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';

import { createPixelBuffer } from '../../raster/pixelBuffers.ts';
import type { Mesh } from './blockMesh.ts';
import { CELL_LENGTH } from './fragment.ts';

interface Submesh {
  cells: Int32Array;
  tileStartCells: number[];
  /** The index in the block's mesh of each vertex that `cells` refer to. */
  meshIndices: number[];
}

const getVertexBuffer = createPixelBuffer();

/** Returns, for each tile of the block, the top left vertex of each cell that has a corner in `vertexIndices`. */
function listCellsByTile({ cellCount, cellSizePx }: Mesh, vertexIndices: number[]): number[][] {
  const tileShift = Math.log2(TILE_SIZE_PX / cellSizePx);
  const sizeTiles = cellCount >> tileShift;
  const cellsByTile = Array.from({ length: sizeTiles ** 2 }, (): number[] => []);
  const isListed = getVertexBuffer((cellCount + 1) ** 2);
  for (const vertex of vertexIndices) {
    const vertexRow = Math.floor(vertex / (cellCount + 1));
    const vertexColumn = vertex - vertexRow * (cellCount + 1);
    for (let row = Math.max(0, vertexRow - 1); row <= vertexRow && row < cellCount; row++) {
      for (let column = Math.max(0, vertexColumn - 1); column <= vertexColumn && column < cellCount; column++) {
        const topLeft = row * (cellCount + 1) + column;
        if (isListed[topLeft]) continue;
        isListed[topLeft] = 1;
        cellsByTile[(row >> tileShift) * sizeTiles + (column >> tileShift)].push(topLeft);
      }
    }
  }
  return cellsByTile;
}

/** Writes the kernel's cell for each of `topLefts` to `cells`, with the block's vertex indices. */
function writeCells({ cellCount, cellSizePx }: Mesh, topLefts: number[], cells: Int32Array): void {
  const tileMask = TILE_SIZE_PX - 1;
  for (let index = 0, offset = 0; index < topLefts.length; index++, offset += CELL_LENGTH) {
    const topLeft = topLefts[index];
    const row = Math.floor(topLeft / (cellCount + 1));
    const column = topLeft - row * (cellCount + 1);
    cells[offset] = 4 * (((row * cellSizePx) & tileMask) * TILE_SIZE_PX + ((column * cellSizePx) & tileMask));
    cells[offset + 1] = topLeft;
    cells[offset + 2] = topLeft + 1;
    cells[offset + 3] = topLeft + cellCount + 1;
    cells[offset + 4] = topLeft + cellCount + 2;
  }
}

/** Replaces each vertex index in `cells` with its position in `meshIndices`, to which it is appended if missing. */
function renumberVertices({ cellCount }: Mesh, cells: Int32Array, meshIndices: number[]): void {
  const positions = getVertexBuffer((cellCount + 1) ** 2, -1);
  for (let position = 0; position < meshIndices.length; position++) positions[meshIndices[position]] = position;
  for (let start = 0; start < cells.length; start += CELL_LENGTH) {
    for (let offset = start + 1; offset <= start + 4; offset++) {
      const vertex = cells[offset];
      if (positions[vertex] < 0) positions[vertex] = meshIndices.push(vertex) - 1;
      cells[offset] = positions[vertex];
    }
  }
}

/** Selects the cells around `vertexIndices`, which become the submesh's first vertices. */
export function selectSubmesh(mesh: Mesh, vertexIndices: number[]): Submesh {
  const cellsByTile = listCellsByTile(mesh, vertexIndices);
  const cells = new Int32Array(CELL_LENGTH * cellsByTile.reduce((sum, { length }) => sum + length, 0));
  const tileStartCells = [0];
  for (const [tileIndex, topLefts] of cellsByTile.entries()) {
    writeCells(mesh, topLefts, cells.subarray(CELL_LENGTH * tileStartCells[tileIndex]));
    tileStartCells.push(tileStartCells[tileIndex] + topLefts.length);
  }
  const meshIndices = [...vertexIndices];
  renumberVertices(mesh, cells, meshIndices);
  return { cells, tileStartCells, meshIndices };
}
