import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { NumberField } from '../../components/forms/TextField.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { CountedSpecies, PlotFields, PlotFormValues } from './plotForm.ts';

interface MedianTreeFieldsProps {
  control: Control<PlotFormValues, unknown, PlotFields>;
  species: CountedSpecies;
  onRemoveStem: () => void;
}

export function MedianTreeFields({ control, species, onRemoveStem }: MedianTreeFieldsProps): ReactElement {
  const { getUnitLabel } = useUnits();
  const speciesName = t(`records:species.${species}`);
  const [diameterLabel, heightLabel] = [t('fieldRules:fields.diameter'), t('fieldRules:fields.height')];
  return (
    <ListCard
      title={t('field:plot.medianTree', { species: speciesName })}
      trailing={
        <IconButton
          icon="minus-circle-outline"
          label={t('field:plot.removeStem', { species: speciesName })}
          onPress={onRemoveStem}
        />
      }
    >
      <FieldRow>
        <NumberField
          control={control}
          name={`${species}Diameter`}
          label={diameterLabel}
          aria-label={`${speciesName}: ${diameterLabel}`}
          unit={getUnitLabel('diameter')}
        />
        <NumberField
          control={control}
          name={`${species}Height`}
          label={heightLabel}
          aria-label={`${speciesName}: ${heightLabel}`}
          unit={getUnitLabel('length')}
        />
      </FieldRow>
    </ListCard>
  );
}
