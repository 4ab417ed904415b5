import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../hooks/useIsTextLarge.ts';
import { colors, radii, spacing, type Tone, tones } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Card } from './Card.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface ListCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  tone?: Tone;
  /** StatusPill elements, shown under the subtitle. */
  pills?: ReactNode;
  isMuted?: boolean;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
  /** A control at the right, outside the pressable row. */
  trailing?: ReactNode;
  /** Content below the pressable row. */
  children?: ReactNode;
  testID?: string;
}

export function ListCard({
  title,
  subtitle,
  icon,
  leading,
  tone = 'green',
  pills,
  isMuted,
  isChecked,
  onPress,
  trailing,
  children,
  testID,
}: ListCardProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const cardTone = isMuted ? 'neutral' : tone;
  const isCheckbox = isChecked !== undefined;
  const rowContent = (
    <>
      {!isTextLarge && leading}
      {icon && !isTextLarge && (
        <View style={[styles.iconBox, { backgroundColor: tones[cardTone].fill }]}>
          <Icon name={icon} color={tones[cardTone].text} />
        </View>
      )}
      <View style={styles.textColumn}>
        <AppText variant="heading" color={isMuted ? colors.textMuted : undefined}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {pills ? <View style={styles.pills}>{pills}</View> : null}
      </View>
      {isCheckbox && (
        <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} color={colors.green} />
      )}
      {onPress && !isCheckbox && !trailing && <Icon name="chevron-right" />}
    </>
  );
  return (
    <Card tone={cardTone} style={[styles.card, isMuted && styles.greyed]} testID={testID}>
      <View style={styles.header}>
        {onPress ? (
          <Touchable
            role={isCheckbox ? 'checkbox' : 'button'}
            aria-checked={isChecked}
            onPress={() => onPress()}
            style={styles.row}
          >
            {rowContent}
          </Touchable>
        ) : (
          <View style={styles.row}>{rowContent}</View>
        )}
        {trailing}
      </View>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </Card>
  );
}

const ROW_PADDING = 12;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  greyed: { backgroundColor: tones.neutral.fill },
  header: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: ROW_PADDING, padding: ROW_PADDING, minHeight: 56 },
  iconBox: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  textColumn: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
  footer: { gap: spacing.sm, paddingHorizontal: ROW_PADDING, paddingBottom: ROW_PADDING },
});
