import { type ReactElement, useState } from 'react';

import { calculateTotals } from '@latvus/domain/proposals/totals.ts';
import { type Action, ACTION_STATUS_LABELS, type ActionStatus } from '@latvus/domain/records/action.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { type Units, useUnits } from '../../hooks/useUnits.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectActions } from '../../store/planning/planSelectors.ts';
import type { PlanListProps } from '../../types/planListProps.ts';
import { ActionCard } from '../../components/planning/ActionCard.tsx';
import { VolumeChart } from './VolumeChart.tsx';

const STATUS_OPTIONS = createChipOptions({ all: 'All', ...ACTION_STATUS_LABELS });

/** Each year's heading, followed by its actions in descending order of volume. */
function createRows(actions: readonly Action[], { formatQuantity }: Units): (string | Action)[] {
  const years = [...new Set(actions.map(({ plannedYear }) => plannedYear))].sort((first, second) => first - second);
  return years.flatMap((year) => {
    const yearActions = actions
      .filter(({ plannedYear }) => plannedYear === year)
      .sort((first, second) => second.volumeM3 - first.volumeM3);
    const { totalVolumeM3 } = calculateTotals(yearActions.filter(({ status }) => status !== 'cancelled'));
    return [
      `${year} · ${formatCount(yearActions.length, 'action')} · ${formatQuantity(totalVolumeM3, 'volume')}`,
      ...yearActions,
    ];
  });
}

export function ActionList({ propertyId }: PlanListProps): ReactElement {
  const units = useUnits();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<ActionStatus | 'all'>('all');
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const actions = useAppSelector((state) => selectActions(state, propertyId));
  const statusActions = actions.filter((action) => status === 'all' || action.status === status);
  const yearActions = statusActions.filter(({ plannedYear }) => plannedYear === selectedYear);
  // The year filter applies only while its bar is in the chart, where it can be cleared.
  const isYearCharted = yearActions.some((action) => action.status !== 'cancelled');

  return (
    <Screen
      isScrollable={false}
      footer={
        propertyId && (
          <AppButton
            label="New action"
            icon="plus"
            onPress={() => navigation.navigate('ActionEditor', { propertyId })}
          />
        )
      }
    >
      <CardList
        data={createRows(isYearCharted ? yearActions : statusActions, units)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        header={
          actions.length > 0 && (
            <>
              <FilterChips label="Action status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
              <VolumeChart actions={statusActions} selectedYear={selectedYear} onSelectYear={setSelectedYear} />
            </>
          )
        }
        emptyState={
          <EmptyState
            icon="axe"
            title={actions.length > 0 ? `No ${status} actions` : 'No actions yet'}
            message="Plan felling, thinning or planting with New action on a property’s map."
          />
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle>{item}</SectionTitle>
          ) : (
            <ActionCard action={item} hasPropertyName={!propertyId} />
          )
        }
      />
    </Screen>
  );
}

export function ActionListScreen({ route }: ScreenProps<'ActionList'>): ReactElement {
  return <ActionList propertyId={route.params.propertyId} />;
}
