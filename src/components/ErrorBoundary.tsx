import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n/i18n.ts';
import { colors } from '../theme/theme.ts';
import type { CrashReporter } from '../types/deviceServices.ts';
import { AppButton } from './AppButton.tsx';
import { EmptyState } from './EmptyState.tsx';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Sits below the store, so the queue and the drafts outlive a rendering error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.container}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common:renderError.title')}
          message={t('common:renderError.message')}
        >
          <AppButton label={t('common:continue')} onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center', backgroundColor: colors.page } });
