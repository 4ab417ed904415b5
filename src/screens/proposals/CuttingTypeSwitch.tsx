import type { ReactElement } from 'react';

import type { Action, ActionType } from '@latvus/domain/records/action.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';

import { FilterChips } from '../../components/FilterChips.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { restoreCuttingType, switchCuttingType } from '../../store/planning/pricingThunks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import type { DraftInputs } from './useDraftInputs.ts';

const SWITCHED_TYPES: readonly ActionType[] = ['thinning', 'finalFelling'];

export function CuttingTypeSwitch({ action, inputs }: { action: Action; inputs: DraftInputs }): ReactElement | null {
  const store = useAppStore();
  const { showError, showMessage } = useFeedback();
  if (!isActionOpen(action) || !SWITCHED_TYPES.includes(action.type)) return null;

  async function changeType(type: ActionType): Promise<void> {
    await inputs.commitInputs();
    const previous = selectRecord(store.getState(), 'action', action.id);
    if (!previous || previous.type === type) return;
    await store.dispatch(switchCuttingType(previous, type));
    showMessage(t('offers:cuttingSwitched'), {
      label: t('common:undo'),
      onPress: () => store.dispatch(restoreCuttingType(previous)),
    });
  }

  return (
    <FilterChips
      isWrapped
      label={t('offers:cuttingType')}
      options={SWITCHED_TYPES.map((value) => ({ value, label: t(`records:actionTypes.${value}`) }))}
      value={action.type}
      onChange={(type) => void changeType(type).catch(showError)}
    />
  );
}
