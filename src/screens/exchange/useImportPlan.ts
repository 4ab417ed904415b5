import { useDeferredValue, useMemo, useState } from 'react';

import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import type { ImportSettings } from '@latvus/domain/imports/importRows.ts';
import { type ImportPlan, planImport } from '@latvus/domain/imports/planImport.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { importRecords } from '../../store/records/recordThunks.ts';

interface ImportPlanner {
  plan: ImportPlan;
  /** True while `plan` still reflects earlier settings. */
  isStale: boolean;
  /** Null unless saveEdits is running. */
  savedCount: number | null;
  saveEdits: (edits: EntityRecord<'compartment'>[]) => Promise<void>;
}

export function useImportPlan(propertyId: string, preview: ImportPreview, settings: ImportSettings): ImportPlanner {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const clock = useClock();
  const { createId } = useServices();
  const { showMessage } = useFeedback();
  const [savedCount, setSavedCount] = useState<number | null>(null);
  // Each saved batch changes the compartments, which must not start a new plan.
  const compartments = useAppSelector(
    (state) => selectPropertyRecords(state, 'compartment', propertyId),
    (previous, next) => savedCount !== null || previous === next,
  );
  const plannedSettings = useDeferredValue(settings);
  const plan = useMemo(
    () => planImport(preview, plannedSettings, { propertyId, compartments, now: clock.now(), createId }),
    [preview, plannedSettings, propertyId, compartments, clock, createId],
  );

  async function saveEdits(edits: EntityRecord<'compartment'>[]): Promise<void> {
    setSavedCount(0);
    try {
      await dispatch(importRecords(edits, setSavedCount));
    } catch (error) {
      setSavedCount(null);
      throw error;
    }
    showMessage(t('exchange:review.imported', { count: edits.length }));
    const focusBounds = mergeBounds(edits.map(({ record }) => calculateBounds(record.geometry))) ?? undefined;
    if (navigation.isFocused()) openMap({ propertyId, focusBounds });
  }

  return { plan, isStale: plannedSettings !== settings, savedCount, saveEdits };
}
