import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, spacing } from '../theme/theme.ts';
import { MessageSlot } from './MessageSlot.tsx';

interface ScreenProps {
  children: ReactNode;
  /** Stays visible below the content; holds the main button. */
  footer?: ReactNode;
  /** Set to false when the content scrolls itself, as a CardList does. */
  isScrollable?: boolean;
}

export function Screen({ children, footer, isScrollable = true }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = { paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }, !footer && bottomInset]}>
      {isScrollable ? (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <MessageSlot />
      {footer ? (
        <View style={[styles.footer, bottomInset]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.md, padding: spacing.md, ...contentColumn },
  footer: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, ...contentColumn },
});
