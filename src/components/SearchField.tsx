import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { t } from '../i18n/i18n.ts';
import { colors, radii, sizes } from '../theme/theme.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <Searchbar
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textMuted}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      icon={() => <Icon name="magnify" />}
      searchAccessibilityLabel={t('common:search')}
      // Paper's own clear button stays focusable while it is invisible.
      right={() =>
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common:clearSearch')}
            color={colors.textMuted}
            onPress={() => onChange('')}
          />
        )
      }
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderColor: colors.separator, borderRadius: radii.md },
  input: { minHeight: sizes.touchTarget, color: colors.text },
});
