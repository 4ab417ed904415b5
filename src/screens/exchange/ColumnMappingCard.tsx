import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IMPORT_FIELDS, type ImportField, type ImportPreview } from '@latvus/domain/imports/importPreview.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, spacing } from '../../theme/theme.ts';
import { formatResultSamples, listColumnOptions } from './columnSamples.ts';
import { SelectRow } from './SelectRow.tsx';
import { createUnitChoice, type MappingProps } from './unitChoice.ts';

/** The other fields are folded away until a column is mapped to them. */
const BASIC_FIELDS: ImportField[] = [
  'number',
  'species',
  'ageYears',
  'inventoryYear',
  'meanHeightM',
  'volumeM3Ha',
  'siteClass',
  'isProtected',
  'note',
  'sourceId',
];

export function ColumnMappingCard({ preview, ...props }: MappingProps & { preview: ImportPreview }): ReactElement {
  const { table, settings, onChange } = props;
  const { columnMapping, columnUnits } = settings;
  const { unitSystem } = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const options = useMemo(() => listColumnOptions(preview, t('exchange:columns.notImported')), [preview]);
  const fields = IMPORT_FIELDS.filter((field) => isExpanded || BASIC_FIELDS.includes(field) || field in columnMapping);

  function changeColumn(field: ImportField, column: string | undefined): void {
    onChange({
      columnMapping: { ...columnMapping, [field]: column },
      columnUnits: { ...columnUnits, [field]: undefined },
    });
  }

  return (
    <Card>
      <SectionTitle>{t('exchange:columns.title')}</SectionTitle>
      <AppText variant="secondary">{t('exchange:columns.hint')}</AppText>
      {fields.map((field) => (
        <View key={field} style={styles.field} testID={`mapping:${field}`}>
          <SelectRow
            label={t(`compartmentRules:fields.${field}`)}
            detail={formatResultSamples(table, field, unitSystem)}
            options={options}
            value={columnMapping[field]}
            onChange={(column) => changeColumn(field, column)}
          />
          {table.units[field] && (
            <View style={styles.unit}>
              <SelectRow {...createUnitChoice(field, props)} label={t('exchange:columns.unit')} />
            </View>
          )}
        </View>
      ))}
      {fields.length < IMPORT_FIELDS.length && (
        <AppButton
          label={t('exchange:columns.more')}
          icon="chevron-down"
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { borderTopWidth: 1, borderTopColor: colors.separator, paddingTop: spacing.sm },
  unit: { paddingLeft: spacing.md },
});
