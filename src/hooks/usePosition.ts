import { createContext, useEffect } from 'react';

import type { PositionMonitor, PositionState } from '../services/location/PositionMonitor.ts';
import { useObservableValue } from './useObservableValue.ts';
import { useRequiredContext } from './useRequiredContext.ts';

export const PositionContext = createContext<PositionMonitor | null>(null);

/** Watches the GPS while the component is mounted, and asks for the permission on first use. */
export function usePosition(): PositionState {
  const { addConsumer, state } = useRequiredContext(PositionContext, 'PositionContext');
  useEffect(addConsumer, [addConsumer]);
  return useObservableValue(state);
}
