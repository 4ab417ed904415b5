import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LayerKind, MapLayer } from '@latvus/domain/records/mapLayer.ts';
import { isTeamLayerKind } from '@latvus/domain/layers/layerKinds.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import {
  type LayerDisplay,
  layerDisplayPreference,
  updateLayerDisplay,
  hiddenLayersPreference,
} from '../../store/layers/layerSettings.ts';
import { reportFailure } from '../../store/core/reportFailure.ts';
import { spacing } from '../../theme/theme.ts';
import { LAYER_KIND_VIEWS } from './layerKindViews.ts';
import { t } from '../../i18n/i18n.ts';
import { LayerSwitch } from './LayerSwitch.tsx';

const MAX_SWITCHED_SHEET_COUNT = 6;
const OPACITIES = [0.25, 0.5, 0.75, 1];

interface LayerKindCardProps {
  kind: LayerKind;
  /** The layers of `kind` that reach the visible area, from the bottom. */
  layers: readonly MapLayer[];
  /** Shown while the kind is switched on. */
  children?: ReactNode;
}

export function LayerKindCard({ kind, layers, children }: LayerKindCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const [display] = useStoredValue(layerDisplayPreference);
  const { isVisible, opacity } = display[kind];
  const { icon, hasOpacityControl, formatSummary } = LAYER_KIND_VIEWS[kind];
  const label = t(`layers:kinds.${kind}`);
  const [hiddenIds] = useStoredValue(hiddenLayersPreference);
  const hasLayerSwitches = !isTeamLayerKind(kind) || (layers.length > 1 && layers.length <= MAX_SWITCHED_SHEET_COUNT);
  const switchedLayers = layers.filter(({ id }) => hasLayerSwitches || hiddenIds.includes(id)).reverse();
  const isDrawn = isVisible && layers.length > 0;
  const updateDisplay = (change: Partial<LayerDisplay[LayerKind]>): void =>
    void dispatch(reportFailure(updateLayerDisplay(kind, change)));

  return (
    <Card tone={isDrawn ? 'green' : 'neutral'} style={styles.card}>
      <SwitchRow
        icon={icon}
        label={label}
        hint={formatSummary(layers)}
        value={isVisible}
        onChange={(value) => updateDisplay({ isVisible: value })}
      />
      {isDrawn && (
        <View style={styles.layers}>
          {switchedLayers.map((layer) => (
            <LayerSwitch key={layer.id} layer={layer} />
          ))}
        </View>
      )}
      {isDrawn && hasOpacityControl && (
        <View style={styles.details}>
          {children}
          <AppText variant="secondary">{t('layers:panel.opacity')}</AppText>
          <FilterChips
            isWrapped
            label={t('layers:panel.kindOpacity', { kind: label })}
            options={OPACITIES.map((value) => ({ value, label: t('common:percentage', { value: 100 * value }) }))}
            value={opacity}
            onChange={(value) => updateDisplay({ opacity: value })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  layers: { paddingLeft: spacing.xl },
  details: { gap: spacing.xs, paddingVertical: spacing.sm },
});
