import { type ReactElement, useState, useCallback } from 'react';

import { calculateTotals } from '@latvus/domain/proposals/totals.ts';
import { type Action, ACTION_STATUSES } from '@latvus/domain/records/action.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { type Units, useUnits } from '../../hooks/useUnits.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectActions } from '../../store/planning/planSelectors.ts';
import type { PlanListProps } from '../../types/planListProps.ts';
import { ActionCard } from '../../components/planning/ActionCard.tsx';
import { VolumeChart } from './VolumeChart.tsx';
import { joinDetails } from '../../utils/joinDetails.ts';
import { PlanList } from '../../components/planning/PlanList.tsx';
import { t } from '../../i18n/i18n.ts';

/** Each year's heading, followed by its actions in descending order of volume. */
function createYearRows(actions: Action[], selectedYear: number | null, units: Units): (string | Action)[] {
  actions.sort((first, second) => first.plannedYear - second.plannedYear || second.volumeM3 - first.volumeM3);
  // The year filter applies only while its bar is in the chart, where it can be cleared.
  const isYearCharted = actions.some(
    ({ plannedYear, status }) => plannedYear === selectedYear && status !== 'cancelled',
  );
  const listedActions = isYearCharted ? actions.filter(({ plannedYear }) => plannedYear === selectedYear) : actions;
  return [...groupByKey(listedActions, ({ plannedYear }) => String(plannedYear))].flatMap(([year, yearActions]) => {
    const { totalVolumeM3 } = calculateTotals(yearActions.filter(({ status }) => status !== 'cancelled'));
    const count = t('actions:actionCount', { count: yearActions.length });
    return [joinDetails(year, count, units.formatQuantity(totalVolumeM3, 'volume')), ...yearActions];
  });
}

export function ActionList({ propertyId }: PlanListProps): ReactElement {
  const units = useUnits();
  const navigation = useAppNavigation();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const actions = useAppSelector((state) => selectActions(state, propertyId));
  const createRows = useCallback(
    (matches: Action[]) => createYearRows(matches, selectedYear, units),
    [selectedYear, units],
  );
  const renderCard = useCallback(
    (action: Action) => <ActionCard action={action} hasPropertyName={!propertyId} />,
    [propertyId],
  );
  return (
    <PlanList
      namespace="actions"
      icon="axe"
      records={actions}
      statusOptions={ACTION_STATUSES.map((value) => ({
        value,
        label: t(`records:actionStatuses.${value}`),
        emptyTitle: t(`actions:list.noMatches.${value}`),
      }))}
      createRows={createRows}
      renderCard={renderCard}
      renderHeader={(statusFilter, matches) => (
        <>
          {statusFilter}
          <VolumeChart actions={matches} selectedYear={selectedYear} onSelectYear={setSelectedYear} />
        </>
      )}
      onCreate={propertyId ? () => navigation.navigate('ActionEditor', { propertyId }) : undefined}
    />
  );
}

export function ActionListScreen({ route }: ScreenProps<'ActionList'>): ReactElement {
  return <ActionList propertyId={route.params.propertyId} />;
}
