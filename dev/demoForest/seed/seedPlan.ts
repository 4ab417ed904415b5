import { estimateActionVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import type { Action, ActionStatus, ActionType } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { ProposalStatus } from '@latvus/domain/records/proposal.ts';

import type { SeedContext } from './seedContext.ts';
import { seedFieldWork } from './seedFieldWork.ts';

interface ActionTemplate {
  type: ActionType;
  /** The action goes to the unprotected compartment whose age is closest to this. */
  ageYears: number;
  yearOffset: number;
  pricePerM3: number;
  note: string;
}

const SALE_TEMPLATES: ActionTemplate[] = [
  { type: 'finalFelling', ageYears: 85, yearOffset: 0, pricePerM3: 62, note: 'Leave ten retention trees a hectare.' },
  { type: 'thinning', ageYears: 46, yearOffset: 1, pricePerM3: 38, note: 'Harvest on frozen ground.' },
];
const TENDING_TEMPLATE: ActionTemplate = {
  type: 'cleaning',
  ageYears: 8,
  yearOffset: 2,
  pricePerM3: 0,
  note: 'Clear the birch sprouts.',
};

/** A timber sale of two actions in `proposalStatus`, and one planned tending action. */
export async function seedPlan(
  context: SeedContext,
  compartments: Compartment[],
  proposalStatus: ProposalStatus,
): Promise<void> {
  const { admin, createId, saveMissing } = context;
  const [{ propertyId }] = compartments;
  const now = new Date();
  const updatedAt = now.toISOString();

  function createAction({ ageYears, yearOffset, ...fields }: ActionTemplate, status: ActionStatus): Action {
    const getAgeDifference = (compartment: Compartment): number => Math.abs((compartment.ageYears ?? 0) - ageYears);
    const [compartment] = compartments
      .filter(({ isProtected }) => !isProtected)
      .sort((first, second) => getAgeDifference(first) - getAgeDifference(second));
    const action = createRecord('action', {
      ...fields,
      id: createId(`${propertyId}/${fields.type}`),
      propertyId,
      compartmentIds: [compartment.id],
      plannedYear: now.getFullYear() + yearOffset,
      status,
      updatedAt,
    });
    return { ...action, volumeM3: estimateActionVolumeM3(action, { actions: [], compartments }, now) };
  }

  const isAccepted = proposalStatus === 'accepted';
  const saleActions = SALE_TEMPLATES.map((template) => createAction(template, isAccepted ? 'planned' : 'proposed'));
  saleActions[0] = await seedFieldWork(context, saleActions[0], compartments);
  const proposal = createRecord('proposal', {
    id: createId(`${propertyId}/proposal`),
    propertyId,
    actionIds: saleActions.map(({ id }) => id),
    status: proposalStatus,
    note: 'Standing sale. Volumes are estimates; payment follows the harvester’s measurement.',
    createdAt: updatedAt,
    sentAt: proposalStatus === 'draft' ? null : updatedAt,
    decidedAt: isAccepted ? updatedAt : null,
    updatedAt,
  });
  await saveMissing(admin, [
    ...[...saleActions, createAction(TENDING_TEMPLATE, 'planned')].map((record) => ({
      entity: 'action' as const,
      record,
    })),
    { entity: 'proposal', record: proposal },
  ]);
}
