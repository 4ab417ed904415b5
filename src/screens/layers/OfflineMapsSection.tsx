import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useAccountByteCount } from '../../hooks/useAccountByteCount.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useByteCount } from '../../hooks/useByteCount.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectTileDirectory } from '../../store/layers/offlineMapSelectors.ts';
import { spacing } from '../../theme/theme.ts';
import { formatMeasuredBytes } from './layerText.ts';
import { t } from '../../i18n/i18n.ts';

export function OfflineMapsSection(): ReactElement {
  const navigation = useAppNavigation();
  const usedBytes = useAccountByteCount();
  const tileBytes = useByteCount(useAppSelector((state) => selectTileDirectory(state)));
  const freeBytes = useByteCount(null);
  return (
    <>
      <SectionTitle>{t('layers:storage.title')}</SectionTitle>
      <View style={styles.cards}>
        <FigureGrid>
          <FigureTile
            caption={t('layers:storage.used')}
            value={formatMeasuredBytes(usedBytes)}
            detail={t('layers:storage.mapSize', { size: formatMeasuredBytes(tileBytes) })}
          />
          <FigureTile
            caption={t('layers:storage.free')}
            tone="information"
            value={formatMeasuredBytes(freeBytes)}
            detail={t('layers:storage.onThisPhone')}
          />
        </FigureGrid>
        <ListCard
          icon="download-outline"
          title={t('layers:storage.offlineMaps')}
          subtitle={t('layers:storage.offlineMapsHint')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <ListCard
          icon="layers-outline"
          title={t('layers:mapLayers')}
          subtitle={t('layers:storage.mapLayersHint')}
          onPress={() => navigation.navigate('MapLayers')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
