import type { ActionStatus, ActionType } from '@latvus/domain/records/action.ts';

import type { IconName } from '../Icon.tsx';
import type { Tone } from '../../theme/theme.ts';

export const ACTION_TYPE_ICONS: Record<ActionType, IconName> = {
  finalFelling: 'axe',
  thinning: 'forest-outline',
  cleaning: 'content-cut',
  planting: 'sprout-outline',
  salvageCutting: 'weather-windy',
  other: 'clipboard-text-outline',
};

export const ACTION_STATUS_TONES: Record<ActionStatus, Tone> = {
  proposed: 'amber',
  planned: 'information',
  done: 'green',
  cancelled: 'neutral',
};
