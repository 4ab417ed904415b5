import { useMemo } from 'react';

import { addBoundaryChanges, type BoundaryChange } from '@latvus/domain/compartments/boundaryChanges.ts';
import { trimChanges } from '@latvus/domain/compartments/trimToNeighbours.ts';
import { type AreaFeature, createFeatureSearch } from '@latvus/domain/geometry/features.ts';
import { createAreaOperations } from '@latvus/domain/geometry/vertexOperations.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { useEditHistory } from '../../components/map/sketch/useEditHistory.ts';
import { useVertexEditor, type VertexEditor } from '../../components/map/sketch/useVertexEditor.ts';
import { useDraft } from '../../hooks/forms/useDraft.ts';
import { t } from '../../i18n/i18n.ts';
import { selectBoundaryBase } from '../../store/compartments/boundaryThunks.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { getPointDraftKey } from './draftKeys.ts';

const NO_CHANGES: BoundaryChange[] = [];

interface PointEditor extends VertexEditor<BoundaryChange[]> {
  /** The committed changes of the edited compartment, then of the neighbours that still exist. */
  changes: BoundaryChange[];
  trimValue: () => BoundaryChange[];
  /** Clears the edit history and the draft. */
  clearChanges: () => Promise<void>;
}

/** Edits the vertices of `compartment` and, if `isLinked`, those that its neighbours share with it. */
export function usePointEditor(
  compartment: Compartment,
  compartments: readonly Compartment[],
  isLinked: boolean,
): PointEditor {
  const store = useAppStore();
  const { id: compartmentId, propertyId, number } = compartment;
  const { draft, saveDraft, clearDraft } = useDraft<BoundaryChange[]>({
    key: getPointDraftKey(compartmentId),
    title: t('map:points.draftTitle', { number }),
  });
  const history = useEditHistory(NO_CHANGES, draft, (value) => (value.length > 0 ? saveDraft(value) : clearDraft()));
  const changes = useMemo(
    () =>
      history.value
        .filter((change) => change.id === compartmentId || compartments.some(({ id }) => id === change.id))
        .sort((first, second) => Number(second.id === compartmentId) - Number(first.id === compartmentId)),
    [history.value, compartments, compartmentId],
  );
  const target = changes.find(({ id }) => id === compartmentId) ?? compartment;
  const addChanges = (features: readonly AreaFeature[]): BoundaryChange[] =>
    addBoundaryChanges(changes, features, (id) => selectBoundaryBase(store.getState(), id));
  const operations = createAreaOperations(
    target,
    isLinked ? createFeatureSearch(compartments, changes) : () => [target],
    addChanges,
  );
  const editor = useVertexEditor(propertyId, history, operations, changes);
  function clearChanges(): Promise<void> {
    history.resetValue(NO_CHANGES);
    return clearDraft();
  }

  return { ...editor, changes, trimValue: () => addChanges(trimChanges(compartments, changes)), clearChanges };
}
