import type { ReactElement } from 'react';

import { IMPORT_FIELDS } from '@latvus/domain/imports/importPreview.ts';

import { FilterChips } from '../../components/FilterChips.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatResultSamples } from './columnSamples.ts';
import { createUnitChoice, type MappingProps } from './unitChoice.ts';

/** One card for each column whose unit is a guess, with the guess selected. */
export function UnitQuestions(props: MappingProps): ReactElement[] {
  const { unitSystem } = useUnits();
  return IMPORT_FIELDS.filter((field) => props.table.units[field]?.isUncertain).map((field) => {
    const choice = createUnitChoice(field, props);
    const subtitle = t('exchange:columns.unitGuess', {
      label: t(`compartmentRules:fields.${field}`),
      samples: formatResultSamples(props.table, field, unitSystem) || t('exchange:changes.empty'),
    });
    return (
      <ListCard key={field} testID={`unit-question:${field}`} tone="amber" title={choice.label} subtitle={subtitle}>
        <FilterChips {...choice} isWrapped />
      </ListCard>
    );
  });
}
