import type { ReactElement } from 'react';

import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { discardMissionUpload } from '../../store/missions/missionUploadThunks.ts';
import { AppButton } from '../AppButton.tsx';

export function StopUploadButton({ missionId }: { missionId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();

  async function cancelUpload(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('missions:upload.stopTitle'),
      message: t('missions:upload.stopMessage'),
      confirmLabel: t('missions:upload.stopConfirm'),
      cancelLabel: t('missions:upload.stopCancel'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardMissionUpload(missionId));
  }

  return <AppButton label={t('missions:upload.stop')} variant="text" onPress={cancelUpload} />;
}
