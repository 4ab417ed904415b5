import type { ReactElement } from 'react';

import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { IMPORTED_LAYER_KINDS } from '@latvus/domain/layers/layerImport.ts';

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

export function LayerPanel({ propertyId, onClose }: { propertyId: string; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const layers = useAppSelector((state) => selectPropertyLayers(state, propertyId));
  const visibleBounds = calculateVisibleBounds(useDebouncedViewport());
  const sheets = layers.filter(({ kind, bounds }) => kind !== 'orthophoto' && doBoundsIntersect(bounds, visibleBounds));
  const orthophotos = layers.filter(({ kind }) => kind === 'orthophoto');

  return (
    <Sheet title="Layers" onClose={onClose}>
      {sheets.length === 0 && (
        <InlineMessage
          tone="information"
          message={`No map covers this area. ${isAdmin ? 'Add' : 'A team admin can add'} one from a GeoTIFF, MBTiles or PMTiles file.`}
        >
          {isAdmin && (
            <AppButton label="Add layer" variant="text" onPress={() => navigation.navigate('LayerEditor', {})} />
          )}
        </InlineMessage>
      )}
      {IMPORTED_LAYER_KINDS.map((kind) => (
        <LayerKindCard key={kind} kind={kind} layers={sheets.filter((sheet) => sheet.kind === kind)}>
          {kind === 'treeHeight' && <HeightLegend />}
        </LayerKindCard>
      ))}
      <LayerKindCard kind="orthophoto" layers={orthophotos}>
        {orthophotos.map((layer) => <OrthophotoSwitch key={layer.id} layer={layer} />).reverse()}
      </LayerKindCard>
      <FeatureLayersCard />
      <ButtonRow>
        <AppButton
          label="Offline map"
          variant="secondary"
          icon="download-outline"
          onPress={() => navigation.navigate('OfflineMap', { propertyId })}
        />
        <AppButton
          label="All layers"
          variant="secondary"
          icon="layers-outline"
          onPress={() => navigation.navigate('MapLayers')}
        />
      </ButtonRow>
    </Sheet>
  );
}
