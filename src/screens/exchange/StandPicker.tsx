import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import type { PlanOptions } from '@latvus/domain/imports/plan/importPlan.ts';
import {
  calculateAreaBounds,
  filterSelected,
  type SourceArea,
  suggestEstateColumn,
} from '@latvus/domain/imports/rows/standSelection.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { MapCanvas } from '../../components/map/MapCanvas.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useHardwareBack } from '../../hooks/useHardwareBack.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { contentColumn, spacing } from '../../theme/theme.ts';
import { ColumnValueList, type ValueGrouping } from './ColumnValueList.tsx';
import { StandPickerMap } from './StandPickerMap.tsx';
import { useStandSelection } from './useStandSelection.ts';

const METHODS = ['outline', 'tap', 'column'] as const;
type Method = (typeof METHODS)[number];

/** More stands than this are too small to tap when all of them are in view. */
const MAX_TAPPABLE_COUNT = 50;

interface StandPickerProps {
  property: Property;
  preview: ImportPreview;
  areas: readonly SourceArea[];
  options: PlanOptions;
  onChange: (changes: PlanOptions) => void;
  onClose: () => void;
}

export function StandPicker({ property, preview, areas, options, onChange, onClose }: StandPickerProps): ReactElement {
  const { formatQuantity } = useUnits();
  const editor = useStandSelection(areas, filterSelected(areas, options.selection ?? new Set()));
  const [method, setMethod] = useState<Method>(areas.length > MAX_TAPPABLE_COUNT ? 'outline' : 'tap');
  const [grouping, setGrouping] = useState<ValueGrouping>(() => ({
    column: options.propertyColumn ?? suggestEstateColumn(preview),
    shouldCreateProperties: options.propertyColumn !== undefined,
  }));
  const { selectedAreas } = editor;
  const bounds = calculateAreaBounds(selectedAreas) ?? calculateAreaBounds(areas);
  useHardwareBack(onClose);

  function changeMethod(nextMethod: Method): void {
    if (editor.outline.length > 0) editor.replaceAreas(selectedAreas);
    setMethod(nextMethod);
  }

  function confirmSelection(): void {
    onChange({
      // Without a selection, the rows that have no usable boundary are reported too.
      selection: selectedAreas.length < areas.length ? new Set(selectedAreas.map(({ feature }) => feature)) : undefined,
      propertyColumn: grouping.shouldCreateProperties ? grouping.column : undefined,
    });
    onClose();
  }

  const area = formatQuantity(roundAreaHa(sumAreaM2(selectedAreas)), 'area');
  const footer = (
    <ButtonRow>
      <AppButton label={t('common:cancel')} variant="secondary" onPress={onClose} />
      <AppButton label={t('common:done')} isDisabled={selectedAreas.length === 0} onPress={confirmSelection} />
    </ButtonRow>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <View style={styles.header}>
        <FilterChips
          label={t('exchange:picker.method')}
          options={METHODS.map((value) => ({ value, label: t(`exchange:picker.methods.${value}`) }))}
          value={method}
          onChange={changeMethod}
        />
        <AppText variant="heading" aria-live="polite">
          {t('exchange:picker.selected', { count: selectedAreas.length, area })}
        </AppText>
        <AppText variant="secondary">{t(`exchange:picker.hints.${method}`)}</AppText>
      </View>
      {method === 'column' || !bounds ? (
        <ColumnValueList preview={preview} areas={areas} editor={editor} grouping={grouping} onChange={setGrouping} />
      ) : (
        <MapCanvas initialView={bounds}>
          <StandPickerMap property={property} areas={areas} editor={editor} isDrawing={method === 'outline'} />
        </MapCanvas>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, ...contentColumn },
});
