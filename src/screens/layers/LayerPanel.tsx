import type { ReactElement } from 'react';

import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { IMPORTED_LAYER_KINDS, isImportedLayerKind, LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';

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
import { OrthophotoSwitch } from './OrthophotoSwitch.tsx';
import { t } from '../../i18n/i18n.ts';

export function LayerPanel({ propertyId, onClose }: { propertyId: string; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const layers = useAppSelector((state) => selectPropertyLayers(state, propertyId));
  const visibleBounds = calculateVisibleBounds(useDebouncedViewport());
  const sheets = layers.filter(
    ({ kind, bounds }) => isImportedLayerKind(kind) && doBoundsIntersect(bounds, visibleBounds),
  );
  const orthophotos = layers.filter(({ kind }) => kind === 'orthophoto');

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
      {IMPORTED_LAYER_KINDS.map((kind) => (
        <LayerKindCard key={kind} kind={kind} layers={sheets.filter((sheet) => sheet.kind === kind)}>
          {LAYER_KINDS[kind].hasHeights && <HeightLegend />}
        </LayerKindCard>
      ))}
      <LayerKindCard kind="orthophoto" layers={orthophotos}>
        {orthophotos.map((layer) => <OrthophotoSwitch key={layer.id} layer={layer} />).reverse()}
      </LayerKindCard>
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
