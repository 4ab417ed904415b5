import { useEffect, useRef } from 'react';

import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../../hooks/useFeedback.ts';
import { t } from '../../../i18n/i18n.ts';
import { useShowOrthophoto } from './useShowOrthophoto.ts';

/** Opens the Map when processing ends while the user watches, unless `hasNotice` says that the screen must be read first. */
export function useRevealFinishedOrthophoto(mission: FlightMission, hasNotice: boolean): void {
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const showOrthophoto = useShowOrthophoto(mission);
  const isAwaitingRef = useRef(false);

  useEffect(() => {
    if (mission.state !== 'ready') isAwaitingRef.current = true;
    if (mission.state !== 'ready' || !isAwaitingRef.current || !showOrthophoto) return;
    isAwaitingRef.current = false;
    if (hasNotice || !navigation.isFocused()) return;
    showOrthophoto();
    showMessage(t('missions:processing.done'), {
      label: t('missions:report.open'),
      onPress: () => navigation.navigate('Mission', { propertyId: mission.propertyId, missionId: mission.id }),
    });
  });
}
