import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, sizes, spacing } from '../../theme/theme.ts';

export interface ListOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  isDisabled?: boolean;
}

export interface OptionListProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: readonly ListOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, optionIndex) => (
        <Touchable
          key={optionIndex}
          role="radio"
          aria-checked={option.value === value}
          disabled={option.isDisabled}
          onPress={() => onChange(option.value)}
          style={styles.row}
        >
          <Icon name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'} color={colors.green} />
          <View style={styles.textColumn}>
            <AppText>{option.label}</AppText>
            {option.detail ? <AppText variant="secondary">{option.detail}</AppText> : null}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  textColumn: { flex: 1 },
});
