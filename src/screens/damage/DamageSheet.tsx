import type { ReactElement } from 'react';

import { isSalvageSuggested } from '@latvus/domain/damage/salvage.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { GoToButton } from '../../components/map/controls/GoToButton.tsx';
import { ActionCard } from '../../components/planning/ActionCard.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { describeEstimate } from '../../utils/damageTexts.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { ObservationDetails } from '../placement/ObservationDetails.tsx';
import { RelocateButton } from '../placement/RelocateButton.tsx';
import { formatSeverity, SEVERITY_TONES } from './damageLabels.ts';
import { useDamageExtent } from './useDamageExtent.ts';
import { useDamageStatus } from './useDamageStatus.ts';
import { useOpenSalvage } from './useOpenSalvage.ts';
import { useOverlapNote } from './useOverlapNote.ts';

export function DamageSheet({ damage, onClose }: { damage: DamageRecord; onClose: () => void }): ReactElement {
  const { id, propertyId, damagedVolumeM3 } = damage;
  const navigation = useAppNavigation();
  const openSalvage = useOpenSalvage(propertyId);
  const { formatQuantity, unitSystem } = useUnits();
  const { title, salvageActions, salvageState } = useDamageStatus(damage);
  const subtitle = joinDetails(useDamageExtent(damage), salvageState !== 'none' && t(`damage:salvage.${salvageState}`));
  const overlapNote = useOverlapNote(damage, damage.type);
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <EditingHint recordId={id} />
      {salvageState === 'none' && isSalvageSuggested(damage) && (
        <AppButton label={t('damage:createSalvage')} icon="axe" onPress={() => openSalvage([id])} />
      )}
      {salvageState === 'planned' && (
        <AppButton label={t('damage:salvage.open')} icon="axe" onPress={() => openSalvage([id])} />
      )}
      <ButtonRow>
        <AppButton
          label={t('common:edit')}
          accessibilityLabel={t('damage:form.editTitle')}
          variant="secondary"
          icon="pencil-outline"
          onPress={() => navigation.navigate('DamageEditor', { propertyId, damageId: id })}
        />
        <RelocateButton record={damage} />
        <GoToButton propertyId={propertyId} recordId={id} />
      </ButtonRow>
      <FigureGrid>
        <FigureTile
          caption={t('damage:severity')}
          value={formatSeverity(damage.severity)}
          tone={SEVERITY_TONES[damage.severity]}
        />
        <FigureTile
          caption={t('damage:volume')}
          value={damagedVolumeM3 === null ? '–' : formatQuantity(damagedVolumeM3, 'volume')}
          detail={describeEstimate(damage, unitSystem) || undefined}
          tone="information"
        />
      </FigureGrid>
      {overlapNote && <InlineMessage tone="amber" message={overlapNote} />}
      {salvageActions.length > 1 && salvageState === 'planned' && (
        <InlineMessage tone="amber" message={t('damage:salvage.repeated')} />
      )}
      {salvageActions.map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
      <ObservationDetails record={damage} />
    </Sheet>
  );
}
