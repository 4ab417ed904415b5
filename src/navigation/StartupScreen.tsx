import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../components/AppButton.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { LoadingState } from '../components/LoadingState.tsx';
import { t } from '../i18n/i18n.ts';
import { getErrorMessage } from '../services/api/getErrorMessage.ts';
import { useAppDispatch } from '../store/core/hooks.ts';
import { startApp } from '../store/session/startApp.ts';

/** Shown until the cached session and records are loaded. */
export function StartupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    dispatch(startApp()).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }, [dispatch]);

  if (errorMessage === null) return <LoadingState label={t('navigation:startup.loading')} />;
  return (
    <View style={styles.screen}>
      <EmptyState icon="database-alert-outline" title={t('navigation:startup.failed')} message={errorMessage}>
        <AppButton label={t('common:tryAgain')} onPress={() => dispatch(startApp())} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
