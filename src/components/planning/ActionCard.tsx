import type { ReactElement } from 'react';

import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import { calculateActionValue } from '@latvus/domain/proposals/totals.ts';
import { type Action } from '@latvus/domain/records/action.ts';
import { isActionOverdue } from '@latvus/domain/records/actionStatus.ts';

import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { ListCard } from '../ListCard.tsx';
import { StatusPill } from '../StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useCompartments } from '../../hooks/useCompartments.ts';
import { usePropertyName } from '../../hooks/usePropertyName.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { formatActionName } from '../../utils/formatActionSummary.ts';
import { selectCurrentYear } from '../../store/core/clockSelectors.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { ACTION_STATUS_TONES, ACTION_TYPE_ICONS } from './actionAppearance.ts';
import { t } from '../../i18n/i18n.ts';

interface ActionCardProps {
  action: Action;
  hasPropertyName?: boolean;
  isChecked?: boolean;
  /** Defaults to opening the action. */
  onPress?: () => void;
}

export function ActionCard({ action, hasPropertyName, isChecked, onPress }: ActionCardProps): ReactElement {
  const { id: actionId, propertyId, type, status, volumeM3 } = action;
  const getDisplayNumber = useDisplayNumber();
  const navigation = useAppNavigation();
  const { formatQuantity, formatMoney } = useUnits();
  const propertyName = usePropertyName(propertyId);
  const numbers = useCompartments(action.compartmentIds).map(getDisplayNumber);
  const isOverdue = useAppSelector((state) => isActionOverdue(action, selectCurrentYear(state)));
  const value = calculateActionValue(action);
  const location = joinDetails(hasPropertyName && propertyName, formatCompartmentNumbers(numbers));
  const amounts = joinDetails(
    volumeM3 > 0 && formatQuantity(volumeM3, 'volume'),
    value > 0 && formatMoney(value),
    action.cost > 0 && `${t('bulk:columns.cost')} ${formatMoney(action.cost)}`,
  );
  return (
    <ListCard
      title={`${formatActionName(action)} · ${action.plannedYear}`}
      subtitle={amounts ? `${location}\n${amounts}` : location}
      icon={ACTION_TYPE_ICONS[type]}
      tone={ACTION_STATUS_TONES[status]}
      pills={
        <>
          <StatusPill label={t(`records:actionStatuses.${status}`)} tone={ACTION_STATUS_TONES[status]} />
          {isOverdue && <StatusPill label={t('actions:overdue')} tone="error" icon="clock-alert-outline" />}
        </>
      }
      isChecked={isChecked}
      onPress={onPress ?? (() => navigation.navigate('ActionEditor', { propertyId, actionId }))}
      testID="action"
    />
  );
}
