import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './theme.ts';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.green,
    onPrimary: colors.textInverse,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.greenDark,
    secondary: colors.greenLight,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.greenDark,
    inversePrimary: colors.amber,
    inverseSurface: colors.text,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.separator,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    outline: colors.outline,
    outlineVariant: colors.separator,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.green,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.separator,
    notification: colors.error,
  },
};
