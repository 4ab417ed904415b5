import { type ReactElement, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { colors, radii, sizes, typography } from '../theme/theme.ts';
import { toggleItem } from '../utils/toggleItem.ts';
import { MaxFontScaleContext } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Replaces the icon. */
  symbol?: ReactElement;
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

interface OptionChipProps {
  role: 'radio' | 'checkbox';
  option: ChipOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

// Paper's Chip reports no checked state, so the role and the press are on a view around it.
function OptionChip({
  role,
  option: { label, icon, symbol, isDisabled },
  isSelected,
  onPress,
}: OptionChipProps): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext);
  const color = isSelected ? colors.textInverse : colors.text;
  const leading = symbol ?? (icon && <Icon name={icon} size={20} color={color} />);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <Chip
        aria-hidden
        accessibilityRole="none"
        mode="outlined"
        icon={leading && (() => leading)}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.chip, isSelected && styles.selectedChip]}
        textStyle={[styles.label, { color }, leading && styles.labelAfterIcon]}
      >
        {label}
      </Chip>
    </Touchable>
  );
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
      {options.map((option) => (
        <OptionChip
          key={String(option.value)}
          role="radio"
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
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

interface CheckboxChipsProps<Value> extends Pick<FilterChipsProps<Value>, 'label' | 'options'> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function CheckboxChips<Value>({ label, options, values, onChange }: CheckboxChipsProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} style={[styles.row, styles.wrapped]}>
      {options.map((option) => (
        <OptionChip
          key={String(option.value)}
          role="checkbox"
          option={option}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  target: { minWidth: sizes.touchTarget, flexShrink: 1 },
  chip: { borderColor: colors.separator, borderRadius: radii.pill, backgroundColor: colors.card },
  label: {
    ...typography.label,
    flexGrow: 1,
    marginLeft: 10,
    marginRight: 10,
    marginVertical: 13,
    letterSpacing: 0,
    textAlign: 'center',
  },
  labelAfterIcon: { marginLeft: 4 },
  selectedChip: { borderColor: colors.green, backgroundColor: colors.green },
});
