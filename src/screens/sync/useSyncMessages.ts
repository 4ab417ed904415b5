import { useEffect, useRef } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectDeletedProperties, selectRecords } from '../../store/records/recordSelectors.ts';
import { selectIsInvited, selectMembers, selectUser } from '../../store/core/sessionSelectors.ts';
import { selectSyncStatus } from '../../store/records/syncSelectors.ts';
import { selectStoppedMissions } from '../../store/records/uploadSelectors.ts';

/** Tells the user, on any screen, of a rejection, an invitation, and a property that a colleague deleted. */
export function useSyncMessages(): void {
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  // A stopped flight upload has a card of its own, and a message would replace the Undo of the flight's deletion.
  const rejectedCount = useAppSelector(
    (state) => selectSyncStatus(state).rejectedCount - selectStoppedMissions(state).length,
  );
  const isInvitedSoleMember = useAppSelector((state) => selectIsInvited(state) && selectMembers(state).length === 1);
  const previousRejectedCountRef = useRef(rejectedCount);

  useEffect(() => {
    // Outside the navigator, the state is undefined until the first navigation.
    if (rejectedCount > previousRejectedCountRef.current && navigation.getState()?.routes.at(-1)?.name !== 'Sync') {
      showMessage(t('sync:alerts.rejected'), {
        label: t('sync:alerts.seeWhy'),
        onPress: () => navigation.navigate('Sync'),
      });
    }
    previousRejectedCountRef.current = rejectedCount;
  }, [rejectedCount, navigation, showMessage]);

  useEffect(() => {
    if (!isInvitedSoleMember) return;
    showMessage(t('sync:alerts.invited'), {
      label: t('sync:alerts.enterCode'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Team' }, { pop: true }),
    });
  }, [isInvitedSoleMember, navigation, showMessage]);

  const userId = useAppSelector((state) => selectUser(state)?.id);
  const properties = useAppSelector((state) => selectRecords(state, 'property'));
  const deletedProperties = useAppSelector(selectDeletedProperties);
  const previousPropertiesRef = useRef(properties);

  useEffect(() => {
    const previousIds = new Set(previousPropertiesRef.current.map(({ id }) => id));
    previousPropertiesRef.current = properties;
    const deleted = deletedProperties.find(({ id, updatedBy }) => previousIds.has(id) && updatedBy !== userId);
    if (!deleted) return;
    showMessage(t('sync:alerts.propertyDeleted', { name: deleted.name }), {
      label: t('sync:alerts.show'),
      onPress: () => navigation.navigate('DeletedProperties'),
    });
  }, [properties, deletedProperties, userId, navigation, showMessage]);
}
