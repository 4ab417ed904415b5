import { type ReactElement, useMemo } from 'react';

import { divideDamage } from '@latvus/domain/damage/damageTotals.ts';
import { calculateDamageValue } from '@latvus/domain/damage/damageValue.ts';
import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectDamageNumbers } from '../../store/damage/damageSelectors.ts';
import { selectPriceList } from '../../store/planning/planSelectors.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';
import { describeMissingVolumes, describeUnpricedTimber } from '../../utils/damageTexts.ts';

export function DamageTotals({ propertyId, records }: { propertyId: string; records: DamageRecord[] }): ReactElement {
  const navigation = useAppNavigation();
  const { formatQuantity, currency, unitSystem } = useUnits();
  const plan = useAppSelector((state) => selectPlanRecords(state, propertyId));
  const numbers = useAppSelector((state) => selectDamageNumbers(state, propertyId));
  const priceList = useAppSelector(selectPriceList);
  const parts = useMemo(() => divideDamage(records, plan), [records, plan]);
  const value = useMemo(() => calculateDamageValue(parts, priceList), [parts, priceList]);
  const missingText = describeMissingVolumes(records, numbers);
  const unpricedText = describeUnpricedTimber(value, unitSystem);
  const hasValues = value.rows.length > 0;
  return (
    <>
      <FigureGrid>
        <FigureTile
          caption={t('damage:list.area')}
          value={formatQuantity(sumAreaM2(parts) / SQUARE_METRES_PER_HECTARE, 'area')}
          detail={t('damage:list.recordCount', { count: records.length })}
          tone="error"
        />
        <FigureTile
          caption={t('damage:volume')}
          value={formatQuantity(sumVolumeM3(parts), 'volume')}
          detail={t('damage:list.estimated')}
          tone="information"
        />
      </FigureGrid>
      {missingText && <InlineMessage tone="amber" message={missingText} />}
      {hasValues && (
        <Card tone="amber" testID="damage-value">
          {(['valueBefore', 'salvageValue', 'loss'] as const).map((field) => (
            <DetailRow key={field} label={t(`damage:claim.${field}`)} value={formatMoney(value[field], currency, 2)} />
          ))}
        </Card>
      )}
      {unpricedText && (
        <InlineMessage tone="information" message={priceList ? unpricedText : t('damage:claim.noPrices')}>
          <AppButton
            label={t('navigation:titles.PriceList')}
            variant="text"
            onPress={() => navigation.navigate('PriceList')}
          />
        </InlineMessage>
      )}
    </>
  );
}
