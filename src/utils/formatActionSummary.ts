import {
  type Action,
  ACTION_TYPES,
  type ActionMethod,
  type ActionType,
  getActionMethod,
  type WorkKind,
} from '@latvus/domain/records/action.ts';
import type { ProposalLine } from '@latvus/domain/records/proposal.ts';
import { formatQuantity } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../i18n/i18n.ts';
import { joinDetails } from './joinDetails.ts';

export function formatWorkName(key: ActionType | ActionMethod): string {
  const type = ACTION_TYPES.find((actionType) => actionType === key);
  return type ? t(`records:actionTypes.${type}`) : t(`compartmentRules:methods.${key as ActionMethod}`);
}

/** The method, such as "Soil preparation", or else the type. */
export function formatActionName(action: WorkKind): string {
  return formatWorkName(getActionMethod(action) ?? action.type);
}

export function formatLineName({ type, method }: ProposalLine): string {
  return formatWorkName(method ?? type);
}

/** "Final felling · 2027 · 302 m³". */
export function formatActionSummary(action: Action, unitSystem: UnitSystem): string {
  const { plannedYear, volumeM3 } = action;
  return joinDetails(
    formatActionName(action),
    String(plannedYear),
    volumeM3 > 0 && formatQuantity(volumeM3, 'volume', unitSystem),
  );
}
