import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import type { StoredNotice } from '../../services/storage/storageFormat.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { restoreLostValues, selectCanRestore } from '../../store/records/noticeThunks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { getEntityView } from '../entities/entityViews.tsx';

/** Restore or, where nothing can be restored, the way to the record that the user must look at. */
export function NoticeActions({ notices }: { notices: readonly StoredNotice[] }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const [{ entity, recordId, mergedInto, isRestored }] = notices;
  const canRestore = useAppSelector((state) => selectCanRestore(state, notices));
  const target = useAppSelector((state) => selectRecord(state, entity, mergedInto?.id ?? recordId));

  async function restoreOwnValues(): Promise<void> {
    await dispatch(restoreLostValues(notices));
    navigation.goBack();
    showMessage(t('sync:notice.restored'));
  }

  if (canRestore && !isRestored) {
    return (
      <ButtonRow>
        <AppButton label={t('sync:notice.keepCurrent')} variant="secondary" onPress={navigation.goBack} />
        <AppButton label={t('sync:notice.restore')} icon="history" onPress={restoreOwnValues} />
      </ButtonRow>
    );
  }
  if (isRestored || !target) return <AppButton label={t('common:done')} onPress={navigation.goBack} />;
  const [name, params] = getEntityView(entity).getEditorRoute(target);
  return (
    <AppButton
      label={mergedInto ? t('sync:notice.openCompartment', { number: mergedInto.number }) : t('sync:notice.openFlight')}
      onPress={() => navigation.dispatch(StackActions.push(name, params))}
    />
  );
}
