import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/theme.ts';
import { AppText } from '../AppText.tsx';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <AppText variant="secondary" role="alert" color={colors.error}>
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs } });
