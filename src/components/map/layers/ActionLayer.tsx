import { type ReactElement, useMemo } from 'react';

import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';

import { useCompartments } from '../../../hooks/useCompartments.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectActions } from '../../../store/planning/planSelectors.ts';
import { mapColors } from '../../../theme/theme.ts';
import { CompartmentHighlight } from './CompartmentHighlight.tsx';

/** Outlines the compartments that have a proposed or planned action. */
export function ActionLayer({ propertyId }: { propertyId: string }): ReactElement {
  const actions = useAppSelector((state) => selectActions(state, propertyId));
  const compartmentIds = useMemo(
    () => [...new Set(actions.filter(isActionOpen).flatMap((action) => action.compartmentIds))],
    [actions],
  );
  const compartments = useCompartments(compartmentIds);
  return (
    <CompartmentHighlight
      id="actions"
      slot="actions"
      compartments={compartments}
      color={mapColors.action}
      fillOpacity={0.1}
      isDashed
    />
  );
}
