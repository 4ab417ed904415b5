import type { ReactElement } from 'react';

import type { DamagePart } from '@latvus/domain/damage/damageTotals.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { SectionTitle } from '../../components/SectionTitle.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectDamageByCompartment } from '../../store/damage/damageSelectors.ts';
import { DamageCard } from './DamageCard.tsx';

/** Without the records whose volume lies in other compartments, or is counted with another record. */
function useDamageParts({ id, propertyId }: Compartment): DamagePart[] {
  const parts = useAppSelector((state) => selectDamageByCompartment(state, propertyId).get(id)) ?? [];
  return parts.filter(({ record, volumeM3 }) => volumeM3 > 0 || !record.damagedVolumeM3);
}

/** The damage that has not been salvaged. */
export function DamagePill({ compartment }: { compartment: Compartment }): ReactElement | null {
  const { formatQuantity } = useUnits();
  const parts = useDamageParts(compartment);
  if (parts.length === 0) return null;
  const volumeM3 = sumVolumeM3(parts);
  const label =
    volumeM3 > 0
      ? t('damage:stand.volume', { volume: formatQuantity(volumeM3, 'volume') })
      : t('damage:stand.noVolume');
  return <StatusPill label={label} tone="error" icon="alert-outline" />;
}

export function DamageSection({ compartment }: { compartment: Compartment }): ReactElement | null {
  const parts = useDamageParts(compartment);
  if (parts.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('navigation:titles.DamageList')}</SectionTitle>
      {parts.map(({ record }) => (
        <DamageCard key={record.id} damage={record} />
      ))}
    </>
  );
}
