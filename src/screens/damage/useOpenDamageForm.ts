import type { DamageGeometry } from '@latvus/domain/records/geometrySchemas.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useServices } from '../../hooks/useServices.ts';
import { writeDraft } from '../../store/drafts.ts';
import { useAppDispatch } from '../../store/hooks.ts';

export const DAMAGE_DRAFT_TITLE = 'Damage record';

export function getDamageDraftKey(propertyId: string, damageId: string): string {
  return `damage/${propertyId}/${damageId}`;
}

/** Returns a function that opens the form for a new record. An area or a track is in a draft when it resolves. */
export function useOpenDamageForm(
  propertyId: string,
): (geometry: DamageGeometry, accuracyM?: number | null) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { createId } = useServices();

  return async (geometry, accuracyM = null) => {
    const params = {
      propertyId,
      damageId: createId(),
      observation: { geometry, accuracyM, observedAt: new Date().toISOString() },
    };
    if (geometry.type !== 'Point') {
      await dispatch(
        writeDraft({
          key: getDamageDraftKey(propertyId, params.damageId),
          title: DAMAGE_DRAFT_TITLE,
          route: { name: 'DamageEditor', params },
          value: null,
        }),
      );
    }
    navigation.navigate('DamageEditor', params);
  };
}
