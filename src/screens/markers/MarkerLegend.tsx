import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { MARKER_TYPES } from '@latvus/domain/records/siteMarker.ts';

import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { MapFontScale } from '../../components/map/MapFontScale.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { colors, mapColors, radii, shadows, sizes, spacing } from '../../theme/theme.ts';
import { MarkerSymbol } from './MarkerSymbol.tsx';

function ProtectedSymbol(): ReactElement {
  return (
    <Svg width={24} height={24} fill="none" stroke={mapColors.protection} aria-hidden>
      <Path d="M2 2h20v20H2Z" />
      <Path d="M4 4h16v16H4Z" strokeWidth={4} strokeDasharray="1.6" />
    </Svg>
  );
}

/** Explains the symbols that the property's map has. It is folded at first, to leave the map in view. */
export function MarkerLegend({ propertyId }: { propertyId: string }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const markers = useAppSelector((state) => selectPropertyRecords(state, 'siteMarker', propertyId));
  const plots = useAppSelector((state) => selectPropertyRecords(state, 'samplePlot', propertyId));
  const actions = useAppSelector((state) => selectPropertyRecords(state, 'action', propertyId));
  const hasProtectedCompartment = useAppSelector((state) =>
    selectPropertyRecords(state, 'compartment', propertyId).some(({ isProtected }) => isProtected),
  );
  const entries = MARKER_TYPES.filter((type) => markers.some((marker) => marker.type === type)).map(
    (type): { label: string; symbol: ReactElement } => ({
      label: t(`fieldRules:markerTypes.${type}`),
      symbol: <MarkerSymbol type={type} />,
    }),
  );
  if (plots.some(({ geometry }) => geometry))
    entries.push({
      label: t('field:plot.title'),
      symbol: <Icon name="record-circle-outline" color={mapColors.plot} />,
    });
  if (actions.some((action) => isActionOpen(action) && action.exclusions.length > 0))
    entries.push({
      label: t('field:exclusion.legend'),
      symbol: <Icon name="square-opacity" color={mapColors.exclusion} />,
    });
  if (hasProtectedCompartment) entries.push({ label: t('field:order.protected'), symbol: <ProtectedSymbol /> });
  if (entries.length === 0) return null;

  return (
    <MapFontScale>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.legend} testID="marker-legend">
        <View style={styles.entry}>
          <Icon name={isOpen ? 'chevron-down' : 'map-legend'} color={colors.green} />
          <AppText variant="label">{t('field:marker.legend')}</AppText>
        </View>
        {isOpen &&
          entries.map(({ label, symbol }) => (
            <View key={label} style={styles.entry}>
              {symbol}
              <AppText variant="secondary" color={colors.text}>
                {label}
              </AppText>
            </View>
          ))}
      </Touchable>
    </MapFontScale>
  );
}

const styles = StyleSheet.create({
  legend: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignSelf: 'flex-start',
    columnGap: 12,
    rowGap: spacing.xs,
    margin: spacing.sm,
    marginRight: sizes.mapControl + spacing.md,
    padding: 10,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    ...shadows.medium,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
