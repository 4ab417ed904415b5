import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface FoldedSectionProps {
  title: string;
  /** What the section holds, shown under the title. */
  summary?: string;
  isInitiallyOpen?: boolean;
  /** Keeps the section open, so that the error of a field in it is seen. */
  hasError?: boolean;
  children: ReactNode;
}

export function FoldedSection({
  title,
  summary,
  isInitiallyOpen = false,
  hasError,
  children,
}: FoldedSectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <View style={styles.section}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <View style={styles.title}>
          <AppText variant="heading" color={colors.green}>
            {title}
          </AppText>
          {summary ? <AppText variant="secondary">{summary}</AppText> : null}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.green} />
      </Touchable>
      {isOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  title: { flex: 1 },
});
