import type { ReactElement } from 'react';

import type { RecordByEntity } from '@latvus/domain/records/entities.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import type { PlacedEntity } from '../../types/placement.ts';

export function RelocateButton({
  record: { id, propertyId, geometry },
}: {
  record: RecordByEntity[PlacedEntity];
}): ReactElement {
  const openMap = useOpenMap();
  const isPoint = geometry.type === 'Point';
  return (
    <AppButton
      label={isPoint ? t('damage:relocation.move') : t('map:modes.relocate')}
      variant="secondary"
      icon={isPoint ? 'cursor-move' : 'vector-square-edit'}
      onPress={() => openMap({ propertyId, mode: 'relocate', recordId: id })}
    />
  );
}
