import { type ReactElement, useMemo } from 'react';

import { MissingRecord } from '../../components/MissingRecord.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { createSamplePlot } from '../../store/plots/plotThunks.ts';
import { selectEditedRecord } from '../../store/records/drafts.ts';
import { PlotForm } from './PlotForm.tsx';
import { getPlotDraftKey } from './useOpenNewPlot.ts';

export function PlotEditorScreen({ route }: ScreenProps<'PlotEditor'>): ReactElement {
  const { propertyId, plotId, newPlot } = route.params;
  const store = useAppStore();
  const savedPlot = useAppSelector((state) => selectEditedRecord(state, 'samplePlot', plotId, getPlotDraftKey(plotId)));
  const unsavedPlot = useMemo(
    () => newPlot && createSamplePlot(store.getState(), { ...newPlot, id: plotId, propertyId }),
    [store, newPlot, plotId, propertyId],
  );
  const plot = savedPlot ?? unsavedPlot;
  return plot ? (
    <PlotForm key={plotId} plot={plot} isNew={newPlot !== undefined} />
  ) : (
    <MissingRecord entity="samplePlot" />
  );
}
