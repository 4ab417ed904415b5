import type { ReactElement } from 'react';

import { MAX_NOTE_LENGTH } from '@latvus/domain/limits.ts';

import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { t } from '../../i18n/i18n.ts';
import { defineInstructions } from '../../store/workOrders/workOrderThunks.ts';

export function InstructionsInput({ propertyId }: { propertyId: string }): ReactElement {
  const [instructions, setInstructions] = useStoredValue(defineInstructions(propertyId));
  return (
    <LabeledInput
      label={t('field:order.instructions')}
      multiline
      maxLength={MAX_NOTE_LENGTH}
      defaultValue={instructions}
      onChangeText={setInstructions}
    />
  );
}
