import { type ReactElement, useMemo, useState } from 'react';

import { calculateDamageTotals } from '@latvus/domain/damage/damageTotals.ts';
import { roundAreaHa } from '@latvus/domain/geometry/area.ts';
import type { DamageRecord, DamageType } from '@latvus/domain/records/damageRecord.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { DocumentLanguageRow } from '../../components/DocumentLanguageRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { shareDamageReport } from '../../store/planning/documentThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { DamageCard } from './DamageCard.tsx';
import { listSeverityOptions, listTypeOptions } from './damageLabels.ts';

function DamageTotals({ propertyId, records }: { propertyId: string; records: DamageRecord[] }): ReactElement {
  const { formatQuantity } = useUnits();
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const totals = useMemo(() => calculateDamageTotals(records, compartments), [records, compartments]);
  const sumField = (field: 'areaM2' | 'volumeM3'): number => totals.reduce((sum, total) => sum + total[field], 0);
  return (
    <FigureGrid>
      <FigureTile
        caption={t('damage:list.area')}
        value={formatQuantity(roundAreaHa(sumField('areaM2')), 'area')}
        detail={t('damage:list.recordCount', { count: records.length })}
        tone="error"
      />
      <FigureTile
        caption={t('damage:volume')}
        value={formatQuantity(sumField('volumeM3'), 'volume')}
        detail={t('damage:list.estimated')}
        tone="information"
      />
    </FigureGrid>
  );
}

export function DamageListScreen({ route }: ScreenProps<'DamageList'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const { showMessage } = useFeedback();
  const [type, setType] = useState<DamageType | null>(null);
  const [severity, setSeverity] = useState<number | null>(null);
  const records = useAppSelector((state) => selectPropertyRecords(state, 'damageRecord', propertyId));
  const matches = useMemo(
    () =>
      records
        .filter((record) => (!type || record.type === type) && (!severity || record.severity === severity))
        .sort((first, second) => Date.parse(second.observedAt) - Date.parse(first.observedAt)),
    [records, type, severity],
  );

  async function shareReport(): Promise<void> {
    const { omittedPhotoCount } = await dispatch(shareDamageReport(propertyId));
    if (omittedPhotoCount > 0) showMessage(t('damage:list.omittedPhotos', { count: omittedPhotoCount }));
  }

  if (records.length === 0) {
    return (
      <Screen>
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
  return (
    <Screen
      isScrollable={false}
      footer={
        <DocumentLanguageRow propertyId={propertyId}>
          <AppButton
            label={matches.length < records.length ? t('damage:list.shareAll') : t('damage:list.share')}
            icon="file-pdf-box"
            onPress={shareReport}
          />
        </DocumentLanguageRow>
      }
    >
      <CardList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DamageCard damage={item} />}
        header={
          <>
            <DamageTotals propertyId={propertyId} records={matches} />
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
