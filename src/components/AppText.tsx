import { createContext, type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography } from '../theme/theme.ts';
import { preventUnitBreaks } from '../utils/preventUnitBreaks.ts';

/** The default maxFontSizeMultiplier of the AppText elements below it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function AppText({ variant = 'body', color, style, children, ...textProps }: AppTextProps): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[typography[variant], color !== undefined && { color }, style]}
    >
      {/* Selectable text is copied, and must keep its own spaces. */}
      {typeof children === 'string' && !textProps.selectable ? preventUnitBreaks(children) : children}
    </Text>
  );
}
