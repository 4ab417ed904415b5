import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';

import { t } from '../../i18n/i18n.ts';
import { AppButton } from '../AppButton.tsx';
import { CardList } from '../CardList.tsx';
import { EmptyState } from '../EmptyState.tsx';
import { type ChipOption, FilterChips } from '../FilterChips.tsx';
import type { IconName } from '../Icon.tsx';
import { Screen } from '../Screen.tsx';
import { SectionTitle } from '../SectionTitle.tsx';

interface PlanRecord {
  id: string;
  status: string;
}

interface StatusListProps<Item extends PlanRecord> {
  /** The catalogue that holds the list's texts. */
  namespace: 'actions' | 'proposals';
  icon: IconName;
  records: readonly Item[];
  statusOptions: readonly (ChipOption<Item['status']> & { emptyTitle: string })[];
  /** Orders the records of the chosen status; a string is a heading. Called again when its identity changes. */
  createRows: (records: Item[]) => (Item | string)[];
  renderCard: (record: Item) => ReactElement;
  renderHeader: (statusFilter: ReactElement, records: readonly Item[]) => ReactNode;
  /** Without it, the list has no button for a new record. */
  onCreate: (() => void) | undefined;
}

function getRowKey(row: PlanRecord | string): string {
  return typeof row === 'string' ? row : row.id;
}

function getRowType(row: PlanRecord | string): string {
  return typeof row;
}

/** A list of actions or proposals with a status filter. */
export function PlanList<Item extends PlanRecord>({
  namespace,
  icon,
  records,
  statusOptions,
  createRows,
  renderCard,
  renderHeader,
  onCreate,
}: StatusListProps<Item>): ReactElement {
  const [status, setStatus] = useState<Item['status'] | null>(null);
  const matches = useMemo(() => records.filter((record) => !status || record.status === status), [records, status]);
  const rows = useMemo(() => createRows([...matches]), [createRows, matches]);
  const renderRow = useCallback(
    ({ item }: { item: Item | string }) =>
      typeof item === 'string' ? <SectionTitle>{item}</SectionTitle> : renderCard(item),
    [renderCard],
  );
  const statusFilter = (
    <FilterChips
      label={t(`${namespace}:list.statusFilter`)}
      options={[{ value: null, label: t('common:all') }, ...statusOptions]}
      value={status}
      onChange={setStatus}
    />
  );
  const statusOption = records.length > 0 ? statusOptions.find(({ value }) => value === status) : undefined;
  return (
    <Screen
      isScrollable={false}
      footer={onCreate && <AppButton label={t(`${namespace}:list.create`)} icon="plus" onPress={onCreate} />}
    >
      <CardList
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        header={records.length > 0 && renderHeader(statusFilter, matches)}
        emptyState={
          <EmptyState
            icon={icon}
            title={statusOption?.emptyTitle ?? t(`${namespace}:list.emptyTitle`)}
            message={t(`${namespace}:list.emptyMessage`)}
          />
        }
        renderItem={renderRow}
      />
    </Screen>
  );
}
