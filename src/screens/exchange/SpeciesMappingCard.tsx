import { type ReactElement, useMemo } from 'react';

import type { TableFeature } from '@latvus/domain/imports/importPreview.ts';
import type { ImportSettings } from '@latvus/domain/imports/importRows.ts';
import { createSpeciesMapping, listSpeciesValues, type SpeciesMapping } from '@latvus/domain/imports/speciesMapping.ts';
import { SPECIES_LABELS } from '@latvus/domain/records/compartment.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { createChipOptions } from '../../components/FilterChips.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { SelectRow } from './SelectRow.tsx';

const SPECIES_OPTIONS = [...createChipOptions(SPECIES_LABELS), { value: null, label: 'Keep in the note' }];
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

  return (
    <Card tone="amber">
      <SectionTitle>Species</SectionTitle>
      <AppText variant="secondary">Check what each value in the file means.</AppText>
      {values.slice(0, MAX_SHOWN_VALUE_COUNT).map(({ key, text, rowCount }) => (
        <SelectRow
          key={key}
          label={text}
          detail={formatCount(rowCount, 'row')}
          options={SPECIES_OPTIONS}
          value={mapping.get(key) ?? null}
          onChange={(species) => onChange(new Map(speciesOverrides).set(key, species))}
        />
      ))}
      {values.length > MAX_SHOWN_VALUE_COUNT && (
        <AppText variant="secondary">
          Not shown: {formatCount(values.length - MAX_SHOWN_VALUE_COUNT, 'rarer value')}.
        </AppText>
      )}
    </Card>
  );
}
