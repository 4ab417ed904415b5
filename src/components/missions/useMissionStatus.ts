import { getResultQuality } from '@latvus/domain/flights/resultQuality.ts';
import type { FlightMission, MissionState } from '@latvus/domain/records/flightMission.ts';

import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectMissionState } from '../../store/missions/missionUploadSelectors.ts';
import type { StatusPillProps } from '../StatusPill.tsx';

const STATE_STYLES: Record<MissionState, Omit<StatusPillProps, 'label'>> = {
  planned: { tone: 'neutral', icon: 'map-marker-path' },
  exported: { tone: 'information', icon: 'export-variant' },
  uploading: { tone: 'amber', icon: 'cloud-upload-outline' },
  processing: { tone: 'amber', icon: 'cog-outline' },
  ready: { tone: 'green', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function useMissionStatus(mission: FlightMission): StatusPillProps {
  const missionState = useAppSelector((state) => selectMissionState(state, mission));
  const quality = missionState === 'ready' && mission.processingReport && getResultQuality(mission.processingReport);
  if (quality && quality !== 'aligned') {
    return { label: t(`missions:results.${quality}`), tone: 'warning', icon: 'alert-outline' };
  }
  return { label: t(`records:missionStates.${missionState}`), ...STATE_STYLES[missionState] };
}
