import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radii, sizes, typography } from '../../theme/theme.ts';
import { AppText } from '../AppText.tsx';
import { IconButton } from '../IconButton.tsx';
import { FieldFrame } from './FieldFrame.tsx';

export interface LabeledInputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown after the value. */
  unit?: string;
  hint?: string;
  errorMessage?: string;
}

export function LabeledInput({
  label,
  unit,
  hint,
  errorMessage,
  secureTextEntry,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
          inputProps.readOnly && styles.readOnlyBox,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={secureTextEntry && !isRevealed}
          // iOS reveals a focused input by scrolling its innermost scroll view, which must be the screen's.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {unit ? (
          <AppText variant="secondary" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color={colors.textMuted}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const INPUT_PADDING = 12;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  focusedBox: { margin: -1, borderWidth: 2, borderColor: colors.green },
  invalidBox: { borderColor: colors.error },
  readOnlyBox: { borderColor: colors.separator, backgroundColor: colors.page },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: INPUT_PADDING,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 96, paddingVertical: INPUT_PADDING, textAlignVertical: 'top' },
  unit: { paddingLeft: INPUT_PADDING / 2, paddingRight: INPUT_PADDING },
});
