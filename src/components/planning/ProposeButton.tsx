import type { ReactElement } from 'react';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { useCreateProposal } from '../../hooks/useCreateProposal.ts';
import { t } from '../../i18n/i18n.ts';
import { selectCurrentYear } from '../../store/core/clockSelectors.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPlannedCuttings } from '../../store/planning/planSelectors.ts';
import { AppButton } from '../AppButton.tsx';

interface ProposeButtonProps {
  compartment: Compartment;
  /** The compartment can be offered without a planned cutting. */
  isReady: boolean;
  variant?: 'secondary';
}

/** Makes a proposal of the compartment's next planned cutting or, without one, of a new cutting. */
export function ProposeButton({ compartment, isReady, variant }: ProposeButtonProps): ReactElement | null {
  const { proposeHarvest } = useCreateProposal();
  const cutting = useAppSelector((state) => selectPlannedCuttings(state, compartment.propertyId).get(compartment.id));
  const currentYear = useAppSelector(selectCurrentYear);
  if (!cutting && !isReady) return null;
  const label = cutting
    ? t(cutting.type === 'thinning' ? 'proposals:proposeThinning' : 'proposals:proposeFelling', {
        year: Math.max(cutting.plannedYear, currentYear),
      })
    : t('proposals:create');
  return <AppButton label={label} variant={variant} icon="file-sign" onPress={() => proposeHarvest([compartment])} />;
}
