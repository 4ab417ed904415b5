import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" aria-label={label} />
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
