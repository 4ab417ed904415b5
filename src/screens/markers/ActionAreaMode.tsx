import { type ReactElement, useMemo, useState } from 'react';

import { createAreaGeometry, getPolygons } from '@latvus/domain/geometry/polygons.ts';
import { isProposalActive } from '@latvus/domain/proposals/proposalLines.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { createWorkOrder } from '@latvus/domain/workOrders/workOrder.ts';
import { MARKER_ROLES } from '@latvus/domain/workOrders/markerRoles.ts';

import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { deleteExclusion, saveActionArea } from '../../store/markers/exclusionThunks.ts';
import { selectDraft } from '../../store/records/drafts.ts';
import { selectPropertyRecords, selectRecord } from '../../store/records/recordSelectors.ts';
import { mapColors } from '../../theme/theme.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { useFitOnOpen } from '../boundaries/useFitOnOpen.ts';
import { describeExtent } from '../placement/placementText.ts';
import { ActionAreaSketch, getAreaDraftKey } from './ActionAreaSketch.tsx';
import { describeGround } from './groundText.ts';

const NEW_MARKER = 'newMarker';
const WHOLE_COMPARTMENTS = 'wholeCompartments';

function ActionAreaTools({ action, onExit }: { action: Action } & Pick<MapModeProps, 'onExit'>): ReactElement {
  const { id, propertyId, area, exclusions } = action;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const units = useUnits();
  const { requestChoice, showMessage } = useFeedback();
  const [isDrawing, setIsDrawing] = useState(() => selectDraft(store.getState(), getAreaDraftKey(id)) !== undefined);
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const markers = useAppSelector((state) => selectPropertyRecords(state, 'siteMarker', propertyId));
  const { ground, nearbyMarkers } = useMemo(() => {
    const order = createWorkOrder([action], compartments, markers);
    const polygons = order.sites[0].ground.flatMap(({ geometry }) => getPolygons(geometry));
    return {
      ground: polygons.length > 0 ? createAreaGeometry(polygons) : null,
      nearbyMarkers: order.markers.filter(({ type, bufferM }) => bufferM === null && MARKER_ROLES[type] !== 'access'),
    };
  }, [action, compartments, markers]);
  const isOffered = useAppSelector((state) =>
    selectPropertyRecords(state, 'proposal', propertyId).some(
      (proposal) => isProposalActive(proposal) && proposal.status !== 'draft' && proposal.actionIds.includes(id),
    ),
  );
  useFitOnOpen(ground);
  useEditingHint('action', id);

  async function chooseMarker(): Promise<void> {
    const choices = nearbyMarkers.map(({ id: value, type, geometry }) => ({
      value,
      label: joinDetails(t(`fieldRules:markerTypes.${type}`), describeExtent(geometry, 'line', units)),
    }));
    const choice = await requestChoice({
      title: t('field:area.chooseMarker'),
      choices: [...choices, { value: NEW_MARKER, label: t('field:area.newMarker') }],
    });
    if (choice === NEW_MARKER) openMap({ propertyId, mode: 'markSite' });
    else if (choice) onExit(choice);
  }

  async function restoreGround(): Promise<void> {
    const choices = exclusions.map(({ markerId, markerType, bufferM }) => ({
      value: markerId,
      label: joinDetails(
        t(`fieldRules:markerTypes.${markerType}`),
        bufferM > 0 && units.formatQuantity(bufferM, 'length'),
      ),
    }));
    if (area) choices.push({ value: WHOLE_COMPARTMENTS, label: t('field:area.outsideDrawing') });
    const choice = await requestChoice({ title: t('field:area.chooseIncluded'), choices });
    if (choice)
      await dispatch(choice === WHOLE_COMPARTMENTS ? saveActionArea(action, null) : deleteExclusion([action], choice));
  }

  if (isDrawing) return <ActionAreaSketch action={action} onExit={() => setIsDrawing(false)} />;
  const { title, amounts } = describeGround(action, compartments, units);
  return (
    <>
      {ground && (
        <GeometryLayer
          id="action-ground"
          data={ground}
          color={mapColors.selection}
          casingColor={mapColors.darkCasing}
        />
      )}
      <MapResultCard title={title} message={amounts} tone="amber" />
      <MapToolbar>
        <ToolButton
          icon="vector-polygon"
          label={t('damage:tools.draw.area')}
          onPress={() => (isOffered ? showMessage(t('pricing:actionSold')) : setIsDrawing(true))}
        />
        <ToolButton icon="vector-difference-ba" label={t('field:area.leaveOut')} onPress={chooseMarker} />
        <ToolButton
          icon="undo"
          label={t('field:exclusion.include')}
          isDisabled={!area && exclusions.length === 0}
          onPress={restoreGround}
        />
        <ToolButton isPrimary icon="check" label={t('common:done')} onPress={() => onExit()} />
      </MapToolbar>
    </>
  );
}

/** Draws the area of the action `recordId`, and manages what is left out of it. */
export function ActionAreaMode({ recordId = '', onExit }: MapModeProps): ReactElement {
  const action = useAppSelector((state) => selectRecord(state, 'action', recordId));
  return action ? (
    <ActionAreaTools action={action} onExit={onExit} />
  ) : (
    <MapResultCard title={t('common:missingRecord.action')} onClose={() => onExit()} />
  );
}
