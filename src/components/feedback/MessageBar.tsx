import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MessageAction } from '../../hooks/useFeedback.ts';
import { usePressHandler } from '../../hooks/usePressHandler.ts';
import { colors, contentColumn, radii, sizes, spacing } from '../../theme/theme.ts';
import { AppText } from '../AppText.tsx';

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 60;
const ACTION_DURATION_MS = 5_000;

export interface Message {
  text: string;
  isError: boolean;
  action?: MessageAction;
}

/** Appears under the header, away from the bottom toolbars, and passes touches through except on its action. */
export function MessageBar({ message, onDismiss }: { message: Message; onDismiss: () => void }): ReactElement {
  const { top } = useSafeAreaInsets();
  const { handlePress } = usePressHandler(() => message.action?.onPress());

  useEffect(() => {
    // iOS ignores aria-live.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message.text, { queue: true });
    const durationMs =
      BASE_DURATION_MS + message.text.length * DURATION_PER_CHARACTER_MS + (message.action ? ACTION_DURATION_MS : 0);
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [message, onDismiss]);

  return (
    <Snackbar
      visible
      // Paper's timer does not restart when one message replaces another.
      duration={Infinity}
      onDismiss={onDismiss}
      action={message.action && { label: message.action.label, onPress: handlePress, contentStyle: styles.action }}
      wrapperStyle={[styles.wrapper, { top: top + sizes.mapControl + spacing.sm }]}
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
  wrapper: { bottom: 'auto', paddingHorizontal: spacing.sm },
  bar: { flexWrap: 'wrap', justifyContent: 'flex-end', margin: 0, borderRadius: radii.sm, ...contentColumn },
  errorBar: { backgroundColor: colors.error },
  textBox: { minWidth: 128, pointerEvents: 'none' },
  action: { minHeight: sizes.touchTarget },
});
