import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEIGHT_RAMP } from '@latvus/domain/layers/heightRamp.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';
import { convertToDisplay } from '@latvus/domain/units/units.ts';

import { AppText } from '../../components/AppText.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { spacing } from '../../theme/theme.ts';
import { t } from '../../i18n/i18n.ts';

export function HeightLegend(): ReactElement {
  const { unitSystem, getUnitLabel } = useUnits();
  return (
    <View accessible testID="height-legend" style={styles.legend}>
      <AppText variant="secondary">{t('layers:panel.heightLegend', { unit: getUnitLabel('length') })}</AppText>
      <View style={styles.ramp}>
        {HEIGHT_RAMP.map(({ heightM, rgb }, index) => (
          <View key={heightM} style={styles.stop}>
            <View style={[styles.swatch, { backgroundColor: `rgb(${rgb.join()})` }]} />
            <AppText variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(convertToDisplay(heightM, 'length', unitSystem))}
              {index === HEIGHT_RAMP.length - 1 && '+'}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  ramp: { flexDirection: 'row' },
  stop: { flex: 1, alignItems: 'center' },
  swatch: { alignSelf: 'stretch', height: spacing.md },
});
