import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './src/components/ErrorBoundary.tsx';
import { FeedbackProvider } from './src/components/feedback/FeedbackProvider.tsx';
import { PositionContext } from './src/hooks/usePosition.ts';
import { ServicesContext } from './src/hooks/useServices.ts';
import { RootNavigator } from './src/navigation/RootNavigator.tsx';
import { PositionMonitor } from './src/services/location/PositionMonitor.ts';
import { installGlyphs } from './src/services/map/glyphs.ts';
import { watchLanguage } from './src/store/core/language.ts';
import { createAppStore } from './src/store/createAppStore.ts';
import { runBackgroundSync, startApp } from './src/store/session/startApp.ts';
import { appendTrackFixes } from './src/store/damage/trackRecording.ts';
import { paperTheme } from './src/theme/libraryThemes.ts';
import { colors } from './src/theme/theme.ts';
import type { DeviceServices } from './src/types/deviceServices.ts';

// A younger file may be a photo that was taken while the system ended the app, or a PDF that another app still reads.
const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60_000;

/** Called while the entry module is evaluated, so that background handlers exist even when no view is mounted. */
export function createApp(services: DeviceServices): ComponentType {
  const store = createAppStore(services);
  const positionMonitor = new PositionMonitor(services.location);

  watchLanguage(store, services);
  services.backgroundTasks.registerSyncHandler(() => store.dispatch(runBackgroundSync()));
  services.location.registerTrackHandler((fixes) => store.dispatch(appendTrackFixes(fixes)));
  services.appLifecycle.addForegroundListener(() => void positionMonitor.restartWatch());
  Promise.all([store.dispatch(startApp()), installGlyphs(services.files)]).catch(services.crashReporter.recordError);
  services.files.deleteTemporaryFiles(TEMPORARY_FILE_LIFETIME_MS).catch(services.crashReporter.recordError);

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView style={styles.root}>
        <ServicesContext value={services}>
          <PositionContext value={positionMonitor}>
            <StoreProvider store={store}>
              <SafeAreaProvider>
                <PaperProvider theme={paperTheme}>
                  <KeyboardAvoidingView behavior="padding" style={styles.root}>
                    <FeedbackProvider>
                      <StatusBar style="dark" />
                      <ErrorBoundary crashReporter={services.crashReporter}>
                        <RootNavigator />
                      </ErrorBoundary>
                    </FeedbackProvider>
                  </KeyboardAvoidingView>
                </PaperProvider>
              </SafeAreaProvider>
            </StoreProvider>
          </PositionContext>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}

// Android's window background is dark when the system is in dark mode.
const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
