import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radii, spacing } from '../theme/theme.ts';

const WIDTH_FRACTION = 0.88;
const MAX_WIDTH_DP = 440;

interface AppDialogProps {
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// On iOS Paper nests two views and gives maxWidth and maxHeight to the inner one. There a maxHeight under 100% would
// clip the content, and a maxWidth would leave the outer view wider.
export function AppDialog({ onDismiss, style, children }: AppDialogProps): ReactElement {
  const width = Math.min(MAX_WIDTH_DP, useWindowDimensions().width * WIDTH_FRACTION);
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width }, style]}>
        {children}
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '100%', flexShrink: 1, alignSelf: 'center', marginVertical: spacing.xl, borderRadius: radii.lg },
});
