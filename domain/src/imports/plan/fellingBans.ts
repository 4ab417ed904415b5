import { getOverlapAreaM2 } from '../../compartments/overlap.ts';
import { calculateAreaM2 } from '../../geometry/area.ts';
import { calculateBounds } from '../../geometry/bounds.ts';
import { searchFeatures } from '../../geometry/features.ts';
import { createMessage } from '../../i18n/messages.ts';
import type { Compartment } from '../../records/compartment.ts';
import { createFingerprint } from '../cellFingerprints.ts';
import { describeOverlap, type ImportProblem, locateProblem } from './importProblems.ts';
import type { ValidMatch } from './rowMatch.ts';
import { getCommonFingerprints } from './selectEditedValues.ts';

/** The common area from which a ban protects a compartment, and from which it is reported. */
const MIN_COMMON_RATIO = { ofCompartment: 0.5, ofBan: 0.1 };

interface BannedGround {
  /** The compartments that lie mostly under a ban, each with the row that has it. */
  matchByCompartment: Map<Compartment, ValidMatch>;
  problems: ImportProblem[];
}

/** A ban that the row already had at its export or its last import may have been lifted in the app since. */
function hasNewBan({ row, existing }: ValidMatch): boolean {
  if (!row.values.isProtected) return false;
  return !existing || getCommonFingerprints(row, existing)?.isProtected !== createFingerprint(true);
}

/** Finds the unprotected `compartments` under the felling bans of `matches`, whose boundaries are not imported. */
export function findBannedGround(matches: readonly ValidMatch[], compartments: readonly Compartment[]): BannedGround {
  const { matchByCompartment, problems }: BannedGround = { matchByCompartment: new Map(), problems: [] };
  for (const match of matches.filter(hasNewBan)) {
    for (const compartment of searchFeatures(compartments, calculateBounds(match.geometry))) {
      if (compartment.isProtected) continue;
      const commonAreaM2 = getOverlapAreaM2(match.geometry, compartment.geometry);
      if (commonAreaM2 >= MIN_COMMON_RATIO.ofCompartment * compartment.areaM2) {
        matchByCompartment.set(compartment, match);
      } else if (commonAreaM2 >= MIN_COMMON_RATIO.ofBan * calculateAreaM2(match.geometry)) {
        const message = createMessage('imports:rows.partialBan');
        problems.push(locateProblem(match.row, { outcome: 'ignored', message, subject: describeOverlap(compartment) }));
      }
    }
  }
  return { matchByCompartment, problems };
}
