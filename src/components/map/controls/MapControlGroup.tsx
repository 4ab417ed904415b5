import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes } from '../../../theme/theme.ts';
import { IconButton } from '../../IconButton.tsx';

export function MapControlButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton {...props} style={styles.button} />;
}

export function MapControlGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.md, backgroundColor: colors.card, ...shadows.medium },
  button: { width: sizes.mapControl, height: sizes.mapControl },
});
