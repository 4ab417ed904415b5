import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasTimber } from '@latvus/domain/pricing/assortments.ts';
import { listTimberRows } from '@latvus/domain/pricing/timberRows.ts';
import { calculateActionValue } from '@latvus/domain/proposals/totals.ts';
import type { ProposalLine } from '@latvus/domain/records/proposal.ts';
import { formatMoney, formatUnitPrice } from '@latvus/domain/units/format.ts';

import { AppText } from '../../components/AppText.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, spacing } from '../../theme/theme.ts';

interface LineDetailsProps {
  line: ProposalLine;
  currency: string;
  isValueHidden?: boolean;
}

/** The volume, unit price and value of each assortment of `line`, and its cost. */
export function LineDetails({ line, currency, isValueHidden }: LineDetailsProps): ReactElement {
  const { unitSystem, formatQuantity, getUnitLabel } = useUnits();
  const valueLabel =
    line.assortments.length > 0
      ? t('actions:value')
      : `${formatUnitPrice(line.pricePerM3, currency, unitSystem)} ${getUnitLabel('pricePerVolume')}`;
  return (
    <View>
      {line.assortments.length > 0 &&
        listTimberRows(line).map((row) => (
          <View key={row.key} accessible style={styles.row} testID="assortment-row">
            <AppText variant="secondary" color={colors.text} style={styles.name}>
              {t(`pricing:timber.${row.key}`)}
            </AppText>
            <AppText variant="secondary">
              {t('offers:volumeAtPrice', {
                volume: formatQuantity(row.volumeM3, 'volume'),
                price: formatUnitPrice(row.pricePerM3, currency, unitSystem),
              })}
            </AppText>
          </View>
        ))}
      {!isValueHidden && hasTimber(line) && (
        <DetailRow label={valueLabel} value={formatMoney(calculateActionValue(line), currency)} />
      )}
      {line.cost > 0 && <DetailRow label={t('offers:cost')} value={formatMoney(line.cost, currency)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingVertical: 2 },
  name: { flexGrow: 1 },
});
