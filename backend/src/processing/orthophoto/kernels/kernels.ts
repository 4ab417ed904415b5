import { readFileSync } from 'node:fs';

import { getKernelsPath } from './buildKernels.ts';

type KernelName =
  | 'accumulateCells'
  | 'addReprojectionErrors'
  | 'applyPointStep'
  | 'blurImage'
  | 'calculateReprojectionCost'
  | 'calculateSignatures'
  | 'convertToFixedPoint'
  | 'convertToLuminance'
  | 'deflateColorTile'
  | 'describeKeypoint'
  | 'detectExtrema'
  | 'downsampleImage'
  | 'encodeJpegScan'
  | 'findOrientations'
  | 'isTileOpaque'
  | 'listEpipolarInliers'
  | 'lowerViewCosts'
  | 'matchSemiGlobally'
  | 'searchBySignature'
  | 'searchByWindow'
  | 'solveSkyline'
  | 'sumEpipolarEquations'
  | 'transformCensus'
  | 'warpCells';

/** backend/assembly documents the parameters. A pointer is the `byteOffset` of an array from `allocateArray`. */
type Kernels = Record<KernelName, (...parameters: number[]) => number> & { memory: { buffer: ArrayBuffer } };

interface TypedArrayConstructor<T> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): T;
  BYTES_PER_ELEMENT: number;
}

// TypeScript declares this global only in its DOM library.
declare const WebAssembly: {
  Module: new (bytes: Uint8Array) => object;
  Instance: new (module: object) => { exports: Kernels };
};

const STATIC_DATA_BYTES = 65_536;
const ALIGNMENT_BYTES = 64;

let kernels: Kernels | undefined;
let freeOffset = STATIC_DATA_BYTES;

/** Returns this thread's instance. `buildKernels` must have completed. */
export function getKernels(): Kernels {
  kernels ??= new WebAssembly.Instance(new WebAssembly.Module(readFileSync(getKernelsPath()))).exports;
  return kernels;
}

/** Runs the synchronous `operation` and then releases the arrays that it allocated. */
export function runWithKernelMemory<T>(operation: () => T): T {
  const startOffset = freeOffset;
  try {
    return operation();
  } finally {
    freeOffset = startOffset;
  }
}

/** Returns uninitialised kernel memory, followed by at least 64 bytes that SIMD loops may overrun into. */
export function allocateArray<T>(ArrayType: TypedArrayConstructor<T>, length: number): T {
  const array = new ArrayType(getKernels().memory.buffer, freeOffset, length);
  freeOffset += (Math.ceil((length * ArrayType.BYTES_PER_ELEMENT) / ALIGNMENT_BYTES) + 1) * ALIGNMENT_BYTES;
  return array;
}

/** Copies `array` to kernel memory and returns its pointer. */
export function copyToKernelMemory(array: ArrayBufferView, paddingBytes = 0): number {
  const copy = allocateArray(Uint8Array, array.byteLength + paddingBytes);
  copy.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength));
  return copy.byteOffset;
}
