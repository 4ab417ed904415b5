import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { Property } from '@latvus/domain/records/property.ts';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.ts';
import { usePropertySummary } from '../../hooks/usePropertySummary.ts';
import { AppHeader } from '../../components/AppHeader.tsx';
import { t } from '../../i18n/i18n.ts';
import type { MapMode } from '../../navigation/params/propertyParams.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { MapSelectionContext, useMapSelection } from './mapSelection.ts';
import { ModeStrip } from './ModeStrip.tsx';
import { PropertyMap } from './PropertyMap.tsx';
import { TablePane } from './TablePane.tsx';

function MapHeader({ property }: { property: Property }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AppHeader title={property.name} subtitle={usePropertySummary(property)} onBack={navigation.goBack}>
      <View>
        <ToolButton
          icon="view-dashboard-outline"
          label={t('map:overview')}
          onPress={() => navigation.navigate('PropertyOverview', { propertyId: property.id }, { pop: true })}
        />
      </View>
    </AppHeader>
  );
}

export function MapScreen({ route, navigation }: ScreenProps<'Map'>): ReactElement {
  const { propertyId, mode, recordId, focusBounds } = route.params;
  const property = useAppSelector((state) => selectRecord(state, 'property', propertyId));
  const changeMode = (nextMode?: MapMode, nextRecordId?: string): void =>
    navigation.setParams({ mode: nextMode, recordId: nextRecordId, focusBounds: undefined });
  const selection = useMapSelection(mode === 'select', (isSelecting) => changeMode(isSelecting ? 'select' : undefined));
  const isWide = useIsWideLayout();

  if (!property) {
    return (
      <>
        <AppHeader title={t('map:title')} onBack={navigation.goBack} />
        <MissingRecord entity="property" />
      </>
    );
  }
  return (
    <Portal.Host>
      <View style={styles.columns}>
        <View style={styles.mapColumn}>
          <MapHeader property={property} />
          <MapSelectionContext value={selection}>
            <PropertyMap
              key={propertyId}
              property={property}
              mode={mode}
              recordId={recordId}
              focusBounds={focusBounds}
              onChangeMode={changeMode}
            />
          </MapSelectionContext>
          <ModeStrip activeMode={mode} onChange={(nextMode) => changeMode(nextMode, mode ? undefined : recordId)} />
        </View>
        {isWide && (
          <TablePane
            key={propertyId}
            propertyId={propertyId}
            selection={selection}
            isHidden={mode !== undefined && mode !== 'select'}
            openRecordId={recordId}
            onOpenRecord={(id) => changeMode(undefined, id)}
          />
        )}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' }, mapColumn: { flex: 1 } });
