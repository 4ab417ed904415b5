import type { Position } from 'geojson';
import { useState } from 'react';

import type { BoundaryProblem } from '@latvus/domain/compartments/boundaryProblem.ts';
import { type AreaFeature, createFeatureSearch } from '@latvus/domain/geometry/features.ts';
import { GeometryError } from '@latvus/domain/geometry/GeometryError.ts';
import {
  moveWithSnapping,
  type VertexHandle,
  type VertexMove,
  type VertexOperations,
} from '@latvus/domain/geometry/vertexOperations.ts';

import { useMap } from '../../../hooks/map/useMap.ts';
import { useStoredValue } from '../../../hooks/useStoredValue.ts';
import { useAppStore } from '../../../store/core/hooks.ts';
import { selectPropertyRecords, selectRecord } from '../../../store/records/recordSelectors.ts';
import { defineStoredValue } from '../../../store/core/storedValues.ts';
import { calculateMetresPerDp } from '../../../utils/map/mapProjection.ts';
import { MIN_HANDLE_SPACING_DP } from './selectHandles.ts';
import type { EditHistory } from './useEditHistory.ts';

const SNAP_TOLERANCE_DP = 12;

export const snappingPreference = defineStoredValue('isSnapping', true);

export interface VertexEditor<Value> extends EditHistory<Value> {
  /** Like `problem`, it is cleared by the next edit. */
  selectedHandle: VertexHandle | undefined;
  problem: BoundaryProblem | undefined;
  setProblem: (problem: BoundaryProblem) => void;
  /** Returns the result of `operation`, or null after showing its GeometryError as `problem`. */
  catchProblem: <Result>(operation: () => Result) => Result | null;
  addPoint: (position: Position) => void;
  /** Moves the selected vertex, or adds one, to a measured `position`, which is never snapped. */
  applyGpsPosition: (position: Position) => void;
  removeSelectedPoint: () => void;
  /** Toggles the selection of a vertex, or turns a midpoint into one. */
  pressHandle: (handle: VertexHandle) => void;
  /** Returns the function that gives the value for each position of the drag. */
  startDrag: (handle: VertexHandle) => (position: Position, isDropped: boolean) => Value;
}

/** Adds selection, snapping and problem marks to `history`. `unsavedChanges` replace their saved snap targets. */
export function useVertexEditor<Value>(
  propertyId: string,
  history: EditHistory<Value>,
  operations: VertexOperations<Value>,
  unsavedChanges: readonly AreaFeature[] = [],
): VertexEditor<Value> {
  const map = useMap();
  const store = useAppStore();
  const [isSnapping] = useStoredValue(snappingPreference);
  const [marks, setMarks] = useState<{ value: Value; selectedHandle?: VertexHandle; problem?: BoundaryProblem }>();
  const { value, commitValue } = history;
  const { selectedHandle, problem } = marks?.value === value ? marks : {};

  const convertDpToMetres = (lengthDp: number): number => lengthDp * calculateMetresPerDp(map.viewport.getValue());
  const startMove = (handle: VertexHandle): VertexMove<Value> =>
    operations.startMove(handle, convertDpToMetres(MIN_HANDLE_SPACING_DP));

  function addSnapping(move: VertexMove<Value>): (position: Position) => Value {
    if (!isSnapping) return move.moveTo;
    const state = store.getState();
    const boundary = selectRecord(state, 'property', propertyId)?.boundary;
    const searchTargets = createFeatureSearch(
      selectPropertyRecords(state, 'compartment', propertyId),
      boundary ? [...unsavedChanges, { id: propertyId, geometry: boundary }] : unsavedChanges,
    );
    return (position) => moveWithSnapping(move, position, searchTargets, convertDpToMetres(SNAP_TOLERANCE_DP));
  }

  return {
    ...history,
    selectedHandle,
    problem,
    setProblem: (nextProblem) => setMarks({ value, problem: nextProblem }),
    catchProblem: (operation) => {
      try {
        return operation();
      } catch (error) {
        if (!(error instanceof GeometryError)) throw error;
        setMarks({ value, problem: error });
        return null;
      }
    },
    addPoint: (position) => commitValue(addSnapping(operations.startInsertion(position))(position)),
    applyGpsPosition: (position) =>
      commitValue((selectedHandle ? startMove(selectedHandle) : operations.startInsertion(position)).moveTo(position)),
    removeSelectedPoint: () => {
      if (selectedHandle)
        commitValue(operations.removeVertex(selectedHandle, convertDpToMetres(MIN_HANDLE_SPACING_DP)));
    },
    pressHandle: (handle) => {
      if (handle.isMidpoint) commitValue(startMove(handle).moveTo(handle.position));
      else
        setMarks({ value, problem, selectedHandle: handle.position === selectedHandle?.position ? undefined : handle });
    },
    startDrag: (handle) => {
      const move = startMove(handle);
      const { dropAt = move.moveTo } = move;
      const dragTo = addSnapping(move);
      const dropTo = addSnapping({
        ...move,
        moveTo: (position) => dropAt(position, convertDpToMetres(SNAP_TOLERANCE_DP)),
      });
      return (position, isDropped) => (isDropped ? dropTo : dragTo)(position);
    },
  };
}
