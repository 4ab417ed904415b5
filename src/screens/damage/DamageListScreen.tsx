import { type ReactElement, useMemo, useState } from 'react';

import { calculateDamageTotals } from '@latvus/domain/damage/damageTotals.ts';
import { roundAreaHa } from '@latvus/domain/geometry/area.ts';
import type { DamageRecord, DamageType } from '@latvus/domain/records/damageRecord.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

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
import type { ScreenProps } from '../../navigation/types.ts';
import { shareDamageReport } from '../../store/planning/documentThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { DamageCard } from './DamageCard.tsx';
import { SEVERITY_OPTIONS, TYPE_OPTIONS } from './damageLabels.ts';

function DamageTotals({ propertyId, records }: { propertyId: string; records: DamageRecord[] }): ReactElement {
  const { formatQuantity } = useUnits();
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const totals = useMemo(() => calculateDamageTotals(records, compartments), [records, compartments]);
  const sumField = (field: 'areaM2' | 'volumeM3'): number => totals.reduce((sum, total) => sum + total[field], 0);
  return (
    <FigureGrid>
      <FigureTile
        caption="Damaged area"
        value={formatQuantity(roundAreaHa(sumField('areaM2')), 'area')}
        detail={formatCount(records.length, 'record')}
        tone="error"
      />
      <FigureTile
        caption="Damaged volume"
        value={formatQuantity(sumField('volumeM3'), 'volume')}
        detail="Estimated"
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
    if (omittedPhotoCount > 0)
      showMessage(
        `The report leaves out ${formatCount(omittedPhotoCount, 'photo')}: not on this phone, or too many for one PDF.`,
      );
  }

  if (records.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="map-marker-alert-outline"
          title="No damage recorded"
          message="Mark a point, an area or a walked track on the map."
        >
          <AppButton label="Mark damage" onPress={() => openMap({ propertyId, mode: 'markDamage' })} />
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
            label={matches.length < records.length ? 'Share report of all damage' : 'Share damage report'}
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
              label="Type"
              options={[{ value: null, label: 'All' }, ...TYPE_OPTIONS]}
              value={type}
              onChange={setType}
            />
            <FilterChips
              label="Severity"
              options={[{ value: null, label: 'Any' }, ...SEVERITY_OPTIONS]}
              value={severity}
              onChange={setSeverity}
            />
          </>
        }
        emptyState={
          <EmptyState icon="filter-outline" title="No damage matches" message="Choose another type or severity." />
        }
      />
    </Screen>
  );
}
