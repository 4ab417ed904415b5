import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, contentColumn, shadows, spacing, type Tone, zIndices } from '../../../theme/theme.ts';
import { AppText } from '../../AppText.tsx';
import { Card } from '../../Card.tsx';
import { IconButton } from '../../IconButton.tsx';
import { MapFontScale } from '../MapFontScale.tsx';

interface MapResultCardProps {
  title: string;
  /** The result so far, or what to do next. */
  message?: string;
  tone?: Tone;
  onClose?: () => unknown;
  children?: ReactNode;
}

/** A mode's floating card, above its toolbar. Where it lacks room its content scrolls, and Close stays in view. */
export function MapResultCard({ title, message, tone, onClose, children }: MapResultCardProps): ReactElement {
  const isError = tone === 'error';
  return (
    <View style={styles.wrapper}>
      <MapFontScale>
        <Card tone={tone} style={styles.card} testID="result-card">
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={onClose && styles.closableHeader}>
              <AppText variant="heading">{title}</AppText>
              {message ? (
                <AppText
                  variant="secondary"
                  role={isError ? 'alert' : undefined}
                  color={isError ? colors.error : undefined}
                >
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </ScrollView>
          {onClose && (
            <IconButton
              icon="close"
              label="Close"
              color={colors.textMuted}
              onPress={onClose}
              style={styles.closeButton}
            />
          )}
        </Card>
      </MapFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    zIndex: zIndices.mapCard,
    flexShrink: 1,
    minHeight: sizes.touchTarget + spacing.lg,
    justifyContent: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'box-none',
    ...contentColumn,
  },
  card: { flexShrink: 1, padding: 0, ...shadows.medium },
  content: { gap: spacing.sm, paddingHorizontal: 12, paddingVertical: spacing.sm },
  closableHeader: {
    minHeight: sizes.touchTarget - spacing.sm,
    justifyContent: 'center',
    marginRight: sizes.touchTarget - spacing.sm,
  },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs, backgroundColor: colors.card },
});
