import { DEFAULT_CURRENCY } from '@latvus/domain/api/accounts.ts';
import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { runInLanguage } from '@latvus/domain/i18n/i18n.ts';
import { calculateOutlook } from '@latvus/domain/outlook/outlook.ts';
import { formatProposalReference } from '@latvus/domain/proposals/proposalText.ts';
import { calculateSettlement } from '@latvus/domain/proposals/settlement.ts';
import type { Offer } from '@latvus/domain/records/proposal.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../i18n/i18n.ts';
import type { DocumentContext } from '../../services/documents/documentLayout.ts';
import { renderForestPlanDocument } from '../../services/documents/forestPlanDocument.ts';
import { renderProposalDocument } from '../../services/documents/proposalDocument.ts';
import { renderSettlementDocument } from '../../services/documents/settlementDocument.ts';
import { createFileName } from '../../utils/fileName.ts';
import { selectCurrentTime } from '../core/clockSelectors.ts';
import { selectDocumentLanguage } from '../core/language.ts';
import { selectOfferById } from './offerSelectors.ts';
import { selectActions, selectLabeledCompartments, selectPlanLookup } from './planSelectors.ts';
import { unitSystemPreference } from '../core/preferences.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { selectTeam, selectUser } from '../core/sessionSelectors.ts';
import { selectStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

/** Android's print view drops a page of over about 15 MB. */
const MAX_PAGE_LENGTH = 14_000_000;

function readDocumentContext(state: RootState, propertyId: string): DocumentContext {
  return {
    propertyName: selectRecord(state, 'property', propertyId)?.name ?? '',
    teamName: selectTeam(state)?.name ?? '',
    compartments: selectLabeledCompartments(state, propertyId),
    unitSystem: selectStoredValue(state, unitSystemPreference),
    printedAt: selectCurrentTime(state).toISOString(),
  };
}

/** Shares the page that `render` returns, as a PDF in the property's document language. */
export function shareDocument(
  propertyId: string,
  render: (context: DocumentContext) => { title: string; page: string },
): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const context = readDocumentContext(getState(), propertyId);
    const { title, page } = runInLanguage(selectDocumentLanguage(getState(), propertyId), () => render(context));
    if (page.length > MAX_PAGE_LENGTH) throw new RuleError('documentTooLarge', t('device:errors.documentTooLarge'));
    await services.documents.sharePdf(page, createFileName(`${title} ${context.propertyName}`, 'pdf'));
  };
}

/** Resolves to the offer to print. One that was sent without a snapshot is saved with the snapshot that is printed first. */
function freezeOffer(proposalId: string): AppThunk<Promise<Offer>> {
  return async (dispatch, getState) => {
    const offer = selectOfferById(getState(), proposalId);
    if (offer.status !== 'draft' && !selectRecord(getState(), 'proposal', proposalId)?.snapshot) {
      await dispatch(saveRecords([{ entity: 'proposal', record: offer }], { kind: 'sideEffect' }));
    }
    return offer;
  };
}

export function shareProposal(proposalId: string): AppThunk {
  return async (dispatch) => {
    const offer = await dispatch(freezeOffer(proposalId));
    await dispatch(
      shareDocument(offer.propertyId, (context) => ({
        title: `${t('documents:proposal.title')} ${formatProposalReference(offer)}`,
        page: renderProposalDocument(offer, context),
      })),
    );
  };
}

export function shareSettlement(proposalId: string): AppThunk {
  return async (dispatch, getState) => {
    const offer = await dispatch(freezeOffer(proposalId));
    const settlement = calculateSettlement(offer, selectPlanLookup(getState(), offer.propertyId).getAction);
    await dispatch(
      shareDocument(offer.propertyId, (context) => ({
        title: `${t('documents:settlement.title')} ${formatProposalReference(offer)}`,
        page: renderSettlementDocument(offer, settlement, context),
      })),
    );
  };
}

export function shareForestPlan(propertyId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const property = selectRecord(state, 'property', propertyId);
    const details = {
      ownerName: property?.ownerName ?? '',
      registerNumber: property?.registerNumber ?? '',
      authorName: selectUser(state)?.displayName ?? '',
      currency: selectTeam(state)?.currency ?? DEFAULT_CURRENCY,
    };
    const compartments = sortByNumber(selectLabeledCompartments(state, propertyId));
    const outlook = calculateOutlook(
      { actions: selectActions(state, propertyId), compartments },
      selectCurrentTime(state),
    );
    return dispatch(
      shareDocument(propertyId, (context) => ({
        title: t('navigation:titles.ForestPlan'),
        page: renderForestPlanDocument(outlook, details, context),
      })),
    );
  };
}
