import type { Compartment } from '@latvus/domain/records/compartment.ts';

export type BoundaryTool = 'points' | 'split' | 'merge';

export interface BoundaryToolProps {
  compartment: Compartment;
  /** All of the property's compartments. */
  compartments: readonly Compartment[];
  onChangeTool: (tool: BoundaryTool) => void;
  onSelectCompartment: (compartmentId: string) => void;
  onExit: (selectedRecordId?: string) => void;
}
