import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listHiddenImagery } from '@latvus/domain/layers/imageryView.ts';

import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { MapFontScale } from '../../components/map/MapFontScale.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useLayersInView } from '../../hooks/map/useLayersInView.ts';
import { useDebouncedViewport } from '../../hooks/map/useMap.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { imageryViewValue, selectEnabledLayers } from '../../store/layers/layerSettings.ts';
import { colors, radii, shadows, sizes, spacing, tones } from '../../theme/theme.ts';
import { formatDate } from '../../utils/formatDate.ts';

/** Appears while a flight's image is in view, and for as long as it hides any imagery. */
export function BeforeAfterControl({ propertyId }: { propertyId: string }): ReactElement | null {
  const [storedView, setView] = useStoredValue(imageryViewValue);
  const layers = useAppSelector((state) => selectEnabledLayers(state, propertyId));
  const flightsInView = useLayersInView(propertyId, useDebouncedViewport()).filter(({ kind }) => kind === 'orthophoto');
  const view = listHiddenImagery(layers, storedView).length > 0 ? storedView : null;
  const flightLayer =
    (view ? layers : flightsInView).find(({ id }) => id === storedView?.layerId) ?? flightsInView.at(-1);
  if (!flightLayer) return null;

  const { id: layerId, acquiredAt } = flightLayer;
  const isBefore = view?.isBefore ?? false;
  const hasLaterFlight = listHiddenImagery(layers, { layerId, isBefore: false }).length > 0;
  return (
    <MapFontScale>
      <View style={[styles.row, styles.control, isBefore && styles.beforeControl]}>
        <Touchable
          testID="before-after"
          accessibilityHint={t('flights:imagery.hint')}
          onPress={() => setView({ layerId, isBefore: !isBefore })}
          style={[styles.row, styles.toggle]}
        >
          <Icon name="compare" color={colors.green} />
          <View style={styles.text}>
            <AppText style={styles.label}>{t(isBefore ? 'flights:imagery.before' : 'flights:imagery.after')}</AppText>
            {acquiredAt !== null && (
              <AppText variant="secondary">
                {t('flights:planner.defaultName', { date: formatDate(acquiredAt) })}
              </AppText>
            )}
          </View>
        </Touchable>
        {view && hasLaterFlight && (
          <IconButton
            icon="close"
            label={t('flights:imagery.showLatest')}
            color={colors.textMuted}
            onPress={() => setView(null)}
          />
        )}
      </View>
    </MapFontScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  control: { maxWidth: '100%', borderRadius: radii.md, backgroundColor: colors.card, ...shadows.medium },
  beforeControl: { backgroundColor: tones.amber.fill },
  toggle: {
    flexShrink: 1,
    minHeight: sizes.mapControl,
    gap: spacing.sm,
    paddingHorizontal: 12,
    borderRadius: radii.md,
  },
  text: { flexShrink: 1 },
  label: { fontWeight: '600' },
});
