import { type ComponentType, type ReactElement, useState } from 'react';

import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { selectDraft, selectEditedRecord } from '../../store/records/drafts.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectPropertyRecords, selectRecord } from '../../store/records/recordSelectors.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { BoundaryPicker } from './BoundaryPicker.tsx';
import type { BoundaryTool, BoundaryToolProps } from './boundaryToolProps.ts';
import { getPointDraftKey, getSplitDraftKey } from '../../store/compartments/draftKeys.ts';
import { MergeTool } from './MergeTool.tsx';
import { PointTool } from './PointTool.tsx';
import { PropertyBoundaryEditor } from './PropertyBoundaryEditor.tsx';
import { SplitTool } from './SplitTool.tsx';
import { useFitOnOpen } from './useFitOnOpen.ts';

const TOOL_COMPONENTS: Record<BoundaryTool, ComponentType<BoundaryToolProps>> = {
  points: PointTool,
  split: SplitTool,
  merge: MergeTool,
};

function CompartmentBoundaryEditor(toolProps: Omit<BoundaryToolProps, 'onChangeTool'>): ReactElement {
  const store = useAppStore();
  const { id, geometry } = toolProps.compartment;
  const [tool, setTool] = useState<BoundaryTool>(
    selectDraft(store.getState(), getSplitDraftKey(id)) ? 'split' : 'points',
  );
  useEditingHint('compartment', id);
  useFitOnOpen(geometry);
  const ActiveTool = TOOL_COMPONENTS[tool];
  return <ActiveTool {...toolProps} onChangeTool={setTool} />;
}

/** `recordId` names the compartment or the property to edit; without one, the user picks it on the map. */
export function EditBoundaryMode({ propertyId, recordId = '', onExit }: MapModeProps): ReactElement | null {
  const openMap = useOpenMap();
  const property = useAppSelector((state) => selectRecord(state, 'property', propertyId));
  const compartment = useAppSelector((state) =>
    selectEditedRecord(state, 'compartment', recordId, getPointDraftKey(recordId)),
  );
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const openRecord = (selectedId: string): void => openMap({ propertyId, mode: 'editBoundary', recordId: selectedId });

  if (!property) return null;
  if (recordId === propertyId) return <PropertyBoundaryEditor property={property} onExit={onExit} />;
  return compartment ? (
    <CompartmentBoundaryEditor
      compartment={compartment}
      compartments={compartments}
      onSelectCompartment={openRecord}
      onExit={onExit}
    />
  ) : (
    <BoundaryPicker property={property} compartments={compartments} onSelect={openRecord} onExit={onExit} />
  );
}
