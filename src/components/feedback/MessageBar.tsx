import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MessageAction } from '../../hooks/useFeedback.ts';
import { usePressHandler } from '../../hooks/usePressHandler.ts';
import { colors, contentColumn, radii, shadows, sizes, spacing } from '../../theme/theme.ts';
import { AppText } from '../AppText.tsx';
import { Touchable } from '../Touchable.tsx';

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
  const { handlePress } = usePressHandler(() => {
    onDismiss();
    return message.action?.onPress();
  });

  useEffect(() => {
    // iOS ignores aria-live.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message.text, { queue: true });
    const durationMs =
      BASE_DURATION_MS + message.text.length * DURATION_PER_CHARACTER_MS + (message.action ? ACTION_DURATION_MS : 0);
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [message, onDismiss]);

  return (
    <View style={[styles.wrapper, { top: top + sizes.mapControl + spacing.sm }]}>
      <View style={[styles.bar, message.isError && styles.errorBar]} testID="message">
        <View style={styles.textBox}>
          <AppText variant="secondary" role="alert" aria-live="polite" color={colors.textInverse}>
            {message.text}
          </AppText>
        </View>
        {message.action && (
          <Touchable onPress={handlePress} style={styles.action}>
            <AppText variant="label" color={colors.amber}>
              {message.action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.sm,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
    ...contentColumn,
    ...shadows.high,
  },
  errorBar: { backgroundColor: colors.error },
  textBox: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    pointerEvents: 'none',
  },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
