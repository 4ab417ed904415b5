import { type ReactElement, useState } from 'react';

import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { CompartmentHighlight } from '../../components/map/layers/CompartmentHighlight.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useCompartmentPress } from '../../hooks/map/useCompartmentPress.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { mapColors } from '../../theme/theme.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { useCreateProposal } from '../../hooks/useCreateProposal.ts';
import { HarvestLayer } from './HarvestLayer.tsx';
import { formatHarvestRule, formatCompartmentTotals } from './harvestText.ts';
import { useHarvestCandidates } from './useHarvestCandidates.ts';
import { t } from '../../i18n/i18n.ts';
import { HarvestFilterChips } from './HarvestFilterChips.tsx';
import { useSelectionText } from './useSelectionText.ts';

export function HarvestFilterMode({ propertyId, recordId, onExit }: MapModeProps): ReactElement {
  const getDisplayNumber = useDisplayNumber();
  const units = useUnits();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const { proposeHarvest } = useCreateProposal();
  const [selectedIds, setSelectedIds] = useState(recordId ? [recordId] : []);
  const { filter, setFilter, candidates, readyTimber, selectedTimber, selectedCompartments } = useHarvestCandidates(
    propertyId,
    selectedIds,
  );
  const selectionText = useSelectionText(propertyId, selectedTimber);
  const isThinningDue = filter === 'thinningDue';
  const hasSelection = selectedCompartments.length > 0;

  useCompartmentPress(propertyId, (tappedCompartment) => {
    const { id } = tappedCompartment;
    const number = getDisplayNumber(tappedCompartment);
    const availability = candidates.find(({ compartment }) => compartment.id === id)?.availability;
    if (availability === 'ready' || selectedIds.includes(id)) setSelectedIds(toggleItem(selectedIds, id));
    else
      showMessage(
        t(`compartments:harvest.${isThinningDue ? 'thinningRefusals' : 'refusals'}.${availability ?? 'notReady'}`, {
          number,
        }),
      );
  });

  return (
    <>
      <HarvestLayer candidates={candidates} />
      <CompartmentHighlight
        id="harvest-selection"
        compartments={selectedCompartments}
        color={mapColors.action}
        fillOpacity={0.8}
      />
      <MapResultCard
        tone="amber"
        title={
          hasSelection
            ? formatCompartmentNumbers(selectedCompartments.map(getDisplayNumber))
            : t(`compartments:harvest.${filter}Count`, { count: readyTimber.length })
        }
        message={
          candidates.length === 0
            ? formatHarvestRule(units)
            : hasSelection
              ? selectionText
              : formatCompartmentTotals(readyTimber, units)
        }
        onClose={() => onExit()}
      >
        <HarvestFilterChips filter={filter} setFilter={setFilter} />
        {!hasSelection && candidates.length > 0 && (
          <AppText variant="secondary">{t('compartments:harvest.instruction')}</AppText>
        )}
        <ButtonRow>
          <AppButton
            label={t('compartments:harvest.showList')}
            variant="secondary"
            icon="format-list-bulleted"
            onPress={() => navigation.navigate('HarvestList', { propertyId, isThinningDue })}
          />
          {hasSelection && (
            <AppButton
              label={t('proposals:create')}
              icon="file-sign"
              onPress={() => proposeHarvest(selectedCompartments).then(() => setSelectedIds([]))}
            />
          )}
        </ButtonRow>
      </MapResultCard>
    </>
  );
}
