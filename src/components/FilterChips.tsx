import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface FilterChipsProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling sideways. */
  isWrapped?: boolean;
}

export function createChipOptions<Value extends string>(labels: Record<Value, string>): ChipOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  isWrapped,
}: FilterChipsProps<Value>): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, isWrapped && styles.wrapped]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.textInverse : colors.text;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  if (isWrapped) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.green, backgroundColor: colors.green },
});
