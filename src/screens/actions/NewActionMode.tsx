import { type ReactElement, useState } from 'react';

import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CompartmentHighlight } from '../../components/map/layers/CompartmentHighlight.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useCompartmentPress } from '../../hooks/map/useCompartmentPress.ts';
import { useCompartments } from '../../hooks/useCompartments.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { mapColors } from '../../theme/theme.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import { formatCompartmentTotals } from '../harvest/harvestText.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { t } from '../../i18n/i18n.ts';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';

export function NewActionMode({ propertyId, recordId, onExit }: MapModeProps): ReactElement {
  const getDisplayNumber = useDisplayNumber();
  const units = useUnits();
  const navigation = useAppNavigation();
  const [selectedIds, setSelectedIds] = useState(recordId ? [recordId] : []);
  const compartments = useCompartments(selectedIds);
  const getTimber = useTimberLookup(propertyId);
  const hasSelection = compartments.length > 0;
  useCompartmentPress(propertyId, ({ id }) => setSelectedIds(toggleItem(selectedIds, id)));

  function openEditor(): void {
    onExit();
    navigation.navigate('ActionEditor', { propertyId, compartmentIds: compartments.map(({ id }) => id) });
  }

  return (
    <>
      <CompartmentHighlight
        id="action-selection"
        compartments={compartments}
        color={mapColors.selection}
        casingColor={mapColors.darkCasing}
        fillOpacity={0.4}
      />
      <MapResultCard
        tone="information"
        title={hasSelection ? formatCompartmentNumbers(compartments.map(getDisplayNumber)) : t('actions:list.create')}
        message={
          hasSelection ? formatCompartmentTotals(compartments.map(getTimber), units) : t('actions:map.instruction')
        }
        onClose={() => onExit()}
      >
        <AppButton label={t('actions:map.continue')} isDisabled={!hasSelection} onPress={openEditor} />
      </MapResultCard>
    </>
  );
}
