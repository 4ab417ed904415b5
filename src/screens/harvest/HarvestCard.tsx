import type { ReactElement } from 'react';

import type { HarvestCandidate } from '@latvus/domain/harvest/harvestCandidates.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { usePropertyName } from '../../hooks/usePropertyName.ts';
import { useShowOnMap } from '../../hooks/useShowOnMap.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { formatCompartmentSummary } from '../compartments/compartmentText.ts';
import { ProposeButton } from '../../components/planning/ProposeButton.tsx';
import { HarvestPill } from '../../components/planning/HarvestPill.tsx';
import { formatHarvestReasons } from './harvestText.ts';
import { t } from '../../i18n/i18n.ts';
import { TimberPills } from '../../components/planning/TimberPills.tsx';
import { DamagePill } from '../damage/CompartmentDamage.tsx';

interface HarvestCardProps {
  candidate: HarvestCandidate;
  hasPropertyName: boolean;
  /** It is ready, or has a planned cutting that is in no proposal. */
  isOfferable: boolean;
  /** Undefined unless several stands are being selected. */
  isSelected: boolean | undefined;
  onToggle: () => void;
}

export function HarvestCard({
  candidate,
  hasPropertyName,
  isOfferable,
  isSelected,
  onToggle,
}: HarvestCardProps): ReactElement {
  const { compartment, timber, availability, openCutting, totalVolumeM3 } = candidate;
  const getDisplayNumber = useDisplayNumber();
  const units = useUnits();
  const showCompartment = useShowOnMap();
  const propertyName = usePropertyName(compartment.propertyId);
  const isReady = availability === 'ready';
  const isSelecting = isSelected !== undefined;
  const selectionProps = isOfferable ? { isChecked: isSelected, onPress: onToggle } : {};
  return (
    <ListCard
      title={joinDetails(
        t('compartments:title', { number: getDisplayNumber(compartment) }),
        units.formatQuantity(Math.round(totalVolumeM3), 'volume'),
      )}
      subtitle={`${hasPropertyName ? `${propertyName}\n` : ''}${formatCompartmentSummary(timber, units)}`}
      tone="amber"
      isMuted={!isReady}
      pills={
        <>
          {(!isReady || openCutting) && <HarvestPill candidate={candidate} />}
          <DamagePill compartment={compartment} />
          {isReady && <TimberPills timber={timber} />}
          {formatHarvestReasons(candidate, units).map((reason) => (
            <StatusPill key={reason} label={reason} tone={isReady ? 'green' : 'neutral'} />
          ))}
        </>
      }
      testID={`harvest:${compartment.number}`}
      {...(isSelecting ? selectionProps : { onPress: () => showCompartment(compartment) })}
    >
      {isOfferable && !isSelecting && <ProposeButton compartment={compartment} isReady={isReady} variant="secondary" />}
    </ListCard>
  );
}
