import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppButton } from '../components/AppButton.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { LoadingState } from '../components/LoadingState.tsx';
import { useAppNavigation } from '../hooks/useAppNavigation.ts';
import { usePropertyName } from '../hooks/usePropertyName.ts';
import { t } from '../i18n/i18n.ts';
import { getErrorMessage } from '../services/api/getErrorMessage.ts';
import { useAppDispatch, useAppSelector } from '../store/core/hooks.ts';
import { completeProperty, selectAvailability, setAvailability } from '../store/records/firstSync.ts';
import { spacing } from '../theme/theme.ts';

/** During the first sync, fetches the rest of a property before `children` can show a part of it as the whole. */
export function FirstSyncGate({ propertyId, children }: { propertyId: string; children: ReactElement }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const name = usePropertyName(propertyId);
  const isWaiting = useAppSelector((state) => selectAvailability(state, propertyId) === 'waiting');
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    if (!error) dispatch(completeProperty(propertyId)).catch(setError);
  }, [dispatch, propertyId, error, isWaiting]);

  if (!isWaiting) return children;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {error ? (
        <EmptyState
          icon="cloud-alert"
          title={t('properties:firstSync.incomplete', { name })}
          message={getErrorMessage(error)}
        >
          <AppButton label={t('properties:list.retry')} onPress={() => setError(null)} />
        </EmptyState>
      ) : (
        <View>
          <LoadingState label={t('properties:firstSync.fetching', { name })} />
        </View>
      )}
      <AppButton
        label={t('properties:firstSync.openPartial')}
        variant="text"
        onPress={() => dispatch(setAvailability(propertyId, 'partial'))}
      />
      <AppButton label={t('common:back')} variant="text" onPress={navigation.goBack} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', padding: spacing.md } });
