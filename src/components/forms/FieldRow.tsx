import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge.ts';
import { spacing } from '../../theme/theme.ts';

/** Lays short fields out side by side, unless the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useIsTextLarge();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(children, (child) => child && <View style={!isStacked && styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
