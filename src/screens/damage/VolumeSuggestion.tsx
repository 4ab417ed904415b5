import { type ReactElement, useMemo } from 'react';

import { calculateCoveredVolumeM3 } from '@latvus/domain/damage/coveredVolume.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectStandingCompartments } from '../../store/planning/timberSelectors.ts';

interface VolumeSuggestionProps {
  damage: DamageRecord;
  onAccept: (volumeM3: number) => void;
}

export function VolumeSuggestion({
  damage: { geometry, propertyId },
  onAccept,
}: VolumeSuggestionProps): ReactElement | null {
  const { formatQuantity } = useUnits();
  const compartments = useAppSelector((state) => selectStandingCompartments(state, propertyId));
  const volumeM3 = useMemo(() => calculateCoveredVolumeM3(geometry, compartments), [geometry, compartments]);
  if (volumeM3 === null) return null;
  return (
    <InlineMessage
      tone="information"
      message={t('damage:coveredVolume', { volume: formatQuantity(volumeM3, 'volume') })}
    >
      <AppButton
        label={t('damage:form.use')}
        accessibilityLabel={t('damage:form.useVolume')}
        variant="text"
        onPress={() => onAccept(volumeM3)}
      />
    </InlineMessage>
  );
}
