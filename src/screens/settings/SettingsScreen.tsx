import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { unitSystemPreference } from '../../store/core/preferences.ts';
import { selectUser } from '../../store/core/sessionSelectors.ts';
import { signOut } from '../../store/session/sessionThunks.ts';
import { selectUnsentCount } from '../../store/records/syncSelectors.ts';
import { spacing } from '../../theme/theme.ts';
import { OfflineMapsSection } from '../layers/OfflineMapsSection.tsx';

const UNIT_OPTIONS = createChipOptions({ metric: 'Metric (ha, m³)', imperial: 'Imperial (ac, ft³)' });

export function SettingsScreen(): ReactElement | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const user = useAppSelector(selectUser);
  const [unitSystem, setUnitSystem] = useStoredValue(unitSystemPreference);

  async function confirmSignOut(): Promise<void> {
    const unsentCount = selectUnsentCount(store.getState());
    const unsentText =
      unsentCount > 0 ? `This phone keeps ${formatCount(unsentCount, 'unsent change')} until you are back. ` : '';
    const message = `${unsentText}You need a connection to sign in again.`;
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out' }))
      await store.dispatch(signOut());
  }

  if (!user) return null;
  return (
    <Screen>
      <SectionTitle>Units</SectionTitle>
      <FilterChips isWrapped label="Units" options={UNIT_OPTIONS} value={unitSystem} onChange={setUnitSystem} />
      <OfflineMapsSection />
      <SectionTitle>Your work</SectionTitle>
      <View style={styles.cards}>
        <ListCard
          icon="sync"
          title="Sync"
          subtitle="Pending, rejected and overwritten changes"
          onPress={() => navigation.navigate('Sync')}
        />
        <ListCard icon="file-edit-outline" title="Unfinished drafts" onPress={() => navigation.navigate('Drafts')} />
        <ListCard
          icon="delete-restore"
          title="Deleted properties"
          onPress={() => navigation.navigate('DeletedProperties')}
        />
      </View>
      <SectionTitle>Account</SectionTitle>
      <View style={styles.cards}>
        <ListCard leading={<Avatar name={user.displayName} />} title={user.displayName} subtitle={user.email}>
          <AppButton label="Sign out" icon="logout" variant="secondary" onPress={confirmSignOut} />
        </ListCard>
        <ListCard icon="lock-outline" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        <ListCard
          icon="account-remove-outline"
          tone="error"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
