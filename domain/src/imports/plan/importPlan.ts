import type { Message } from '../../i18n/messages.ts';
import type { Compartment } from '../../records/compartment.ts';
import type { Property } from '../../records/property.ts';
import type { ImportField } from '../importPreview.ts';
import type { StandSelection } from '../rows/standSelection.ts';
import type { ImportProblem } from './importProblems.ts';

export interface PlanOptions {
  selection?: StandSelection;
  /** Creates a property for each value of this column, instead of importing into the target. */
  propertyColumn?: string;
  /** True by default. */
  shouldUpdate?: boolean;
  /** Gives a new compartment the next free number when its own is taken. */
  shouldRenumber?: boolean;
  /** Also imports the boundaries that cover a saved compartment. */
  shouldAllowCovering?: boolean;
}

export interface ImportTarget {
  propertyId: string;
  boundary?: Property['boundary'];
  /** The property's compartments, without deleted ones. */
  compartments: readonly Compartment[];
  /** The team's properties, which `propertyColumn` must not create again. */
  properties?: readonly Property[];
  now: Date;
  createId: () => string;
}

/** `previous` is null for a new record. */
export interface CompartmentChange {
  entity: 'compartment';
  record: Compartment;
  previous: Compartment | null;
  updatedFields: (ImportField | 'geometry')[];
  rowNumber: number;
}

export interface PropertyChange {
  entity: 'property';
  record: Property;
  previous: Property | null;
}

export interface ImportPlan {
  properties: PropertyChange[];
  additions: CompartmentChange[];
  updates: CompartmentChange[];
  unchangedCount: number;
  /** The rows that defaultInventoryYear, shouldUpdate, shouldRenumber and shouldAllowCovering apply to. */
  undatedRowCount: number;
  updatableCount: number;
  repeatedNumberCount: number;
  coveringCount: number;
  /** In row order. */
  problems: ImportProblem[];
  /** Why the file seems to belong to another property. */
  propertyWarning: Message | null;
}
