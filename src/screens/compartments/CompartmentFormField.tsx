import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { getFieldDefinition } from '@latvus/domain/compartments/compartmentFields.ts';
import type { EnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';

import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { SwitchField } from '../../components/forms/SwitchField.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { CompartmentFormValues, FormField } from './compartmentForm.ts';

interface CompartmentFormFieldProps {
  control: Control<CompartmentFormValues, unknown, EnteredAttributes>;
  name: FormField;
  hint?: string;
}

export function CompartmentFormField(props: CompartmentFormFieldProps): ReactElement {
  const { getUnitLabel } = useUnits();
  const definition = getFieldDefinition(props.name);
  const fieldProps = { ...props, label: t(`compartmentRules:fields.${props.name}`) };
  switch (definition.kind) {
    case 'date':
    case 'list':
      throw new Error(`Field ${props.name} has the kind ${definition.kind}, which has no input`);
    case 'metric':
      return <NumberField {...fieldProps} unit={definition.unit} />;
    case 'text':
      return (
        <TextField {...fieldProps} {...(definition.isMultiline ? { multiline: true } : { autoCapitalize: 'none' })} />
      );
    case 'age':
      return <NumberField {...fieldProps} unit={t('compartments:yearsUnit')} inputMode="numeric" />;
    case 'year':
      return <NumberField {...fieldProps} inputMode="numeric" />;
    case 'quantity':
      return <NumberField {...fieldProps} unit={getUnitLabel(definition.quantity)} />;
    case 'choice': {
      const options = definition.options.map(({ value, label }) => ({ value, label: translateMessage(label) }));
      return <ChoiceField {...fieldProps} options={options} isOptional />;
    }
    case 'boolean':
      return <SwitchField {...fieldProps} hint={translateMessage(definition.hint)} />;
  }
}
