import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { RepeatedNumbersNotice } from '../../components/planning/RepeatedNumbersNotice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ListControls, SelectionFooter } from '../../components/table/SelectionControls.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.ts';
import { useSelection } from '../../hooks/useRecordTable.ts';
import { useSelectedRecords } from '../../hooks/useSelectedRecords.ts';
import { useShowOnMap } from '../../hooks/useShowOnMap.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { toggleSelected } from '../../utils/table/selection.ts';
import { CompartmentBulkTools } from './CompartmentBulkTools.tsx';
import { CompartmentEmptyState, CompartmentSearchList } from './CompartmentSearchList.tsx';
import { CompartmentTable } from './CompartmentTable.tsx';
import { useCompartmentTable } from './useCompartmentTable.ts';

export function CompartmentListScreen({ route, navigation }: ScreenProps<'CompartmentList'>): ReactElement {
  const { propertyId } = route.params;
  const openMap = useOpenMap();
  const showCompartment = useShowOnMap();
  const isWide = useIsWideLayout();
  const table = useCompartmentTable(propertyId);
  const selection = useSelection();
  const { ids, summary } = useSelectedRecords('compartment', propertyId, selection.selectedIds);

  if (!table.hasCompartments) {
    return (
      <Screen isScrollable={false}>
        <CompartmentEmptyState table={table}>
          <AppButton
            label={t('compartments:list.draw')}
            onPress={() => openMap({ propertyId, mode: 'drawCompartment' })}
          />
          <AppButton
            label={t('compartments:list.import')}
            variant="text"
            onPress={() => navigation.navigate('Import', { propertyId })}
          />
        </CompartmentEmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      footer={
        selection.selectedIds && (
          <SelectionFooter selection={selection} summary={summary}>
            <CompartmentBulkTools propertyId={propertyId} ids={ids} />
          </SelectionFooter>
        )
      }
    >
      {isWide ? (
        <>
          <RepeatedNumbersNotice propertyId={propertyId} />
          <CompartmentTable table={table} selection={selection} onOpen={showCompartment} />
        </>
      ) : (
        <CompartmentSearchList
          propertyId={propertyId}
          table={table}
          selectedIds={selection.selectedIds}
          controls={<ListControls table={table} selection={selection} />}
          onPress={selection.selectedIds ? (compartment) => toggleSelected(selection, [compartment]) : showCompartment}
        />
      )}
    </Screen>
  );
}
