import type { ReactElement } from 'react';

import { translateMessage } from '@latvus/domain/i18n/messages.ts';
import { parseDecimal } from '@latvus/domain/input/parseDecimal.ts';

import { t } from '../../i18n/i18n.ts';
import { type Column, type ColumnFilter, isNumericColumn } from '../../utils/table/tableQuery.ts';
import { CheckboxChips } from '../FilterChips.tsx';
import { FieldFrame } from '../forms/FieldFrame.tsx';
import { FieldRow } from '../forms/FieldRow.tsx';
import { LabeledInput } from '../forms/LabeledInput.tsx';

interface ColumnFilterFieldProps<Row> {
  column: Column<Row>;
  filter: ColumnFilter;
  onChange: (filter: ColumnFilter) => void;
}

export function findBoundError(text = '', label = ''): string | undefined {
  const result = parseDecimal(text, label);
  return 'error' in result ? translateMessage(result.error) : undefined;
}

export function ColumnFilterField<Row>({ column, filter, onChange }: ColumnFilterFieldProps<Row>): ReactElement {
  const { label } = column;
  if (column.kind === 'choice') {
    return (
      <FieldFrame label={label}>
        <CheckboxChips
          label={label}
          options={column.options}
          values={filter.values ?? []}
          onChange={(values) => onChange({ values })}
        />
      </FieldFrame>
    );
  }
  if (!isNumericColumn(column)) {
    return (
      <LabeledInput
        label={label}
        hint={column.kind === 'compartmentNumbers' ? t('bulk:query.numbersHint') : undefined}
        value={filter.text ?? ''}
        autoCapitalize="none"
        onChangeText={(text) => onChange({ text })}
      />
    );
  }
  return (
    <FieldRow>
      {(['minimum', 'maximum'] as const).map((bound) => (
        <LabeledInput
          key={bound}
          label={t(`bulk:query.${bound}`, { label })}
          unit={column.unit}
          inputMode="decimal"
          value={filter[bound] ?? ''}
          errorMessage={findBoundError(filter[bound], label)}
          onChangeText={(text) => onChange({ ...filter, [bound]: text })}
        />
      ))}
    </FieldRow>
  );
}
