import { useCallback, useMemo } from 'react';

import {
  addBoundaryChanges,
  type BoundaryChange,
  isChangeOutdated,
  rebaseChange,
} from '@latvus/domain/compartments/boundaryChanges.ts';
import { getDisplayNumber } from '@latvus/domain/compartments/numbering.ts';
import { trimChanges } from '@latvus/domain/compartments/trimToNeighbours.ts';
import { type AreaFeature, createFeatureSearch } from '@latvus/domain/geometry/features.ts';
import { createAreaOperations } from '@latvus/domain/geometry/vertexOperations.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { useEditHistory } from '../../components/map/sketch/useEditHistory.ts';
import { useVertexEditor, type VertexEditor } from '../../components/map/sketch/useVertexEditor.ts';
import { useDraft } from '../../hooks/forms/useDraft.ts';
import { t } from '../../i18n/i18n.ts';
import { getPointDraftKey } from '../../store/compartments/draftKeys.ts';

const NO_CHANGES: BoundaryChange[] = [];

interface PointEditor extends VertexEditor<BoundaryChange[]> {
  /** The committed changes of the edited compartment, then of the neighbours that still exist. */
  changes: BoundaryChange[];
  /** Set while `changes` come from a draft, or lie on a newer version than the one that they began on. */
  notice: 'restored' | 'rebased' | null;
  /** A compartment that was reshaped meanwhile where `changes` reshape it too. */
  conflictingCompartment: Compartment | undefined;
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
  const { id: compartmentId, propertyId } = compartment;
  const getVersion = useCallback(
    (id: string) => compartments.find((other) => other.id === id) ?? compartment,
    [compartments, compartment],
  );
  const { draft, saveDraft, clearDraft } = useDraft<BoundaryChange[]>({
    key: getPointDraftKey(compartmentId),
    title: t('map:points.draftTitle', { number: getDisplayNumber(compartment, compartments) }),
  });
  const history = useEditHistory(NO_CHANGES, draft, (value) => (value.length > 0 ? saveDraft(value) : clearDraft()));
  const changes = useMemo(
    () =>
      history.value
        .filter((change) => change.id === compartmentId || compartments.some(({ id }) => id === change.id))
        .map((change) => rebaseChange(change, getVersion(change.id)))
        .sort((first, second) => Number(second.id === compartmentId) - Number(first.id === compartmentId)),
    [history.value, compartments, compartmentId, getVersion],
  );
  const target = changes.find(({ id }) => id === compartmentId) ?? compartment;
  const addChanges = (features: readonly AreaFeature[]): BoundaryChange[] =>
    addBoundaryChanges(changes, features, getVersion);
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

  const outdatedChange = changes.find((change) => isChangeOutdated(change, getVersion(change.id)));
  const isRebased = changes.some((change) => !history.value.includes(change));
  return {
    ...editor,
    displayedValue: history.displayedValue === history.value ? changes : history.displayedValue,
    changes,
    notice: isRebased ? 'rebased' : history.value === draft ? 'restored' : null,
    conflictingCompartment: outdatedChange && getVersion(outdatedChange.id),
    trimValue: () => addChanges(trimChanges(compartments, changes)),
    clearChanges,
  };
}
