import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.tsx';
import { ProgressRow } from '../../components/ProgressRow.tsx';
import { sizes } from '../../theme/theme.ts';

interface TransferProgressProps {
  label: string;
  fraction: number;
  cancelLabel: string;
  onCancel: () => unknown;
}

/** A footer in which the progress, not Cancel, replaces the start button, so that a double tap cancels nothing. */
export function TransferProgress({ cancelLabel, onCancel, ...progress }: TransferProgressProps): ReactElement {
  return (
    <>
      <AppButton label={cancelLabel} variant="secondary" onPress={onCancel} />
      <View style={styles.progress}>
        <ProgressRow {...progress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
