import { CommonActions } from '@react-navigation/native';

import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useServices } from '../../hooks/useServices.ts';
import { writeDraft } from '../../store/records/drafts.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import type { PlacedEntity } from '../../types/placement.ts';
import { getFormDraftKey, PLACEMENT_TARGETS } from './placementTargets.ts';

/**
 * Returns a function that opens the form for a new record. `clearSource` removes the drawing or track after the form's
 * draft holds its geometry and before the form opens, so that a restart from the form offers the geometry once.
 */
export function useOpenPlacedForm(
  entity: PlacedEntity,
  propertyId: string,
): (geometry: DamageGeometry, accuracyM?: number | null, clearSource?: () => Promise<void>) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const clock = useClock();
  const { createId } = useServices();

  return async (geometry, accuracyM = null, clearSource) => {
    const { getFormRoute, getDraftTitle } = PLACEMENT_TARGETS[entity];
    const id = createId();
    const route = getFormRoute(propertyId, id, { geometry, accuracyM, observedAt: clock.now().toISOString() });
    if (geometry.type !== 'Point')
      await dispatch(
        writeDraft({ key: getFormDraftKey(entity, propertyId, id), title: getDraftTitle(), route, value: null }),
      );
    await clearSource?.();
    navigation.dispatch(CommonActions.navigate(route.name, route.params));
  };
}
