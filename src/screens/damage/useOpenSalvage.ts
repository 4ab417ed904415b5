import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useServices } from '../../hooks/useServices.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { resolveSalvageAction } from '../../store/damage/salvageActions.ts';

/** Returns a function that opens the salvage action of damage records, a new one unless they all have one. */
export function useOpenSalvage(propertyId: string): (damageIds: string[]) => void {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const { createId } = useServices();
  return (damageIds) => {
    // A GeometryError thrown here is shown as a message; in the editor's first render it would take the screen down.
    resolveSalvageAction(store.getState(), { id: createId(), propertyId, damageIds });
    navigation.navigate('ActionEditor', { propertyId, salvageDamageId: damageIds });
  };
}
