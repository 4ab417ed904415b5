import type { SkylineMatrix } from '../math/skylineMatrix.ts';
import { factorizeMatrix3, substituteBackward, substituteForward } from '../math/vector3.ts';
import type { Camera } from '../cameras/camera.ts';
import type { TiePoints } from '../tiePoints/triangulation.ts';
import { createJacobianRow, linearizeObservation } from './linearizeObservation.ts';
import type { ParameterLayout } from './parameters.ts';

export interface Bundle extends TiePoints {
  cameras: Camera[];
}

/** Normal equations of the camera parameters: matrix × step = vector. */
export interface CameraSystem {
  layout: ParameterLayout;
  matrix: SkylineMatrix;
  vector: Float64Array;
}

/** The camera parameters that one point depends on, and by parameter index the 3 matrix entries that couple them. */
interface Coupling {
  parameters: Int32Array;
  parameterCount: number;
  isListed: Uint8Array;
  entries: Float64Array;
}

/** In px²/m². It limits the step of a point whose rays are nearly parallel. */
const POINT_DAMPING = 1e-4;
/** Stops a false match from jumping behind its cameras. */
const MAX_POINT_STEP_M = 15;

const rows = [createJacobianRow(), createJacobianRow()];
const point = new Float64Array(3);
const pointMatrix = new Float64Array(6);
const pointVector = new Float64Array(3);

function startPoint({ positions }: Bundle, trackIndex: number): void {
  for (let row = 0, offset = 0; row < 3; row++) {
    point[row] = positions[3 * trackIndex + row];
    pointVector[row] = 0;
    for (let column = 0; column <= row; column++) pointMatrix[offset++] = row === column ? POINT_DAMPING : 0;
  }
}

/** Sets `rows` and adds them to the normal equations of the current point. */
function addPointObservation({ cameras, tracks }: Bundle, observation: number, lossScalePx: number): void {
  const camera = cameras[tracks.cameraIndices[observation]];
  const { imagePoints } = tracks;
  linearizeObservation(
    camera,
    point,
    imagePoints[2 * observation],
    imagePoints[2 * observation + 1],
    lossScalePx,
    rows,
  );
  for (const { byPoint, residual } of rows) {
    for (let row = 0, offset = 0; row < 3; row++) {
      pointVector[row] -= byPoint[row] * residual;
      for (let column = 0; column <= row; column++) pointMatrix[offset++] += byPoint[row] * byPoint[column];
    }
  }
}

/** Adds `rows` to the equations of the camera that has `parameters`. */
function addCameraObservation({ matrix, vector }: CameraSystem, parameters: Int32Array, coupling: Coupling): void {
  const { values, rowOffsets } = matrix;
  const rowX = rows[0];
  const rowY = rows[1];
  for (let row = 0; row < parameters.length; row++) {
    const parameter = parameters[row];
    const x = rowX.byCamera[row];
    const y = rowY.byCamera[row];
    vector[parameter] -= x * rowX.residual + y * rowY.residual;
    for (let column = 0; column <= row; column++) {
      values[rowOffsets[parameter] + parameters[column]] += x * rowX.byCamera[column] + y * rowY.byCamera[column];
    }
    for (let axis = 0; axis < 3; axis++) {
      coupling.entries[3 * parameter + axis] += x * rowX.byPoint[axis] + y * rowY.byPoint[axis];
    }
    if (!coupling.isListed[parameter]) coupling.parameters[coupling.parameterCount++] = parameter;
    coupling.isListed[parameter] = 1;
  }
}

/** Subtracts the current point's share from the camera equations, and clears `coupling`. */
function eliminatePoint({ matrix, vector }: CameraSystem, coupling: Coupling): void {
  const { values, rowOffsets } = matrix;
  const { entries, parameterCount } = coupling;
  const parameters = coupling.parameters.subarray(0, parameterCount).sort();
  factorizeMatrix3(pointMatrix);
  substituteForward(pointMatrix, pointVector, 0);
  for (let row = 0; row < parameterCount; row++) {
    const parameter = parameters[row];
    substituteForward(pointMatrix, entries, 3 * parameter);
    const rowOffset = rowOffsets[parameter];
    const x = entries[3 * parameter];
    const y = entries[3 * parameter + 1];
    const z = entries[3 * parameter + 2];
    vector[parameter] -= x * pointVector[0] + y * pointVector[1] + z * pointVector[2];
    for (let column = 0; column <= row; column++) {
      const other = parameters[column];
      values[rowOffset + other] -= x * entries[3 * other] + y * entries[3 * other + 1] + z * entries[3 * other + 2];
    }
  }
  for (const parameter of parameters) {
    coupling.isListed[parameter] = entries[3 * parameter] = entries[3 * parameter + 1] = entries[3 * parameter + 2] = 0;
  }
  coupling.parameterCount = 0;
}

/** Adds the reprojection errors to `system`, with the points eliminated by the Schur complement. */
export function addReprojectionErrors(system: CameraSystem, bundle: Bundle, lossScalePx: number): void {
  const { offsets, cameraIndices } = bundle.tracks;
  const size = system.vector.length;
  const coupling = {
    parameters: new Int32Array(size),
    parameterCount: 0,
    isListed: new Uint8Array(size),
    entries: new Float64Array(3 * size),
  };
  for (let trackIndex = 0; trackIndex < offsets.length - 1; trackIndex++) {
    startPoint(bundle, trackIndex);
    for (let observation = offsets[trackIndex]; observation < offsets[trackIndex + 1]; observation++) {
      addPointObservation(bundle, observation, lossScalePx);
      addCameraObservation(system, system.layout.cameraParameters[cameraIndices[observation]], coupling);
    }
    eliminatePoint(system, coupling);
  }
}

/** Back-substitution: returns the point positions that go with the camera step in the solved `system`. */
export function applyPointStep({ layout, vector }: CameraSystem, bundle: Bundle, lossScalePx: number): Float64Array {
  const { offsets, cameraIndices } = bundle.tracks;
  const positions = bundle.positions.slice();
  for (let trackIndex = 0; trackIndex < offsets.length - 1; trackIndex++) {
    startPoint(bundle, trackIndex);
    for (let observation = offsets[trackIndex]; observation < offsets[trackIndex + 1]; observation++) {
      addPointObservation(bundle, observation, lossScalePx);
      const parameters = layout.cameraParameters[cameraIndices[observation]];
      for (const { byCamera, byPoint } of rows) {
        let change = 0;
        for (let index = 0; index < parameters.length; index++) change += byCamera[index] * vector[parameters[index]];
        for (let axis = 0; axis < 3; axis++) pointVector[axis] -= byPoint[axis] * change;
      }
    }
    factorizeMatrix3(pointMatrix);
    substituteForward(pointMatrix, pointVector, 0);
    substituteBackward(pointMatrix, pointVector, 0);
    const factor = Math.min(1, MAX_POINT_STEP_M / Math.abs(pointVector[2]));
    for (let axis = 0; axis < 3; axis++) positions[3 * trackIndex + axis] += factor * pointVector[axis];
  }
  return positions;
}
