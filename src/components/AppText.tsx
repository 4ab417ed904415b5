import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography } from '../theme/theme.ts';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactElement {
  return <Text {...textProps} style={[typography[variant], color !== undefined && { color }, style]} />;
}
