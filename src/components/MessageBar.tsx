import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Snackbar } from 'react-native-paper';

import type { MessageAction } from '../hooks/useFeedback.ts';
import { usePressHandler } from '../hooks/usePressHandler.ts';
import { colors, contentColumn, radii, sizes, spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 60;
const ACTION_DURATION_MS = 5_000;

export interface Message {
  text: string;
  isError: boolean;
  action?: MessageAction;
}

export function calculateDurationMs({ text, action }: Message): number {
  return (
    BASE_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS + (action ? (action.timeoutMs ?? ACTION_DURATION_MS) : 0)
  );
}

interface MessageBarProps {
  message: Message;
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Takes part in its parent's layout, and passes touches through except on its action. */
export function MessageBar({ message, onDismiss, style }: MessageBarProps): ReactElement {
  const { handlePress } = usePressHandler(() => message.action?.onPress());
  return (
    <Snackbar
      visible
      // Paper's timer does not restart when one message replaces another.
      duration={Infinity}
      onDismiss={onDismiss}
      action={message.action && { label: message.action.label, onPress: handlePress, contentStyle: styles.action }}
      wrapperStyle={[styles.wrapper, style]}
      style={[styles.bar, message.isError && styles.errorBar]}
      contentStyle={styles.textBox}
      testID="message"
    >
      <AppText variant="secondary" role="alert" color={colors.textInverse}>
        {message.text}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  bar: { flexWrap: 'wrap', justifyContent: 'flex-end', margin: 0, borderRadius: radii.sm, ...contentColumn },
  errorBar: { backgroundColor: colors.error },
  textBox: { minWidth: 128, pointerEvents: 'none' },
  action: { minHeight: sizes.touchTarget },
});
