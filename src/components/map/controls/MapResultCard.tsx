import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../../i18n/i18n.ts';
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

/** A mode's floating card, above its toolbar. */
export function MapResultCard({ title, message, tone, onClose, children }: MapResultCardProps): ReactElement {
  const isError = tone === 'error';
  return (
    <View style={styles.wrapper}>
      <MapFontScale>
        <Card tone={tone} style={styles.card} testID="result-card">
          <View style={styles.header}>
            <View style={styles.textColumn}>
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
          {children}
        </Card>
      </MapFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { zIndex: zIndices.mapCard, padding: spacing.sm, pointerEvents: 'box-none', ...contentColumn },
  card: { paddingHorizontal: 12, paddingVertical: spacing.sm, ...shadows.medium },
  header: { flexDirection: 'row', alignItems: 'center' },
  textColumn: { flex: 1 },
  closeButton: { marginRight: -spacing.sm, marginVertical: -spacing.xs },
});
