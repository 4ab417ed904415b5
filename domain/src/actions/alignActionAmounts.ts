import { changePricing } from '../pricing/assortments.ts';
import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import { getActionGround } from '../timber/actionGround.ts';
import { changeActionGround } from './exclusions.ts';

/**
 * `merged` combines the fields of concurrent `versions`, so its volume or cost may come from a version with another
 * area or other exclusions. Scales each amount from that version's ground to the merged one. A done action's amounts
 * are actual ones, and stay.
 */
export function alignActionAmounts(
  merged: Action,
  versions: readonly Action[],
  getCompartment: (id: string) => Compartment | undefined,
): Action {
  if (merged.deleted || !isActionOpen(merged)) return merged;

  function alignAmount(amountField: 'volumeM3' | 'cost'): number {
    const [source, ...otherSources] = versions.filter((version) => version[amountField] === merged[amountField]);
    if (!source || otherSources.length > 0) return merged[amountField];
    const isChanged = (field: keyof Action): boolean => JSON.stringify(source[field]) !== JSON.stringify(merged[field]);
    // A split or merge of compartments rewrites `area` without changing the ground.
    const isRelinked =
      isChanged('compartmentIds') ||
      merged.compartmentIds.some((id) => source.layoutVersions[id] !== merged.layoutVersions[id]);
    const fields = (isRelinked ? (['exclusions'] as const) : (['area', 'exclusions'] as const)).filter(isChanged);
    if (fields.length === 0) return merged[amountField];

    const compartments = merged.compartmentIds.flatMap((id) => getCompartment(id) ?? []);
    if (compartments.every(({ deleted }) => deleted)) return merged[amountField];
    if (getActionGround(merged, compartments).length === 0) return 0;
    const pickGround = (version: Action): Partial<Action> =>
      Object.fromEntries(fields.map((field) => [field, version[field]]));
    const records = { actions: [], compartments };
    const original = { ...merged, ...pickGround(source) };
    return changeActionGround(original, pickGround(merged), records, new Date(merged.updatedAt))[amountField];
  }

  const volumeM3 = alignAmount('volumeM3');
  return {
    ...merged,
    ...(volumeM3 !== merged.volumeM3 && changePricing(merged, { volumeM3 })),
    cost: alignAmount('cost'),
  };
}
