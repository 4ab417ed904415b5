import type { LineString, Position } from 'geojson';
import { useMemo, useState } from 'react';

import type { BoundaryBase } from '@latvus/domain/compartments/boundaryChanges.ts';
import { cleanBoundary } from '@latvus/domain/geometry/repairBoundary.ts';
import { requireValidGeometry } from '@latvus/domain/geometry/validation.ts';
import {
  createAreaOperations,
  createPathOperations,
  type VertexOperations,
} from '@latvus/domain/geometry/vertexOperations.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { useDraft } from '../../../hooks/forms/useDraft.ts';
import { useEditHistory } from './useEditHistory.ts';
import { useVertexEditor, type VertexEditor } from './useVertexEditor.ts';

/** The points placed so far, or a finished area. */
type SketchValue = Position[] | AreaGeometry;

type SketchShape = 'area' | 'line';

interface SketchOptions {
  /** Points snap to this property's boundary and compartments. */
  propertyId: string;
  shape: SketchShape;
  /** Stores the sketch as a draft on every change. */
  draft?: { key: string; title: string };
  /** Edited in place of an empty sketch. Read once. */
  initialArea?: AreaGeometry | null;
  /** The same for a line. */
  initialPath?: Position[];
  /** The record that the sketch is saved to. Points do not snap to its saved geometry. */
  record?: { id: string; base: BoundaryBase };
}

export interface Sketch extends VertexEditor<SketchValue> {
  shape: SketchShape;
  /** A line, possibly of fewer than 2 points, until there is an area. */
  geometry: LineString | AreaGeometry;
  /** Follows a drag. */
  displayedGeometry: LineString | AreaGeometry;
  /** Null for a line or under 3 points. Not validated. Changes at the end of a drag. */
  area: AreaGeometry | null;
  /** `record.base` as it was when the editing began, also across a restart. */
  base: BoundaryBase | undefined;
  /** Returns the valid, normalised area, or null after showing what is wrong. */
  validateArea: () => AreaGeometry | null;
  /** Empties the sketch and deletes its draft. */
  clearSketch: () => Promise<void>;
}

const NO_POSITIONS: Position[] = [];

function closeSketch(value: SketchValue): AreaGeometry {
  return Array.isArray(value) ? { type: 'Polygon', coordinates: [[...value, ...value.slice(0, 1)]] } : value;
}

function useSketchGeometry(value: SketchValue, shape: SketchShape): LineString | AreaGeometry {
  return useMemo(
    () =>
      Array.isArray(value) && (shape === 'line' || value.length < 3)
        ? { type: 'LineString', coordinates: value }
        : closeSketch(value),
    [value, shape],
  );
}

function createOperations(value: SketchValue, id = 'sketch'): VertexOperations<SketchValue> {
  if (Array.isArray(value)) return createPathOperations(value);
  const feature = { id, geometry: value };
  return createAreaOperations(
    feature,
    () => [feature],
    ([change]) => change.geometry,
  );
}

/** A line or an area that the user draws on the enclosing MapCanvas. SketchLayer shows it and takes the taps. */
export function useSketch({
  propertyId,
  shape,
  draft: draftOptions,
  initialArea,
  initialPath = NO_POSITIONS,
  record,
}: SketchOptions): Sketch {
  const { draft, saveDraft, clearDraft } = useDraft<{ value: SketchValue; base?: BoundaryBase }>(
    draftOptions ?? { key: '', title: '' },
  );
  const [{ initialValue, base }] = useState({
    initialValue: initialArea ?? initialPath,
    base: (draft ?? record)?.base,
  });
  const history = useEditHistory<SketchValue>(initialValue, draft?.value, (value) =>
    draftOptions && value !== initialValue ? saveDraft({ value, base }) : clearDraft(),
  );
  const { value } = history;
  const editor = useVertexEditor(propertyId, history, createOperations(value, record?.id));
  const geometry = useSketchGeometry(value, shape);
  return {
    ...editor,
    shape,
    base,
    geometry,
    displayedGeometry: useSketchGeometry(history.displayedValue, shape),
    area: geometry.type === 'LineString' ? null : geometry,
    validateArea: () => editor.catchProblem(() => cleanBoundary(requireValidGeometry(closeSketch(value)))),
    clearSketch: () => {
      history.resetValue(NO_POSITIONS);
      return clearDraft();
    },
  };
}
