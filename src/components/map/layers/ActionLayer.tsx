import { type ReactElement, useMemo } from 'react';

import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { getActionGround, listExcludedParts } from '@latvus/domain/timber/actionGround.ts';

import { useCompartments } from '../../../hooks/useCompartments.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectActions } from '../../../store/planning/planSelectors.ts';
import { mapColors } from '../../../theme/theme.ts';
import { GeometryLayer } from './GeometryLayer.tsx';
import { createFillLayer } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';
import { useGeometryFeatures } from './useGeometryFeatures.ts';

const EXCLUSION_LAYERS = [createFillLayer('exclusions', mapColors.exclusion, 0.4)];

/** Outlines the ground of the proposed and planned actions, and shades what is left out of them. */
export function ActionLayer({ propertyId }: { propertyId: string }): ReactElement {
  const actions = useAppSelector((state) => selectActions(state, propertyId));
  const openActions = useMemo(() => actions.filter(isActionOpen), [actions]);
  const compartmentIds = useMemo(
    () => [...new Set(openActions.flatMap((action) => action.compartmentIds))],
    [openActions],
  );
  const compartments = useCompartments(compartmentIds);
  const [groundGeometries, excludedGeometries] = useMemo(() => {
    const compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
    return [getActionGround, listExcludedParts].map((listParts) => {
      const geometries = openActions.flatMap((action) =>
        listParts(
          action,
          action.compartmentIds.flatMap((id) => compartmentsById.get(id) ?? []),
        ).map(({ geometry }) => geometry),
      );
      return [...new Set(geometries)];
    });
  }, [openActions, compartments]);
  const ground = useGeometryFeatures(groundGeometries);
  const excludedParts = useGeometryFeatures(excludedGeometries);
  return (
    <>
      <GeoJsonOverlay id="exclusions" slot="actions" data={excludedParts} layers={EXCLUSION_LAYERS} />
      <GeometryLayer id="actions" slot="actions" data={ground} color={mapColors.action} fillOpacity={0.1} isDashed />
    </>
  );
}
