import type { ReactElement } from 'react';

import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import {
  isImportedLayerKind,
  isTeamLayerKind,
  LAYER_KINDS,
  LAYER_KIND_NAMES,
} from '@latvus/domain/layers/layerKinds.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useDebouncedViewport } from '../../hooks/map/useMap.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyLayers } from '../../store/layers/layerSettings.ts';
import { selectIsAdmin } from '../../store/core/sessionSelectors.ts';
import { calculateVisibleBounds } from '../../utils/map/mapProjection.ts';
import { FeatureLayersCard } from './FeatureLayersCard.tsx';
import { HeightLegend } from './HeightLegend.tsx';
import { LayerKindCard } from './LayerKindCard.tsx';
import { t } from '../../i18n/i18n.ts';

export function LayerPanel({ propertyId, onClose }: { propertyId: string; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const layers = useAppSelector((state) => selectPropertyLayers(state, propertyId));
  const visibleBounds = calculateVisibleBounds(useDebouncedViewport());
  const sheets = layers.filter(({ kind, bounds }) => isTeamLayerKind(kind) && doBoundsIntersect(bounds, visibleBounds));
  const listedLayers = [...sheets, ...layers.filter(({ kind }) => !isTeamLayerKind(kind))];
  const listedKinds = LAYER_KIND_NAMES.filter(
    (kind) => isImportedLayerKind(kind) || kind === 'orthophoto' || layers.some((layer) => layer.kind === kind),
  );

  return (
    <Sheet title={t('layers:panel.title')} onClose={onClose}>
      {sheets.length === 0 && (
        <InlineMessage
          tone="information"
          message={t(isAdmin ? 'layers:panel.noMapForAdmin' : 'layers:panel.noMapForMember')}
        >
          {isAdmin && (
            <AppButton
              label={t('layers:addLayer')}
              variant="text"
              onPress={() => navigation.navigate('LayerEditor', {})}
            />
          )}
        </InlineMessage>
      )}
      {listedKinds.map((kind) => (
        <LayerKindCard key={kind} kind={kind} layers={listedLayers.filter((layer) => layer.kind === kind)}>
          {(LAYER_KINDS[kind].hasHeights || kind === 'flightHeight') && <HeightLegend />}
        </LayerKindCard>
      ))}

      <FeatureLayersCard />
      <ButtonRow>
        <AppButton
          label={t('layers:panel.offlineMap')}
          variant="secondary"
          icon="download-outline"
          onPress={() => navigation.navigate('OfflineMap', { propertyId })}
        />
        <AppButton
          label={t('layers:panel.allLayers')}
          variant="secondary"
          icon="layers-outline"
          onPress={() => navigation.navigate('MapLayers')}
        />
      </ButtonRow>
    </Sheet>
  );
}
