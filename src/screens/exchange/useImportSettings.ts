import { useMemo, useState } from 'react';

import type { ColumnMapping, ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import type { ImportSettings } from '@latvus/domain/imports/importRows.ts';
import type { SpeciesMapping } from '@latvus/domain/imports/speciesMapping.ts';
import { compartmentSchema } from '@latvus/domain/records/compartment.ts';

import type { LabeledInputProps } from '../../components/forms/LabeledInput.tsx';
import { t } from '../../i18n/i18n.ts';
import { createNumberInputSchema } from '../../utils/forms/numberInput.ts';

interface ImportSettingsForm {
  settings: ImportSettings;
  setColumnMapping: (mapping: ColumnMapping) => void;
  setSpeciesOverrides: (overrides: SpeciesMapping) => void;
  yearInput: Pick<LabeledInputProps, 'value' | 'onChangeText' | 'errorMessage'>;
}

export function useImportSettings(preview: ImportPreview): ImportSettingsForm {
  const [columnMapping, setColumnMapping] = useState(preview.suggestedMapping);
  const [speciesOverrides, setSpeciesOverrides] = useState<SpeciesMapping>();
  const [yearText, setYearText] = useState('');
  const parsedYear = createNumberInputSchema(
    t('compartmentRules:fields.inventoryYear'),
    compartmentSchema.shape.inventoryYear,
  ).safeParse(yearText);
  const defaultInventoryYear = parsedYear.data ?? undefined;
  const settings = useMemo(
    () => ({ columnMapping, speciesOverrides, defaultInventoryYear }),
    [columnMapping, speciesOverrides, defaultInventoryYear],
  );
  const yearInput = { value: yearText, onChangeText: setYearText, errorMessage: parsedYear.error?.issues[0].message };
  return { settings, setColumnMapping, setSpeciesOverrides, yearInput };
}
