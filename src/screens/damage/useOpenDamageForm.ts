import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import { writeDraft } from '../../store/records/drafts.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';

export function getDamageDraftKey(propertyId: string, damageId: string): string {
  return `damage/${propertyId}/${damageId}`;
}

/**
 * Returns a function that opens the form for a new record. `clearSource` removes the drawing or track after the form's
 * draft holds its geometry and before the form opens, so that a restart from the form offers the geometry once.
 */
export function useOpenDamageForm(
  propertyId: string,
): (geometry: DamageGeometry, accuracyM?: number | null, clearSource?: () => Promise<void>) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const clock = useClock();
  const { createId } = useServices();

  return async (geometry, accuracyM = null, clearSource) => {
    const params = {
      propertyId,
      damageId: createId(),
      observation: { geometry, accuracyM, observedAt: clock.now().toISOString() },
    };
    if (geometry.type !== 'Point') {
      await dispatch(
        writeDraft({
          key: getDamageDraftKey(propertyId, params.damageId),
          title: t('damage:draftTitle'),
          route: { name: 'DamageEditor', params },
          value: null,
        }),
      );
    }
    await clearSource?.();
    navigation.navigate('DamageEditor', params);
  };
}
