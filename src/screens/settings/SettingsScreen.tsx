import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { unitSystemPreference } from '../../store/core/preferences.ts';
import { selectUser } from '../../store/core/sessionSelectors.ts';
import { signOut } from '../../store/session/sessionThunks.ts';
import { selectUnsentCount } from '../../store/records/syncSelectors.ts';
import { spacing } from '../../theme/theme.ts';
import { OfflineMapsSection } from '../layers/OfflineMapsSection.tsx';
import { LanguageSection } from './LanguageSection.tsx';

export function SettingsScreen(): ReactElement | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const user = useAppSelector(selectUser);
  const [unitSystem, setUnitSystem] = useStoredValue(unitSystemPreference);

  async function confirmSignOut(): Promise<void> {
    const unsentCount = selectUnsentCount(store.getState());
    const warnings = unsentCount > 0 ? [t('accounts:signOut.unsentWarning', { count: unsentCount })] : [];
    const message = [...warnings, t('accounts:signOut.message')].join(' ');
    if (
      await requestConfirmation({
        title: t('accounts:signOut.title'),
        message,
        confirmLabel: t('accounts:signOut.confirm'),
      })
    )
      await store.dispatch(signOut());
  }

  const unitOptions = createChipOptions({
    metric: t('accounts:settings.metric'),
    imperial: t('accounts:settings.imperial'),
  });
  if (!user) return null;
  return (
    <Screen>
      <SectionTitle>{t('accounts:settings.units')}</SectionTitle>
      <FilterChips
        isWrapped
        label={t('accounts:settings.units')}
        options={unitOptions}
        value={unitSystem}
        onChange={setUnitSystem}
      />
      <LanguageSection />
      <OfflineMapsSection />
      <SectionTitle>{t('accounts:settings.work')}</SectionTitle>
      <View style={styles.cards}>
        <ListCard
          icon="sync"
          title={t('navigation:titles.Sync')}
          subtitle={t('accounts:settings.syncSubtitle')}
          onPress={() => navigation.navigate('Sync')}
        />
        <ListCard
          icon="file-edit-outline"
          title={t('navigation:titles.Drafts')}
          onPress={() => navigation.navigate('Drafts')}
        />
        <ListCard
          icon="delete-restore"
          title={t('navigation:titles.DeletedProperties')}
          onPress={() => navigation.navigate('DeletedProperties')}
        />
      </View>
      <SectionTitle>{t('accounts:settings.account')}</SectionTitle>
      <View style={styles.cards}>
        <ListCard leading={<Avatar name={user.displayName} />} title={user.displayName} subtitle={user.email}>
          <AppButton label={t('accounts:signOut.label')} icon="logout" variant="secondary" onPress={confirmSignOut} />
        </ListCard>
        <ListCard
          icon="lock-outline"
          title={t('navigation:titles.ChangePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListCard
          icon="account-remove-outline"
          tone="error"
          title={t('navigation:titles.DeleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
