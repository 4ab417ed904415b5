import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useByteCount } from '../../hooks/useByteCount.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectTileDirectory } from '../../store/layers/offlineMapSelectors.ts';
import { selectAccountDirectory } from '../../store/core/sessionSelectors.ts';
import { spacing } from '../../theme/theme.ts';
import { formatMeasuredBytes } from './layerText.ts';

export function OfflineMapsSection(): ReactElement {
  const navigation = useAppNavigation();
  const usedBytes = useByteCount(useAppSelector(selectAccountDirectory));
  const tileBytes = useByteCount(useAppSelector((state) => selectTileDirectory(state)));
  const freeBytes = useByteCount(null);
  return (
    <>
      <SectionTitle>Maps and storage</SectionTitle>
      <View style={styles.cards}>
        <FigureGrid>
          <FigureTile
            caption="Storage used"
            value={formatMeasuredBytes(usedBytes)}
            detail={`Maps: ${formatMeasuredBytes(tileBytes)}`}
          />
          <FigureTile
            caption="Free space"
            tone="information"
            value={formatMeasuredBytes(freeBytes)}
            detail="On this phone"
          />
        </FigureGrid>
        <ListCard
          icon="download-outline"
          title="Offline maps"
          subtitle="Download the map of a property"
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <ListCard
          icon="layers-outline"
          title="Map layers"
          subtitle="Basemap, satellite and tree height"
          onPress={() => navigation.navigate('MapLayers')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
