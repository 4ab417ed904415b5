import { type ReactElement, useMemo, useState } from 'react';

import type { RecommendedWork } from '@latvus/domain/actions/recommendations.ts';
import { roundAreaHa } from '@latvus/domain/geometry/area.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import { ACTION_TYPES, type ActionType } from '@latvus/domain/records/action.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { CardList } from '../../components/CardList.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { ACTION_TYPE_ICONS } from '../../components/planning/actionAppearance.ts';
import { Screen } from '../../components/Screen.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useBulkChange } from '../../hooks/useBulkChange.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { adoptRecommendations, selectRecommendedWork } from '../../store/bulk/adoptionThunks.ts';
import { selectSortedCompartments } from '../../store/planning/planSelectors.ts';
import { formatRecommendation } from '../../utils/formatCompartmentField.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { toggleItem } from '../../utils/toggleItem.ts';

interface WorkCardProps {
  work: RecommendedWork;
  isChecked: boolean;
  onToggle: () => void;
}

function WorkCard({ work, isChecked, onToggle }: WorkCardProps): ReactElement {
  const { formatQuantity } = useUnits();
  const getDisplayNumber = useDisplayNumber();
  const amounts = joinDetails(
    formatQuantity(roundAreaHa(work.areaM2), 'area'),
    work.volumeM3 > 0 && formatQuantity(work.volumeM3, 'volume'),
  );
  return (
    <ListCard
      title={formatRecommendation(work.recommendation)}
      subtitle={`${formatCompartmentNumbers(work.compartments.map(getDisplayNumber))}\n${amounts}`}
      icon={ACTION_TYPE_ICONS[work.type]}
      tone="information"
      pills={
        work.isRestricted && (
          <StatusPill label={t('outlook:adoption.restricted')} tone="warning" icon="shield-outline" />
        )
      }
      isChecked={isChecked}
      onPress={onToggle}
      testID="recommendation"
    />
  );
}

/** By year, then by compartment number. */
function useSortedWork(propertyId: string): RecommendedWork[] {
  const workItems = useAppSelector((state) => selectRecommendedWork(state, propertyId));
  const compartments = useAppSelector((state) => selectSortedCompartments(state, propertyId));
  return useMemo(() => {
    const indexesById = new Map(compartments.map(({ id }, index) => [id, index]));
    const getIndex = (work: RecommendedWork): number => indexesById.get(work.compartments[0].id) ?? 0;
    return [...workItems].sort(
      (first, second) => first.plannedYear - second.plannedYear || getIndex(first) - getIndex(second),
    );
  }, [workItems, compartments]);
}

export function RecommendationsScreen({ route, navigation }: ScreenProps<'Recommendations'>): ReactElement {
  const { propertyId } = route.params;
  const runBulkChange = useBulkChange();
  const { formatQuantity } = useUnits();
  const workItems = useSortedWork(propertyId);
  const [type, setType] = useState<ActionType | null>(null);
  const [lastYear, setLastYear] = useState<number | null>(null);
  // Work without a restriction starts selected; toggledKeys inverts that default.
  const [toggledKeys, setToggledKeys] = useState<string[]>([]);
  const isChecked = ({ key, isRestricted }: RecommendedWork): boolean => isRestricted === toggledKeys.includes(key);
  const matches = workItems.filter(
    (work) => (!type || work.type === type) && work.plannedYear <= (lastYear ?? Infinity),
  );
  const selected = matches.filter(isChecked);
  const allOption = { value: null, label: t('common:all') };
  const typeOptions = ACTION_TYPES.filter((value) => workItems.some((work) => work.type === value)).map((value) => ({
    value,
    label: t(`records:actionTypes.${value}`),
  }));
  const yearOptions = [...new Set(workItems.map(({ plannedYear }) => plannedYear))]
    .slice(0, -1)
    .map((value) => ({ value, label: t('outlook:adoption.untilYear', { year: value }) }));

  async function adoptSelection(): Promise<void> {
    const keys = selected.map(({ key }) => key);
    await runBulkChange(adoptRecommendations(propertyId, keys), 'adopted');
    setType(null);
    setLastYear(null);
  }

  const footer =
    workItems.length > 0 ? (
      <>
        <DetailRow
          label={t('common:selectedCount', { count: selected.length })}
          value={formatQuantity(sumVolumeM3(selected), 'volume')}
        />
        <AppButton
          label={t('outlook:adoption.adopt')}
          icon="playlist-check"
          isDisabled={selected.length === 0}
          onPress={adoptSelection}
        />
      </>
    ) : (
      <AppButton
        label={t('outlook:adoption.showActions')}
        icon="axe"
        onPress={() => navigation.replace('ActionList', { propertyId })}
      />
    );
  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        data={matches}
        keyExtractor={({ key }) => key}
        header={
          workItems.length > 0 && (
            <>
              <AppText variant="secondary">{t('outlook:adoption.help')}</AppText>
              <FilterChips
                label={t('common:type')}
                options={[allOption, ...typeOptions]}
                value={type}
                onChange={setType}
              />
              <FilterChips
                label={t('records:fields.plannedYear')}
                options={[{ value: null, label: t('outlook:adoption.allYears') }, ...yearOptions]}
                value={lastYear}
                onChange={setLastYear}
              />
            </>
          )
        }
        emptyState={
          <EmptyState
            icon="playlist-check"
            title={t(workItems.length > 0 ? 'outlook:adoption.noMatchesTitle' : 'outlook:adoption.emptyTitle')}
            message={t(workItems.length > 0 ? 'outlook:adoption.noMatchesMessage' : 'outlook:adoption.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <WorkCard
            work={item}
            isChecked={isChecked(item)}
            onToggle={() => setToggledKeys(toggleItem(toggledKeys, item.key))}
          />
        )}
      />
    </Screen>
  );
}

export function RecommendationsLinkCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const count = useAppSelector((state) => selectRecommendedWork(state, propertyId).length);
  if (count === 0) return null;
  return (
    <ListCard
      title={t('navigation:titles.Recommendations')}
      subtitle={t('outlook:adoption.openCount', { count })}
      icon="playlist-check"
      tone="amber"
      onPress={() => navigation.navigate('Recommendations', { propertyId })}
      testID="overview:Recommendations"
    />
  );
}
