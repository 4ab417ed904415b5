import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { t } from '../../../i18n/i18n.ts';
import { colors, contentColumn, radii, shadows, sizes, spacing, type Tone, zIndices } from '../../../theme/theme.ts';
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
        <View style={styles.frame} testID="result-card">
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
          >
            <Card tone={tone} style={styles.card}>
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
            </Card>
          </ScrollView>
          {onClose && (
            <IconButton
              icon="close"
              label={t('common:close')}
              color={colors.textMuted}
              onPress={onClose}
              style={styles.closeButton}
            />
          )}
        </View>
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
  frame: { flexShrink: 1, borderRadius: radii.md, backgroundColor: colors.card, ...shadows.medium },
  scrollView: { borderRadius: radii.md },
  card: { paddingHorizontal: 12, paddingVertical: spacing.sm },
  closableHeader: {
    minHeight: sizes.touchTarget - spacing.sm,
    justifyContent: 'center',
    marginRight: sizes.touchTarget - spacing.sm,
  },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs, backgroundColor: colors.card },
});
