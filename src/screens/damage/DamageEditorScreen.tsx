import { type ReactElement, useLayoutEffect, useMemo } from 'react';

import { MissingRecord } from '../../components/MissingRecord.tsx';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { createDamageRecord } from '../../store/damage/damageThunks.ts';
import { selectEditedRecord } from '../../store/records/drafts.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { DamageForm } from './DamageForm.tsx';
import { getFormDraftKey } from '../placement/placementTargets.ts';

export function DamageEditorScreen({ route, navigation }: ScreenProps<'DamageEditor'>): ReactElement {
  const { propertyId, damageId, observation } = route.params;
  const store = useAppStore();
  const savedDamage = useAppSelector((state) =>
    selectEditedRecord(state, 'damageRecord', damageId, getFormDraftKey('damageRecord', propertyId, damageId)),
  );
  const newDamage = useMemo(
    () => observation && createDamageRecord(store.getState(), damageId, propertyId, observation),
    [store, damageId, propertyId, observation],
  );
  const damage = savedDamage ?? newDamage;
  const isNew = observation !== undefined;
  useLayoutEffect(
    () => navigation.setOptions({ title: isNew ? t('damage:form.newTitle') : t('damage:form.editTitle') }),
    [navigation, isNew],
  );

  if (!damage) return <MissingRecord entity="damageRecord" />;
  return <DamageForm key={damageId} damage={damage} isNew={isNew} />;
}
