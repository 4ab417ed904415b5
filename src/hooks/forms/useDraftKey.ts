import { useMemo } from 'react';

import { useAppStore } from '../../store/core/hooks.ts';
import { selectDraftKey } from '../../store/records/drafts.ts';
import { useServices } from '../useServices.ts';

/**
 * The draft key of a form whose record may have no id yet. It restores only a draft that was begun from the same
 * inputs, which `getInputs` (a module constant) takes from the route's `params`.
 */
export function useDraftKey<Params>(prefix: string, params: Params, getInputs: (params: Params) => unknown): string {
  const store = useAppStore();
  const { createId } = useServices();
  return useMemo(
    () => selectDraftKey(store.getState(), prefix, params, getInputs) ?? `${prefix}/${createId()}`,
    [store, createId, prefix, params, getInputs],
  );
}
