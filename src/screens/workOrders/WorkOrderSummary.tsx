import { type ReactElement, useMemo } from 'react';

import { listMapExtents } from '@latvus/domain/workOrders/mapExtents.ts';
import { MARKER_ROLES } from '@latvus/domain/workOrders/markerRoles.ts';
import type { WorkOrder } from '@latvus/domain/workOrders/workOrder.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPrintableRegions } from '../../store/workOrders/basemapTiles.ts';
import { sumOrderAreaHa } from '../../utils/printedTotals.ts';

/** The order's totals, and what a crew would miss in it. */
export function WorkOrderSummary({ propertyId, order }: { propertyId: string; order: WorkOrder }): ReactElement {
  const { sites, markers } = order;
  const openMap = useOpenMap();
  const { formatQuantity, unitSystem } = useUnits();
  const extents = useMemo(() => listMapExtents(order), [order]);
  const hasBasemap = useAppSelector((state) =>
    extents.every((extent) => selectPrintableRegions(state, propertyId, extent).length > 0),
  );
  return (
    <>
      <FigureGrid>
        <FigureTile caption={t('common:area')} value={formatQuantity(sumOrderAreaHa(order, unitSystem), 'area')} />
        <FigureTile caption={t('common:volume')} value={formatQuantity(order.volumeM3, 'volume')} tone="information" />
      </FigureGrid>
      {sites.length === 0 && <InlineMessage tone="information" message={t('field:order.chooseHint')} />}
      {sites.some(({ action }) => action.status === 'proposed') && (
        <InlineMessage tone="amber" message={t('field:order.onlyProposed')} />
      )}
      {markers
        .filter(({ type, isOnGround }) => isOnGround && MARKER_ROLES[type] === 'protected')
        .map(({ id, type }) => (
          <InlineMessage
            key={id}
            tone="amber"
            message={t('field:order.notLeftOut', { marker: t(`fieldRules:markerTypes.${type}`) })}
          >
            <AppButton
              label={t('field:order.show')}
              variant="text"
              onPress={() => openMap({ propertyId, recordId: id })}
            />
          </InlineMessage>
        ))}
      {sites.length > 0 && markers.every(({ type }) => type !== 'landing') && (
        <InlineMessage tone="amber" message={t('field:order.noLanding')}>
          <AppButton
            label={t('field:order.mark')}
            variant="text"
            onPress={() => openMap({ propertyId, mode: 'markSite', focusBounds: extents[0] })}
          />
        </InlineMessage>
      )}
      {!hasBasemap && <InlineMessage tone="information" message={t('field:order.noBasemap')} />}
    </>
  );
}
