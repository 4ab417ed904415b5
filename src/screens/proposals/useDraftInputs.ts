import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { changePricing } from '@latvus/domain/pricing/assortments.ts';
import { getProposalLines } from '@latvus/domain/proposals/proposalLines.ts';
import type { Proposal, ProposalLine } from '@latvus/domain/records/proposal.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectPlanLookup } from '../../store/planning/planSelectors.ts';
import { saveDraftTerms } from '../../store/planning/proposalThunks.ts';
import { createPriceInputSchema, formatPriceInput } from '../../utils/forms/amountInput.ts';
import { useAutosave } from './useAutosave.ts';

interface TypedTexts {
  /** By action id. */
  prices: Partial<Record<string, string>>;
  note?: string;
}

const NO_TEXTS: TypedTexts = { prices: {} };

export interface EditableLine extends ProposalLine {
  priceText: string;
  priceError: string | undefined;
}

export interface DraftInputs {
  /** With the typed prices applied. */
  lines: EditableLine[];
  note: string;
  setPriceText: (lines: readonly ProposalLine[], text: string) => void;
  setNote: (note: string) => void;
  handleBlur: () => void;
  /** Saves what was typed, so that the store matches the screen. Throws RuleError while a price is invalid. */
  commitInputs: () => Promise<void>;
}

/** The prices and terms of `proposal`, edited in place and saved as they are typed. */
export function useDraftInputs(proposal: Proposal): DraftInputs {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const { unitSystem } = useUnits();
  const lookup = useAppSelector((state) => selectPlanLookup(state, proposal.propertyId));
  const priceSchema = useMemo(() => createPriceInputSchema(unitSystem), [unitSystem]);
  const [typedTexts, setTypedTexts] = useState(NO_TEXTS);
  const texts = proposal.status === 'draft' ? typedTexts : NO_TEXTS;

  const lines = getProposalLines(proposal, lookup).map((line): EditableLine => {
    const priceText = texts.prices[line.actionId];
    if (priceText === undefined)
      return { ...line, priceText: formatPriceInput(line.pricePerM3, unitSystem), priceError: undefined };
    const { data: pricePerM3, error } = priceSchema.safeParse(priceText);
    return { ...line, ...changePricing(line, { pricePerM3 }), priceText, priceError: error?.issues[0].message };
  });
  const typedLines = lines.filter(({ actionId, priceError }) => actionId in texts.prices && !priceError);
  const flushTexts = useAutosave(texts, () => dispatch(saveDraftTerms(proposal.id, typedLines, texts.note)));

  const priceError = lines.find((line) => line.priceError)?.priceError;

  // Once saved text is dropped, the fields follow the store again and show a colleague's changes.
  async function saveAndDropTexts(): Promise<void> {
    await flushTexts();
    if (!priceError) setTypedTexts((current) => (current === texts ? NO_TEXTS : current));
  }

  async function commitInputs(): Promise<void> {
    Keyboard.dismiss();
    await saveAndDropTexts();
    if (priceError) throw new RuleError('invalidField', priceError, 'pricePerM3');
  }

  return {
    lines,
    note: texts.note ?? proposal.note,
    setPriceText: (changedLines, text) => {
      const changedPrices = Object.fromEntries(changedLines.map(({ actionId }) => [actionId, text]));
      setTypedTexts((previous) => ({ ...previous, prices: { ...previous.prices, ...changedPrices } }));
    },
    setNote: (note) => setTypedTexts((previous) => ({ ...previous, note })),
    handleBlur: () => void saveAndDropTexts().catch(showError),
    commitInputs,
  };
}
