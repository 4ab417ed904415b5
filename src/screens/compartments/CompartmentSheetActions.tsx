import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, radii, shadows } from '../../theme/theme.ts';
import { useOpenNewPlot } from '../plots/useOpenNewPlot.ts';

export function CompartmentSheetActions({ compartment }: { compartment: Compartment }): ReactElement {
  const { id, propertyId } = compartment;
  const openNewPlot = useOpenNewPlot(compartment);
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  return (
    <View style={styles.row}>
      <ToolButton
        icon="plus"
        label={t('map:sheet.addAction')}
        onPress={() => navigation.navigate('ActionEditor', { propertyId, compartmentIds: [id] })}
      />
      <ToolButton icon="record-circle-outline" label={t('field:plot.add')} onPress={openNewPlot} />
      <ToolButton
        icon="pencil-outline"
        label={t('map:sheet.editDetails')}
        onPress={() => navigation.navigate('CompartmentEditor', { propertyId, compartmentId: id })}
      />
      <ToolButton
        icon="vector-square-edit"
        label={t('map:sheet.reshape')}
        onPress={() => openMap({ propertyId, mode: 'editBoundary', recordId: id })}
      />
      <ToolButton
        icon="navigation-variant-outline"
        label={t('map:modes.goTo')}
        onPress={() => openMap({ propertyId, mode: 'goTo', recordId: id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.md, backgroundColor: colors.card, ...shadows.low },
});
