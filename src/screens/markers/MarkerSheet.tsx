import type { ReactElement } from 'react';

import type { SiteMarker } from '@latvus/domain/records/siteMarker.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { GoToButton } from '../../components/map/controls/GoToButton.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { RelocateButton } from '../placement/RelocateButton.tsx';
import { ObservationDetails } from '../placement/ObservationDetails.tsx';
import { describeExtent } from '../placement/placementText.ts';
import { ExclusionCard } from './ExclusionCard.tsx';

export function MarkerSheet({ marker, onClose }: { marker: SiteMarker; onClose: () => void }): ReactElement {
  const { id, propertyId } = marker;
  const navigation = useAppNavigation();
  const units = useUnits();
  return (
    <Sheet
      title={t(`fieldRules:markerTypes.${marker.type}`)}
      subtitle={describeExtent(marker.geometry, 'line', units)}
      onClose={onClose}
    >
      <EditingHint recordId={id} />
      <ExclusionCard key={id} marker={marker} />
      <ButtonRow>
        <AppButton
          label={t('common:edit')}
          variant="secondary"
          icon="pencil-outline"
          onPress={() => navigation.navigate('MarkerEditor', { propertyId, markerId: id })}
        />
        <RelocateButton record={marker} />
        <GoToButton propertyId={propertyId} recordId={id} />
      </ButtonRow>
      <ObservationDetails record={marker} />
    </Sheet>
  );
}
