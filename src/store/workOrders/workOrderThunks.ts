import type { ExportFormat } from '@latvus/domain/exports/exportFormats.ts';
import { runInLanguage } from '@latvus/domain/i18n/i18n.ts';
import { listMapExtents } from '@latvus/domain/workOrders/mapExtents.ts';
import type { WorkOrder } from '@latvus/domain/workOrders/workOrder.ts';
import { createWorkOrderTable } from '@latvus/domain/workOrders/workOrderTable.ts';

import { t } from '../../i18n/i18n.ts';
import { renderWorkOrderDocument, type WorkOrderDetails } from '../../services/documents/workOrderDocument.ts';
import { selectDocumentLanguage } from '../core/language.ts';
import { selectTeam, selectUser } from '../core/sessionSelectors.ts';
import { defineStoredValue, selectStoredValue, type StoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { shareTable } from '../exchange/exportThunks.ts';
import { shareDocument } from '../planning/documentThunks.ts';
import { selectPropertyRecords, selectRecord } from '../records/recordSelectors.ts';
import { loadMapSheets } from './basemapTiles.ts';

/** The text stays on this phone for the property's next order. */
export function defineInstructions(propertyId: string): StoredValue<string> {
  return defineStoredValue(`workOrderInstructions/${propertyId}`, '');
}

function selectDealDetails(
  state: RootState,
  propertyId: string,
  { sites }: WorkOrder,
): Omit<WorkOrderDetails, 'sheets' | 'instructions'> {
  const [property, user, team] = [selectRecord(state, 'property', propertyId), selectUser(state), selectTeam(state)];
  const deadlines = selectPropertyRecords(state, 'proposal', propertyId)
    .filter(
      ({ status, actionIds }) => status === 'accepted' && sites.some(({ action }) => actionIds.includes(action.id)),
    )
    .flatMap(({ fellingDeadline }) => fellingDeadline ?? []);
  return {
    registerNumber: property?.registerNumber ?? '',
    buyerContact: [
      user?.displayName,
      user?.email,
      team?.name,
      selectRecord(state, 'priceList', team?.id ?? '')?.companyDetails,
    ],
    ownerContact: [property?.ownerName, property?.ownerContact],
    fellingDeadline: deadlines.sort().at(0) ?? null,
  };
}

export function shareWorkOrderDocument(propertyId: string, order: WorkOrder): AppThunk {
  return async (dispatch, getState) => {
    const sheets = await dispatch(loadMapSheets(propertyId, listMapExtents(order)));
    const details = {
      ...selectDealDetails(getState(), propertyId, order),
      sheets,
      instructions: selectStoredValue(getState(), defineInstructions(propertyId)),
    };
    await dispatch(
      shareDocument(propertyId, (context) => ({
        title: t('field:order.title'),
        page: renderWorkOrderDocument(order, details, context),
      })),
    );
  };
}

export function shareWorkOrderTable(propertyId: string, order: WorkOrder, format: ExportFormat): AppThunk {
  return async (dispatch, getState) => {
    const { table, title } = runInLanguage(selectDocumentLanguage(getState(), propertyId), () => ({
      table: createWorkOrderTable(order),
      title: t('field:order.title'),
    }));
    await dispatch(
      shareTable(table, format, `${title} ${selectRecord(getState(), 'property', propertyId)?.name ?? ''}`),
    );
  };
}
