import { type ReactElement, useMemo, useState } from 'react';

import { filterDamage } from '@latvus/domain/damage/damageFilter.ts';
import { sortByDamageNumber } from '@latvus/domain/damage/damageNumbers.ts';
import type { DamageType } from '@latvus/domain/records/damageRecord.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { DocumentLanguageRow } from '../../components/DocumentLanguageRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectDamageNumbers, selectDamageRecords, selectSalvageIndex } from '../../store/damage/damageSelectors.ts';
import { shareDamageReport } from '../../store/damage/reportThunks.ts';
import { describePeriod } from '../../utils/damageTexts.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import { ClaimFields } from './ClaimFields.tsx';
import { DamageCard } from './DamageCard.tsx';
import { listSeverityOptions, listTypeOptions } from './damageLabels.ts';
import { DamageTotals } from './DamageTotals.tsx';
import { SalvageSelectionBar } from './SalvageSelectionBar.tsx';
import { CanopyLossSummary } from './SuggestionCards.tsx';
import { useClaimForm } from './useClaimForm.ts';

export function DamageListScreen({ route }: ScreenProps<'DamageList'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const { showMessage } = useFeedback();
  const [type, setType] = useState<DamageType | null>(null);
  const [severity, setSeverity] = useState<number | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const { form, firstDay, lastDay } = useClaimForm(propertyId);
  const records = useAppSelector((state) => selectDamageRecords(state, propertyId));
  const numbers = useAppSelector((state) => selectDamageNumbers(state, propertyId));
  const salvageIndex = useAppSelector((state) => selectSalvageIndex(state, propertyId));
  const filter = useMemo(() => ({ type, severity, firstDay, lastDay }), [type, severity, firstDay, lastDay]);
  const matches = useMemo(
    () => sortByDamageNumber(filterDamage(records, filter), numbers).reverse(),
    [records, filter, numbers],
  );
  const selectableIds = matches.map(({ id }) => id).filter((id) => !salvageIndex.has(id));

  const shareReport = form.handleSubmit(async (fields) => {
    const { omittedPhotoCount } = await dispatch(shareDamageReport(propertyId, { ...filter, ...fields }));
    if (omittedPhotoCount > 0) showMessage(t('damage:list.omittedPhotos', { count: omittedPhotoCount }));
  });

  if (records.length === 0) {
    return (
      <Screen>
        <CanopyLossSummary propertyId={propertyId} />
        <EmptyState
          icon="map-marker-alert-outline"
          title={t('damage:list.emptyTitle')}
          message={t('damage:list.emptyMessage')}
        >
          <AppButton label={t('damage:list.mark')} onPress={() => openMap({ propertyId, mode: 'markDamage' })} />
        </EmptyState>
      </Screen>
    );
  }
  const footer = selectedIds ? (
    <SalvageSelectionBar
      propertyId={propertyId}
      selectableIds={selectableIds}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
    />
  ) : (
    <>
      {selectableIds.length > 0 && (
        <AppButton
          label={t('damage:salvage.select')}
          variant="secondary"
          icon="checkbox-multiple-marked-outline"
          onPress={() => setSelectedIds([])}
        />
      )}
      <DocumentLanguageRow propertyId={propertyId}>
        <AppButton
          label={t('damage:list.share')}
          icon="file-pdf-box"
          isDisabled={matches.length === 0}
          onPress={() => shareReport()}
        />
      </DocumentLanguageRow>
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DamageCard
            damage={item}
            isSelected={selectedIds?.includes(item.id)}
            onToggle={() => setSelectedIds(toggleItem(selectedIds ?? [], item.id))}
          />
        )}
        header={
          <>
            {!selectedIds && (
              <>
                <CanopyLossSummary propertyId={propertyId} />
                <DamageTotals propertyId={propertyId} records={matches} />
              </>
            )}
            <FilterChips
              label={t('common:type')}
              options={[{ value: null, label: t('common:all') }, ...listTypeOptions()]}
              value={type}
              onChange={setType}
            />
            <FilterChips
              label={t('damage:severity')}
              options={[{ value: null, label: t('damage:list.anySeverity') }, ...listSeverityOptions()]}
              value={severity}
              onChange={setSeverity}
            />
            <ClaimFields form={form} periodText={describePeriod(filter)} />
          </>
        }
        emptyState={
          <EmptyState
            icon="filter-outline"
            title={t('damage:list.noMatchTitle')}
            message={t('damage:list.noMatchMessage')}
          />
        }
      />
    </Screen>
  );
}
