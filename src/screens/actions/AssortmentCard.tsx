import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { getAssortmentKey, type Assortment } from '@latvus/domain/records/assortment.ts';

import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { LabeledInput, type LabeledInputProps } from '../../components/forms/LabeledInput.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import {
  createPriceInputSchema,
  createVolumeInputSchema,
  formatPriceInput,
  formatVolumeInput,
} from '../../utils/forms/amountInput.ts';

interface AmountInputProps extends Pick<LabeledInputProps, 'label' | 'aria-label' | 'unit'> {
  /** NaN while the typed text is invalid. */
  amount: number;
  text: string;
  schema: z.ZodType<number, string>;
  onChange: (amount: number) => void;
}

/** Shows what was typed for as long as it means `amount`, and otherwise `text`. */
function AmountInput({ amount, text, schema, onChange, ...inputProps }: AmountInputProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const { data: typedAmount = NaN, error } = schema.safeParse(typedText);
  const isTyped = typedText !== null && Object.is(typedAmount, amount);
  return (
    <LabeledInput
      {...inputProps}
      inputMode="decimal"
      value={isTyped ? typedText : text}
      errorMessage={isTyped ? error?.issues[0].message : undefined}
      onChangeText={(nextText) => {
        setTypedText(nextText);
        onChange(schema.safeParse(nextText).data ?? NaN);
      }}
    />
  );
}

interface AssortmentCardProps {
  assortment: Assortment;
  /** Null removes the assortment. */
  onChange: (assortment: Assortment | null) => void;
}

export function AssortmentCard({ assortment, onChange }: AssortmentCardProps): ReactElement {
  const { unitSystem, currency, getUnitLabel } = useUnits();
  const name = t(`pricing:timber.${getAssortmentKey(assortment)}`);
  return (
    <ListCard
      title={name}
      trailing={
        <IconButton icon="close" label={t('offers:assortments.remove', { name })} onPress={() => onChange(null)} />
      }
      testID="assortment"
    >
      <FieldRow>
        <AmountInput
          label={t('offers:assortments.volume')}
          aria-label={t('offers:assortments.volumeOf', { name })}
          unit={getUnitLabel('volume')}
          amount={assortment.volumeM3}
          text={assortment.volumeM3 > 0 ? formatVolumeInput(assortment.volumeM3, unitSystem) : ''}
          schema={createVolumeInputSchema(unitSystem)}
          onChange={(volumeM3) => onChange({ ...assortment, volumeM3 })}
        />
        <AmountInput
          label={t('actions:price')}
          aria-label={t('offers:assortments.priceOf', { name })}
          unit={currency}
          amount={assortment.pricePerM3}
          text={formatPriceInput(assortment.pricePerM3, unitSystem)}
          schema={createPriceInputSchema(unitSystem)}
          onChange={(pricePerM3) => onChange({ ...assortment, pricePerM3 })}
        />
      </FieldRow>
    </ListCard>
  );
}
