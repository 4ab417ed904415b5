import { type ReactElement, useMemo, useState } from 'react';

import { EXPORT_FORMATS } from '@latvus/domain/exports/exportFormats.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { createWorkOrder } from '@latvus/domain/workOrders/workOrder.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { CardList } from '../../components/CardList.tsx';
import { DocumentLanguageRow } from '../../components/DocumentLanguageRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { ActionCard } from '../../components/planning/ActionCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { shareWorkOrderDocument, shareWorkOrderTable } from '../../store/workOrders/workOrderThunks.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import { InstructionsInput } from './InstructionsInput.tsx';
import { WorkOrderSummary } from './WorkOrderSummary.tsx';

const MAP_FORMATS = ['geojson', 'kml', 'shp'] as const;

export function WorkOrderScreen({ route }: ScreenProps<'WorkOrder'>): ReactElement {
  const { propertyId, actionIds } = route.params;
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { actions, compartments } = useAppSelector((state) => selectPlanRecords(state, propertyId));
  const markers = useAppSelector((state) => selectPropertyRecords(state, 'siteMarker', propertyId));
  const [chosenIds, setChosenIds] = useState<readonly string[]>(actionIds ?? []);
  // Notes are the team's own and may name prices, so they are shared only on request.
  const [hasNotes, setHasNotes] = useState(false);
  const openActions = useMemo(() => {
    const getRank = (id: string): number => Number(!actionIds?.includes(id));
    return actions
      .filter(isActionOpen)
      .sort((first, second) => getRank(first.id) - getRank(second.id) || first.plannedYear - second.plannedYear);
  }, [actions, actionIds]);
  const chosen = useMemo(() => openActions.filter(({ id }) => chosenIds.includes(id)), [openActions, chosenIds]);
  const order = useMemo(
    () => createWorkOrder(hasNotes ? chosen : chosen.map((action) => ({ ...action, note: '' })), compartments, markers),
    [chosen, hasNotes, compartments, markers],
  );

  if (openActions.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="clipboard-text-outline"
          title={t('field:order.emptyTitle')}
          message={t('field:order.emptyMessage')}
        />
      </Screen>
    );
  }
  const isEmpty = chosen.length === 0;
  return (
    <Screen
      isScrollable={false}
      footer={
        <DocumentLanguageRow propertyId={propertyId}>
          <AppButton
            label={t('field:order.share')}
            icon="file-pdf-box"
            isDisabled={isEmpty}
            onPress={() => dispatch(shareWorkOrderDocument(propertyId, order))}
          />
        </DocumentLanguageRow>
      }
    >
      <CardList
        data={openActions}
        extraData={chosenIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ActionCard
            action={item}
            isChecked={chosenIds.includes(item.id)}
            onPress={() => setChosenIds(toggleItem(chosenIds, item.id))}
          />
        )}
        header={
          <>
            <WorkOrderSummary propertyId={propertyId} order={order} />
            <InstructionsInput propertyId={propertyId} />
            {openActions.some(({ note }) => note) && (
              <SwitchRow label={t('field:order.includeNotes')} value={hasNotes} onChange={setHasNotes} />
            )}
            <FieldFrame
              label={t('field:order.mapFiles')}
              hint={isOnline ? undefined : t('field:order.shapefileOffline')}
            >
              <ButtonRow>
                {MAP_FORMATS.map((format) => (
                  <AppButton
                    key={format}
                    label={EXPORT_FORMATS[format].label}
                    variant="secondary"
                    isDisabled={isEmpty || (format === 'shp' && !isOnline)}
                    onPress={() => dispatch(shareWorkOrderTable(propertyId, order, format))}
                  />
                ))}
              </ButtonRow>
            </FieldFrame>
            <SectionTitle>{t('field:order.chooseActions')}</SectionTitle>
          </>
        }
      />
    </Screen>
  );
}
