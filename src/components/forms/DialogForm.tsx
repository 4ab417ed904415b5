import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/theme.ts';
import { PanelHeader, type PanelHeaderProps } from '../PanelHeader.tsx';

interface DialogFormProps extends PanelHeaderProps {
  /** Stays visible below the content; holds the main button. */
  footer: ReactNode;
  children: ReactNode;
}

/** The content of an AppDialog with inputs. Their state belongs inside the dialog, whose portal updates one commit late. */
export function DialogForm({ footer, children, ...headerProps }: DialogFormProps): ReactElement {
  return (
    <View role="dialog" aria-label={headerProps.title} style={styles.form}>
      <View style={styles.header}>
        <PanelHeader {...headerProps} />
      </View>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexShrink: 1 },
  header: { paddingVertical: 12, paddingLeft: spacing.md, paddingRight: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.separator },
});
