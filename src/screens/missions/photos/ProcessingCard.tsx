import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { t } from '../../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../../store/core/hooks.ts';
import { refreshMission } from '../../../store/missions/missionThunks.ts';
import { selectIsOnline } from '../../../store/records/syncSelectors.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { ProgressCard } from './ProgressCard.tsx';

const POLL_INTERVAL_MS = 4000;

export function ProcessingCard({ mission }: MissionProps): ReactElement {
  const { id, progressPct, uploadedPhotoCount } = mission;
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isPolling = useIsFocused() && isOnline;

  // Progress normally arrives over /live. Each change of progressPct restarts the timer, so only silence causes a poll.
  useEffect(() => {
    if (!isPolling) return undefined;
    const timer = setInterval(() => void dispatch(refreshMission(id)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, id, isPolling, progressPct]);

  return (
    <ProgressCard
      title={t('missions:processing.title', { count: uploadedPhotoCount })}
      message={isOnline ? t('missions:processing.online') : t('missions:processing.offline')}
      progressPct={progressPct}
    />
  );
}
