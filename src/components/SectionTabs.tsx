import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMaxBarFontScale } from '../hooks/useMaxBarFontScale.ts';
import { colors, contentColumn, sizes } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Touchable } from './Touchable.tsx';

interface SectionTabsProps<Value extends string> {
  /** The group's accessibility label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses a screen's section. Four tabs fit a 360 dp phone, where the fourth chip would be scrolled out of view. */
export function SectionTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SectionTabsProps<Value>): ReactElement {
  const maxFontScale = useMaxBarFontScale();
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                variant="label"
                color={isSelected ? colors.green : colors.textMuted}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.separator, backgroundColor: colors.card },
  row: { flexDirection: 'row', flexWrap: 'wrap', ...contentColumn },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.green },
  label: { fontWeight: '500' },
});
