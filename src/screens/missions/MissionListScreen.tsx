import { type ReactElement, useMemo } from 'react';

import { getMissionName } from '@latvus/domain/records/flightMission.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import type { MissionProps } from '../../components/missions/createMissionScreen.tsx';
import { describeMission } from '../../components/missions/missionLabels.ts';
import { useMissionStatus } from '../../components/missions/useMissionStatus.ts';

function MissionCard({ mission, onPress }: MissionProps & { onPress: () => void }): ReactElement {
  const units = useUnits();
  const status = useMissionStatus(mission);
  return (
    <ListCard
      testID="mission-card"
      icon="quadcopter"
      title={getMissionName(mission)}
      subtitle={describeMission(mission, units)}
      tone={status.tone}
      pills={<StatusPill {...status} />}
      onPress={onPress}
    />
  );
}

export function MissionListScreen({ route, navigation }: ScreenProps<'MissionList'>): ReactElement {
  const { propertyId } = route.params;
  const openMap = useOpenMap();
  const missions = useAppSelector((state) => selectPropertyRecords(state, 'flightMission', propertyId));
  const sortedMissions = useMemo(
    () => [...missions].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    [missions],
  );

  return (
    <Screen
      isScrollable={false}
      footer={
        <AppButton
          label={t('missions:planFlight')}
          icon="plus"
          onPress={() => openMap({ propertyId, mode: 'planFlight' })}
        />
      }
    >
      <CardList
        data={sortedMissions}
        keyExtractor={({ id }) => id}
        emptyState={
          <EmptyState icon="quadcopter" title={t('missions:emptyTitle')} message={t('missions:emptyMessage')} />
        }
        renderItem={({ item: mission }) => (
          <MissionCard
            mission={mission}
            onPress={() => navigation.navigate('Mission', { propertyId, missionId: mission.id })}
          />
        )}
      />
    </Screen>
  );
}
