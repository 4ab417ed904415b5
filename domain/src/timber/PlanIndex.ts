import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import { isCutting } from './cuttingHistory.ts';
import type { PlanRecords } from './projectPlan.ts';

/** Plan records by compartment, for a step that would otherwise call narrowPlanRecords once for each of many actions. */
export class PlanIndex {
  private readonly compartmentsById: Map<string, Compartment>;
  private readonly actionsByCompartmentId = new Map<string, Map<string, Action>>();

  constructor({ actions, compartments }: PlanRecords) {
    this.compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
    for (const action of actions) this.setAction(action);
  }

  /** Adds `action`, or replaces an earlier version that has the same compartments. */
  setAction(action: Action): void {
    for (const id of action.compartmentIds) {
      this.actionsByCompartmentId.set(id, (this.actionsByCompartmentId.get(id) ?? new Map()).set(action.id, action));
    }
  }

  listActions(compartmentId: string): Action[] {
    return [...(this.actionsByCompartmentId.get(compartmentId)?.values() ?? [])];
  }

  /** The records of narrowPlanRecords, at a cost that does not depend on the others. */
  narrowRecords(compartmentIds: readonly string[]): PlanRecords {
    const relatedIds = new Set(compartmentIds);
    const actions = new Set<Action>();
    // Iterating a Set also visits the ids that are added meanwhile.
    for (const compartmentId of relatedIds) {
      for (const action of this.listActions(compartmentId)) {
        if (actions.has(action)) continue;
        actions.add(action);
        if (isActionOpen(action) && isCutting(action)) action.compartmentIds.forEach((id) => relatedIds.add(id));
      }
    }
    return {
      actions: [...actions],
      compartments: [...relatedIds].flatMap((id) => this.compartmentsById.get(id) ?? []),
    };
  }
}
