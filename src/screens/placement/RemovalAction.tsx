import type { ReactElement } from 'react';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { HeaderAction } from '../../components/HeaderAction.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';

interface RemovalActionProps {
  target: RecordEdit;
  recordLabel: string;
  /** What becomes of the records that depend on it. */
  consequence?: string;
  isNew: boolean;
  onRemoved: () => Promise<void>;
}

/** A form's header button, which discards an unsaved record or deletes a saved one, and leaves the form. */
export function RemovalAction({
  target,
  recordLabel,
  consequence,
  isNew,
  onRemoved,
}: RemovalActionProps): ReactElement {
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const { requestConfirmation } = useFeedback();

  async function removeRecord(): Promise<void> {
    const isRemoved = isNew
      ? await requestConfirmation({
          title: t('damage:form.discardTitle'),
          message: t('damage:form.discardMessage'),
          confirmLabel: t('common:discard'),
          isDestructive: true,
        })
      : await deleteRecord(target, recordLabel, consequence);
    if (!isRemoved) return;
    navigation.goBack();
    await onRemoved();
  }

  return <HeaderAction label={isNew ? t('damage:form.discard') : t('damage:form.delete')} onPress={removeRecord} />;
}
