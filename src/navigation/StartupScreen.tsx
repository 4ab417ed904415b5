import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../components/AppButton.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { LoadingState } from '../components/LoadingState.tsx';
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

  if (errorMessage === null) return <LoadingState label="Opening Latvus" />;
  return (
    <View style={styles.screen}>
      <EmptyState icon="database-alert-outline" title="Latvus could not read its data" message={errorMessage}>
        <AppButton label="Try again" onPress={() => dispatch(startApp())} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
