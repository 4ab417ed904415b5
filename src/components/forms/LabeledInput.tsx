import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { t } from '../../i18n/i18n.ts';
import { colors, radii, sizes } from '../../theme/theme.ts';
import { AppText } from '../AppText.tsx';
import { IconButton } from '../IconButton.tsx';
import { FieldFrame } from './FieldFrame.tsx';

export interface LabeledInputProps extends Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor'> {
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
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PaperTextInput
        mode="outlined"
        dense
        aria-label={label}
        error={errorMessage !== undefined}
        secureTextEntry={secureTextEntry && !isRevealed}
        // iOS reveals a focused input by scrolling its innermost scroll view, which must be the screen's.
        scrollEnabled={inputProps.multiline ? false : undefined}
        // 0 lifts Paper's default limit of 1.5.
        maxFontSizeMultiplier={0}
        {...inputProps}
        outlineStyle={[styles.outline, inputProps.readOnly && styles.readOnlyOutline]}
        contentStyle={[styles.input, inputProps.multiline && styles.multilineInput]}
        // Paper's TextInput.Affix would hide the unit while the input is empty.
        render={(nativeProps) => (
          <View style={styles.row}>
            <TextInput {...nativeProps} />
            {unit ? (
              <AppText variant="secondary" style={styles.unit}>
                {unit}
              </AppText>
            ) : null}
            {secureTextEntry && (
              <IconButton
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                label={isRevealed ? t('common:hideCharacters') : t('common:showCharacters')}
                color={colors.textMuted}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )}
          </View>
        )}
      />
    </FieldFrame>
  );
}

const INPUT_PADDING = 12;

const styles = StyleSheet.create({
  outline: { borderRadius: radii.sm, backgroundColor: colors.card },
  readOnlyOutline: { borderColor: colors.separator, backgroundColor: colors.page },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    height: 'auto',
    minHeight: sizes.touchTarget,
    paddingHorizontal: INPUT_PADDING,
    letterSpacing: 0,
  },
  multilineInput: { minHeight: 96, paddingTop: INPUT_PADDING, paddingBottom: INPUT_PADDING },
  unit: { paddingLeft: INPUT_PADDING / 2, paddingRight: INPUT_PADDING },
});
