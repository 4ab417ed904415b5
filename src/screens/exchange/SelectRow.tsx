import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton } from '../../components/AppButton.tsx';
import { AppDialog } from '../../components/AppDialog.tsx';
import { AppText } from '../../components/AppText.tsx';
import { t } from '../../i18n/i18n.ts';
import { spacing } from '../../theme/theme.ts';
import { OptionList, type OptionListProps } from './OptionList.tsx';
import { SettingRow } from './SettingRow.tsx';

interface SelectRowProps<Value> extends OptionListProps<Value> {
  detail?: string;
}

/** Shows the selected option and opens the others in a dialog. */
export function SelectRow<Value>({ detail, onChange, ...listProps }: SelectRowProps<Value>): ReactElement {
  const { label, options, value } = listProps;
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? '';

  function selectValue(nextValue: Value): void {
    closeDialog();
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <>
      <SettingRow
        label={label}
        detail={detail}
        valueLabel={valueLabel}
        isUnset={!value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog onDismiss={closeDialog} style={styles.dialog}>
          <AppText variant="title" role="heading">
            {label}
          </AppText>
          <ScrollView role="dialog" aria-label={label}>
            <OptionList {...listProps} onChange={selectValue} />
          </ScrollView>
          <AppButton label={t('common:cancel')} variant="text" onPress={closeDialog} />
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
