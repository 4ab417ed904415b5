import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useServices } from '../../hooks/useServices.ts';
import type { StackParams } from '../../navigation/types.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { selectDrafts } from '../../store/records/drafts.ts';

export function getPlotDraftKey(plotId: string): string {
  return `plot/${plotId}`;
}

/** Returns a function that continues the compartment's unfinished plot, or starts a new one. */
export function useOpenNewPlot({ id: compartmentId, propertyId }: Compartment): () => void {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const clock = useClock();
  const { createId } = useServices();

  return () => {
    const unfinished = selectDrafts(store.getState())
      .filter(({ key }) => key.startsWith(getPlotDraftKey('')))
      .map(({ route }) => route.params as StackParams['PlotEditor'])
      .find(({ newPlot }) => newPlot?.compartmentId === compartmentId);
    const newPlot = { compartmentId, observedAt: clock.now().toISOString() };
    navigation.navigate('PlotEditor', unfinished ?? { propertyId, plotId: createId(), newPlot });
  };
}
