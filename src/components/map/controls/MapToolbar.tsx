import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, contentColumn, spacing, zIndices } from '../../../theme/theme.ts';

/** A row of ToolButtons. It wraps when large text makes them too wide. */
export function MapToolbar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: zIndices.mapCard, borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.card },
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, ...contentColumn },
});
