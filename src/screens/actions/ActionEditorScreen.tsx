import { type ReactElement, useLayoutEffect, useState } from 'react';

import type { Action } from '@latvus/domain/records/action.ts';

import { MissingRecord } from '../../components/MissingRecord.tsx';
import { useServices } from '../../hooks/useServices.ts';
import type { ScreenProps, StackParams } from '../../navigation/types.ts';
import { createPrefilledAction } from '../../store/planning/actionThunks.ts';
import { selectEditedRecord } from '../../store/records/drafts.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { resolveSalvageAction } from '../../store/damage/salvageActions.ts';
import type { RootState } from '../../store/core/storeTypes.ts';
import { ActionEditor } from './ActionEditor.tsx';
import { t } from '../../i18n/i18n.ts';
import { useDraftKey } from '../../hooks/forms/useDraftKey.ts';

function getInitialAction(
  state: RootState,
  id: string,
  { propertyId, compartmentIds = [], salvageDamageId }: StackParams['ActionEditor'],
): Action | undefined {
  return salvageDamageId
    ? resolveSalvageAction(state, { id, propertyId, damageIds: [salvageDamageId].flat() })
    : createPrefilledAction(state, { id, propertyId, compartmentIds });
}

function getDraftInputs({
  actionId,
  salvageDamageId,
  propertyId,
  compartmentIds = [],
}: StackParams['ActionEditor']): unknown {
  return actionId ?? salvageDamageId ?? [propertyId, [...compartmentIds].sort()];
}

export function ActionEditorScreen({ route, navigation }: ScreenProps<'ActionEditor'>): ReactElement {
  const { salvageDamageId, isForProposal = false } = route.params;
  const store = useAppStore();
  const { createId } = useServices();
  const [newActionId] = useState(createId);
  const [initialAction] = useState(() => getInitialAction(store.getState(), newActionId, route.params));
  const actionId = route.params.actionId ?? (initialAction?.id === newActionId ? undefined : initialAction?.id);
  const draftKey = useDraftKey('action', route.params, getDraftInputs);
  const action = useAppSelector((state) =>
    actionId ? selectEditedRecord(state, 'action', actionId, draftKey) : initialAction,
  );
  useLayoutEffect(
    () => navigation.setOptions({ title: actionId ? t('actions:editor.title') : t('actions:list.create') }),
    [navigation, actionId],
  );

  if (!action) return <MissingRecord entity={salvageDamageId && !actionId ? 'damageRecord' : 'action'} />;
  return (
    <ActionEditor
      key={action.id}
      action={action}
      isNew={!actionId}
      isForProposal={isForProposal}
      draftKey={draftKey}
      onClose={navigation.goBack}
    />
  );
}
