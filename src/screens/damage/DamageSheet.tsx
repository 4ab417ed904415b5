import type { ReactElement } from 'react';

import { isSalvageSuggested } from '@latvus/domain/damage/salvage.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { GoToButton } from '../../components/map/controls/GoToButton.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatSeverity, getDamageTitle, SEVERITY_TONES } from './damageLabels.ts';
import { ObservationDetails } from '../placement/ObservationDetails.tsx';
import { useDamageExtent } from './useDamageExtent.ts';

export function DamageSheet({ damage, onClose }: { damage: DamageRecord; onClose: () => void }): ReactElement {
  const { id, propertyId, damagedVolumeM3 } = damage;
  const navigation = useAppNavigation();
  const { formatQuantity } = useUnits();
  const extentText = useDamageExtent(damage);
  return (
    <Sheet title={getDamageTitle(damage.type)} subtitle={extentText} onClose={onClose}>
      <EditingHint recordId={id} />
      <ButtonRow>
        <AppButton
          label={t('common:edit')}
          accessibilityLabel={t('damage:form.editTitle')}
          variant="secondary"
          icon="pencil-outline"
          onPress={() => navigation.navigate('DamageEditor', { propertyId, damageId: id })}
        />
        <GoToButton propertyId={propertyId} recordId={id} />
        {isSalvageSuggested(damage) && (
          <AppButton
            label={t('damage:createSalvage')}
            onPress={() => navigation.navigate('ActionEditor', { propertyId, salvageDamageId: id })}
          />
        )}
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
          tone="information"
        />
      </FigureGrid>
      <ObservationDetails record={damage} />
    </Sheet>
  );
}
