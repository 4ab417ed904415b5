import type { Position } from 'geojson';
import { useMemo, useState } from 'react';

import { findAreasInside, type SourceArea } from '@latvus/domain/imports/rows/standSelection.ts';

interface SelectionStep {
  selectedAreas: readonly SourceArea[];
  /** The vertices of the outline that is being drawn. The areas inside it are selected too. */
  outline: Position[];
}

export interface StandSelectionEditor extends SelectionStep {
  canUndo: boolean;
  undoStep: () => void;
  addVertex: (position: Position) => void;
  replaceAreas: (areas: readonly SourceArea[]) => void;
  /** Removes `areas` when all of them are selected, and adds them otherwise. */
  toggleAreas: (areas: readonly SourceArea[]) => void;
}

export function useStandSelection(
  areas: readonly SourceArea[],
  initialAreas: readonly SourceArea[],
): StandSelectionEditor {
  const [steps, setSteps] = useState<SelectionStep[]>([{ selectedAreas: initialAreas, outline: [] }]);
  const step = steps[steps.length - 1];
  const selectedAreas = useMemo(() => {
    const { outline } = step;
    const enclosedAreas =
      outline.length < 3 ? [] : findAreasInside(areas, [{ type: 'Polygon', coordinates: [[...outline, outline[0]]] }]);
    return [...new Set([...step.selectedAreas, ...enclosedAreas])];
  }, [areas, step]);

  function replaceAreas(nextAreas: readonly SourceArea[]): void {
    setSteps([...steps, { selectedAreas: nextAreas, outline: [] }]);
  }

  function toggleAreas(toggledAreas: readonly SourceArea[]): void {
    const toggled = new Set(toggledAreas);
    const otherAreas = selectedAreas.filter((area) => !toggled.has(area));
    const isSelected = otherAreas.length + toggled.size === selectedAreas.length;
    replaceAreas(isSelected ? otherAreas : [...otherAreas, ...toggled]);
  }

  return {
    selectedAreas,
    outline: step.outline,
    canUndo: steps.length > 1,
    undoStep: () => setSteps(steps.slice(0, Math.max(1, steps.length - 1))),
    addVertex: (position) => setSteps([...steps, { ...step, outline: [...step.outline, position] }]),
    replaceAreas,
    toggleAreas,
  };
}
