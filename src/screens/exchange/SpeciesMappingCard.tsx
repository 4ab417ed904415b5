import { type ReactElement, useMemo } from 'react';

import type { TableFeature } from '@latvus/domain/imports/importPreview.ts';
import type { ImportSettings } from '@latvus/domain/imports/rows/importRows.ts';
import { createSpeciesMapping, listSpeciesValues, type SpeciesMapping } from '@latvus/domain/imports/speciesMapping.ts';
import { SPECIES } from '@latvus/domain/records/compartment.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { t } from '../../i18n/i18n.ts';
import { SelectRow } from './SelectRow.tsx';

/** A column with more values than this is hardly a species column, and one row for each would stall the screen. */
const MAX_SHOWN_VALUE_COUNT = 60;

interface SpeciesMappingCardProps {
  features: readonly TableFeature[];
  settings: ImportSettings;
  onChange: (overrides: SpeciesMapping) => void;
}

export function SpeciesMappingCard({ features, settings, onChange }: SpeciesMappingCardProps): ReactElement | null {
  const { columnMapping, speciesOverrides } = settings;
  const values = useMemo(() => listSpeciesValues(features, columnMapping.species), [features, columnMapping.species]);
  if (values.length === 0) return null;
  const mapping = createSpeciesMapping(values, speciesOverrides);
  const options = [
    ...SPECIES.map((value) => ({ value, label: t(`records:species.${value}`) })),
    { value: null, label: t('exchange:species.keepInNote') },
  ];

  return (
    <Card tone="amber">
      <SectionTitle>{t('exchange:species.title')}</SectionTitle>
      <AppText variant="secondary">{t('exchange:species.hint')}</AppText>
      {values.slice(0, MAX_SHOWN_VALUE_COUNT).map(({ key, text, rowCount }) => (
        <SelectRow
          key={key}
          label={text}
          detail={t('exchange:rowCount', { count: rowCount })}
          options={options}
          value={mapping.get(key) ?? null}
          onChange={(species) => onChange(new Map(speciesOverrides).set(key, species))}
        />
      ))}
      {values.length > MAX_SHOWN_VALUE_COUNT && (
        <AppText variant="secondary">
          {t('exchange:species.hidden', { count: values.length - MAX_SHOWN_VALUE_COUNT })}
        </AppText>
      )}
    </Card>
  );
}
