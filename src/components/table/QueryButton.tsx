import { type ReactElement, useState } from 'react';

import type { RecordTable } from '../../hooks/useRecordTable.ts';
import { t } from '../../i18n/i18n.ts';
import { filterRows, isFilterActive } from '../../utils/table/tableQuery.ts';
import { AppButton } from '../AppButton.tsx';
import { AppDialog } from '../AppDialog.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
import { FilterChips } from '../FilterChips.tsx';
import { DialogForm } from '../forms/DialogForm.tsx';
import { FieldFrame } from '../forms/FieldFrame.tsx';
import { ColumnFilterField, findBoundError } from './ColumnFilterField.tsx';

function QueryForm<Row>({ table, onClose }: { table: RecordTable<Row>; onClose: () => void }): ReactElement {
  const { columns, rows } = table;
  const [query, setQuery] = useState(table.query);
  const { filters } = query;
  const hasError = Object.values(filters).some((filter) =>
    [filter?.minimum, filter?.maximum].some((text) => findBoundError(text)),
  );

  function applyQuery(nextFilters: typeof filters): void {
    table.setQuery({ ...query, filters: nextFilters });
    onClose();
  }

  return (
    <DialogForm
      title={t('bulk:query.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <AppButton label={t('bulk:query.clear')} variant="text" onPress={() => applyQuery({})} />
          <AppButton
            label={t('bulk:query.apply', { count: filterRows(rows, columns, filters).length })}
            isDisabled={hasError}
            onPress={() => applyQuery(filters)}
          />
        </ButtonRow>
      }
    >
      <FieldFrame label={t('bulk:query.sortBy')}>
        <FilterChips
          isWrapped
          label={t('bulk:query.sortBy')}
          options={columns.map(({ key, label }) => ({ value: key, label }))}
          value={query.sortKey}
          onChange={(sortKey) => setQuery({ ...query, sortKey })}
        />
        <FilterChips
          label={t('bulk:query.direction')}
          options={[
            { value: false, label: t('bulk:query.ascending'), icon: 'arrow-up' },
            { value: true, label: t('bulk:query.descending'), icon: 'arrow-down' },
          ]}
          value={query.isDescending}
          onChange={(isDescending) => setQuery({ ...query, isDescending })}
        />
      </FieldFrame>
      {columns.map((column) => (
        <ColumnFilterField
          key={column.key}
          column={column}
          filter={filters[column.key] ?? {}}
          onChange={(filter) => setQuery({ ...query, filters: { ...filters, [column.key]: filter } })}
        />
      ))}
    </DialogForm>
  );
}

/** Opens the sort order and the filters of `table`, and counts the active filters. */
export function QueryButton<Row>({ table }: { table: RecordTable<Row> }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const filterCount = Object.values(table.query.filters).filter(isFilterActive).length;
  return (
    <>
      <AppButton
        label={t('bulk:query.open') + (filterCount > 0 ? ` (${filterCount})` : '')}
        icon="tune-variant"
        variant={filterCount > 0 ? 'primary' : 'secondary'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog onDismiss={closeDialog}>
          <QueryForm table={table} onClose={closeDialog} />
        </AppDialog>
      )}
    </>
  );
}
