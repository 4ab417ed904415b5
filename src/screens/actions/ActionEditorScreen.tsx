import { type ReactElement, useLayoutEffect, useState } from 'react';

import { calculateDamageTotals } from '@latvus/domain/damage/damageTotals.ts';
import type { Action } from '@latvus/domain/records/action.ts';

import { MissingRecord } from '../../components/MissingRecord.tsx';
import { useServices } from '../../hooks/useServices.ts';
import type { ScreenProps, StackParams } from '../../navigation/types.ts';
import { createPrefilledAction } from '../../store/planning/actionThunks.ts';
import { selectEditedRecord } from '../../store/records/drafts.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectCompartments } from '../../store/planning/planSelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import type { RootState } from '../../store/core/storeTypes.ts';
import { ActionEditor } from './ActionEditor.tsx';
import { t } from '../../i18n/i18n.ts';
import { useDraftKey } from '../../hooks/forms/useDraftKey.ts';

function createNewAction(
  state: RootState,
  id: string,
  { propertyId, compartmentIds = [], salvageDamageId = '' }: StackParams['ActionEditor'],
): Action {
  const damage = selectRecord(state, 'damageRecord', salvageDamageId);
  if (!damage) return createPrefilledAction(state, { id, propertyId, compartmentIds });
  const damagedIds = calculateDamageTotals([damage], selectCompartments(state, propertyId)).flatMap(
    ({ compartmentId }) => compartmentId ?? [],
  );
  return createPrefilledAction(state, {
    id,
    propertyId,
    compartmentIds: damagedIds,
    type: 'salvageCutting',
    volumeM3: damage.damagedVolumeM3 ?? 0,
  });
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
  const { actionId, salvageDamageId, isForProposal = false } = route.params;
  const store = useAppStore();
  const { createId } = useServices();
  const [newAction] = useState(() => createNewAction(store.getState(), createId(), route.params));
  const draftKey = useDraftKey('action', route.params, getDraftInputs);
  const action = useAppSelector((state) =>
    actionId ? selectEditedRecord(state, 'action', actionId, draftKey) : newAction,
  );
  const damage = useAppSelector((state) => selectRecord(state, 'damageRecord', salvageDamageId ?? ''));
  useLayoutEffect(
    () => navigation.setOptions({ title: actionId ? t('actions:editor.title') : t('actions:list.create') }),
    [navigation, actionId],
  );

  if (!action) return <MissingRecord entity="action" />;
  return (
    <ActionEditor
      key={action.id}
      action={action}
      isNew={!actionId}
      isForProposal={isForProposal}
      draftKey={draftKey}
      damagedVolumeM3={damage?.damagedVolumeM3 ?? 0}
      onClose={navigation.goBack}
    />
  );
}
