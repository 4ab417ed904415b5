import { useMemo, useReducer, useState } from 'react';

import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import type { PlanOptions } from '@latvus/domain/imports/plan/importPlan.ts';
import type { ImportSettings } from '@latvus/domain/imports/rows/importRows.ts';
import { compartmentSchema } from '@latvus/domain/records/compartment.ts';

import type { LabeledInputProps } from '../../components/forms/LabeledInput.tsx';
import { useCurrentYear } from '../../hooks/useClock.ts';
import { t } from '../../i18n/i18n.ts';
import { createNumberInputSchema } from '../../utils/forms/numberInput.ts';

/** `settings` decide how the cells are read, and `options` what is done with the rows. */
interface ImportSettingsForm {
  settings: ImportSettings;
  updateSettings: (changes: Partial<ImportSettings>) => void;
  options: PlanOptions;
  updateOptions: (changes: PlanOptions) => void;
  yearInput: LabeledInputProps;
}

function mergeChanges<State>(state: State, changes: Partial<State>): State {
  return { ...state, ...changes };
}

export function useImportSettings(preview: ImportPreview): ImportSettingsForm {
  const [mappings, updateSettings] = useReducer(mergeChanges<ImportSettings>, {
    columnMapping: preview.suggestedMapping,
  });
  const [options, updateOptions] = useReducer(mergeChanges<PlanOptions>, {});
  const [yearText, setYearText] = useState('');
  const placeholder = String(useCurrentYear());
  const label = t('compartmentRules:fields.inventoryYear');
  const parsedYear = createNumberInputSchema(label, compartmentSchema.shape.inventoryYear).safeParse(yearText);
  const defaultInventoryYear = parsedYear.data ?? undefined;
  const settings = useMemo(() => ({ ...mappings, defaultInventoryYear }), [mappings, defaultInventoryYear]);
  const errorMessage = parsedYear.error?.issues[0].message;
  const yearInput = { label, placeholder, value: yearText, onChangeText: setYearText, errorMessage };
  return { settings, updateSettings, options, updateOptions, yearInput };
}
