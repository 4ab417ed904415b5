import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Property } from '@latvus/domain/records/property.ts';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { usePropertySummary } from '../../hooks/usePropertySummary.ts';
import { AppHeader } from '../../components/AppHeader.tsx';
import { t } from '../../i18n/i18n.ts';
import type { MapMode } from '../../navigation/params/propertyParams.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { ModeStrip } from './ModeStrip.tsx';
import { PropertyMap } from './PropertyMap.tsx';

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

  if (!property) {
    return (
      <>
        <AppHeader title={t('map:title')} onBack={navigation.goBack} />
        <MissingRecord entity="property" />
      </>
    );
  }
  return (
    <>
      <MapHeader property={property} />
      <PropertyMap
        key={propertyId}
        property={property}
        mode={mode}
        recordId={recordId}
        focusBounds={focusBounds}
        onChangeMode={changeMode}
      />
      <ModeStrip activeMode={mode} onChange={(nextMode) => changeMode(nextMode, mode ? undefined : recordId)} />
    </>
  );
}
