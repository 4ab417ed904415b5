import { useDeferredValue, useMemo, useState } from 'react';

import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';
import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import type { ImportPlan, PlanOptions } from '@latvus/domain/imports/plan/importPlan.ts';
import { planImport } from '@latvus/domain/imports/plan/planImport.ts';
import { type ImportSettings, type ImportTable, readImportTable } from '@latvus/domain/imports/rows/importRows.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { saveImport } from '../../store/exchange/importHistory.ts';
import { selectPropertyRecords, selectRecords } from '../../store/records/recordSelectors.ts';
import { useUndoImport } from './useUndoImport.ts';

interface ImportPlanner {
  table: ImportTable;
  plan: ImportPlan;
  /** True while `plan` still reflects earlier settings. */
  isStale: boolean;
  /** Null unless savePlan is running. */
  savedCount: number | null;
  savePlan: (fileName: string) => Promise<void>;
}

export function useImportPlan(
  { id: propertyId, boundary }: Property,
  preview: ImportPreview,
  settings: ImportSettings,
  options: PlanOptions,
): ImportPlanner {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const clock = useClock();
  const { createId } = useServices();
  const { showMessage, requestConfirmation } = useFeedback();
  const undoImport = useUndoImport(propertyId);
  const [savedCount, setSavedCount] = useState<number | null>(null);
  // Each saved batch changes the records, which must not start a new plan.
  const areRecordsEqual = (previous: unknown, next: unknown): boolean => savedCount !== null || previous === next;
  const compartments = useAppSelector(
    (state) => selectPropertyRecords(state, 'compartment', propertyId),
    areRecordsEqual,
  );
  const properties = useAppSelector(
    (state) => (options.propertyColumn ? selectRecords(state, 'property') : undefined),
    areRecordsEqual,
  );
  const plannedSettings = useDeferredValue(settings);
  const plannedOptions = useDeferredValue(options);
  const table = useMemo(
    () => readImportTable(preview, plannedSettings, compartments, clock.now()),
    [preview, plannedSettings, compartments, clock],
  );
  const plan = useMemo(
    () =>
      planImport(table, plannedOptions, { propertyId, boundary, compartments, properties, now: clock.now(), createId }),
    [table, plannedOptions, propertyId, boundary, compartments, properties, clock, createId],
  );

  async function confirmProperty(): Promise<boolean> {
    if (!plan.propertyWarning) return true;
    const message = translateMessage(plan.propertyWarning);
    return requestConfirmation({
      title: t('exchange:review.confirmTitle'),
      message,
      confirmLabel: t('exchange:review.confirm'),
    });
  }

  async function savePlan(fileName: string): Promise<void> {
    if (!(await confirmProperty())) return;
    const changes = [...plan.updates, ...plan.additions];
    setSavedCount(0);
    try {
      await dispatch(saveImport(propertyId, fileName, [...plan.properties, ...changes], setSavedCount));
    } catch (error) {
      setSavedCount(null);
      throw error;
    }
    const focusBounds = mergeBounds(changes.map(({ record }) => calculateBounds(record.geometry))) ?? undefined;
    if (navigation.isFocused() && plan.properties.length > 0) navigation.popToTop();
    else if (navigation.isFocused()) openMap({ propertyId, focusBounds });
    showMessage(t('exchange:review.imported', { count: changes.length }), {
      label: t('common:undo'),
      onPress: undoImport,
    });
  }

  return { table, plan, isStale: plannedSettings !== settings || plannedOptions !== options, savedCount, savePlan };
}
