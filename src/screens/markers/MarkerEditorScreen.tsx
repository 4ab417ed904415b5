import { type ReactElement, useMemo } from 'react';

import { MissingRecord } from '../../components/MissingRecord.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { createSiteMarker } from '../../store/markers/markerThunks.ts';
import { selectEditedRecord } from '../../store/records/drafts.ts';
import { getFormDraftKey } from '../placement/placementTargets.ts';
import { MarkerForm } from './MarkerForm.tsx';

export function MarkerEditorScreen({ route }: ScreenProps<'MarkerEditor'>): ReactElement {
  const { propertyId, markerId, observation } = route.params;
  const draftKey = getFormDraftKey('siteMarker', propertyId, markerId);
  const newMarker = useMemo(
    () => observation && createSiteMarker(markerId, propertyId, observation),
    [markerId, propertyId, observation],
  );
  const marker = useAppSelector((state) => selectEditedRecord(state, 'siteMarker', markerId, draftKey)) ?? newMarker;
  if (!marker) return <MissingRecord entity="siteMarker" />;
  return <MarkerForm key={markerId} marker={marker} draftKey={draftKey} isNew={observation !== undefined} />;
}
