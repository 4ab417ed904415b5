import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { RecordTable } from '../../hooks/useRecordTable.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, sizes } from '../../theme/theme.ts';
import { areAllSelected, type Selection, toggleSelected } from '../../utils/table/selection.ts';
import { AppButton } from '../AppButton.tsx';
import { AppText } from '../AppText.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
import { Icon } from '../Icon.tsx';
import { IconButton } from '../IconButton.tsx';
import { Touchable } from '../Touchable.tsx';
import { QueryButton } from './QueryButton.tsx';

interface SelectionCheckboxProps {
  /** The accessibility label. */
  label: string;
  selection: Selection;
  items: readonly { id: string }[];
  style?: StyleProp<ViewStyle>;
}

export function SelectionCheckbox({ label, selection, items, style }: SelectionCheckboxProps): ReactElement {
  const isChecked = areAllSelected(selection, items);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => toggleSelected(selection, items)}
      style={[styles.checkbox, style]}
    >
      <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={colors.green} />
    </Touchable>
  );
}

/** The buttons above a list of cards. Selecting in a filtered list starts with all of its matches. */
export function ListControls<Row extends { id: string }>({
  table,
  selection,
}: {
  table: RecordTable<Row>;
  selection: Selection;
}): ReactElement {
  const isToggle = selection.selectedIds !== null || table.matches.length < table.rows.length;
  const toggleLabel = t(areAllSelected(selection, table.matches) ? 'bulk:selectNone' : 'bulk:selectAll');
  return (
    <ButtonRow>
      <QueryButton table={table} />
      <AppButton
        label={isToggle ? toggleLabel : t('bulk:select')}
        icon="checkbox-multiple-marked-outline"
        variant="secondary"
        onPress={() => (isToggle ? toggleSelected(selection, table.matches) : selection.setSelectedIds(new Set()))}
      />
    </ButtonRow>
  );
}

interface SelectionFooterProps {
  selection: Selection;
  summary: string;
  /** The bulk tools. */
  children: ReactNode;
}

export function SelectionFooter({ selection, summary, children }: SelectionFooterProps): ReactElement {
  return (
    <View testID="selection">
      <View style={styles.summaryRow}>
        <AppText variant="label" style={styles.summary}>
          {summary}
        </AppText>
        <IconButton
          icon="close"
          label={t('bulk:endSelection')}
          color={colors.textMuted}
          onPress={() => selection.setSelectedIds(null)}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  summaryRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
