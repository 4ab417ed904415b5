import type { ReactElement } from 'react';

import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useShowOnMap } from '../../hooks/useShowOnMap.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatDate, formatDateTime } from '../../utils/formatDate.ts';
import { DAMAGE_ICONS, formatSeverity, SEVERITY_TONES } from './damageLabels.ts';
import { SalvagePill } from './SalvagePill.tsx';
import { useDamageExtent } from './useDamageExtent.ts';
import { useDamageStatus } from './useDamageStatus.ts';

interface DamageCardProps {
  damage: DamageRecord;
  /** Undefined unless records are being selected for a salvage action. */
  isSelected?: boolean;
  onToggle?: () => void;
}

export function DamageCard({ damage, isSelected, onToggle }: DamageCardProps): ReactElement {
  const { type, severity, damagedVolumeM3, photoKeys } = damage;
  const showOnMap = useShowOnMap();
  const { formatQuantity } = useUnits();
  const extentText = useDamageExtent(damage);
  const { title, salvageState } = useDamageStatus(damage);
  // Height data has no time of day.
  const timeText = (damage.intactAt ? formatDate : formatDateTime)(damage.observedAt);
  const selectionProps = salvageState === 'none' ? { isChecked: isSelected, onPress: onToggle } : {};
  return (
    <ListCard
      icon={DAMAGE_ICONS[type]}
      tone={SEVERITY_TONES[severity]}
      isMuted={salvageState === 'done'}
      title={title}
      subtitle={`${extentText}\n${timeText}`}
      pills={
        <>
          <StatusPill label={formatSeverity(severity)} tone={SEVERITY_TONES[severity]} />
          {damagedVolumeM3 !== null && <StatusPill label={formatQuantity(damagedVolumeM3, 'volume')} tone="neutral" />}
          {photoKeys.length > 0 && (
            <StatusPill label={t('common:photoCount', { count: photoKeys.length })} tone="neutral" />
          )}
          <SalvagePill state={salvageState} />
        </>
      }
      {...(isSelected === undefined ? { onPress: () => showOnMap(damage) } : selectionProps)}
      testID="damage-card"
    />
  );
}
