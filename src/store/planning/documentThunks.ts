import { runInLanguage } from '@latvus/domain/i18n/i18n.ts';
import { formatProposalReference } from '@latvus/domain/proposals/proposalText.ts';
import { calculateSettlement } from '@latvus/domain/proposals/settlement.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../i18n/i18n.ts';
import { renderDamageReport } from '../../services/documents/damageReport.ts';
import type { DocumentContext } from '../../services/documents/documentLayout.ts';
import { renderProposalDocument } from '../../services/documents/proposalDocument.ts';
import { renderSettlementDocument } from '../../services/documents/settlementDocument.ts';
import { createFileName } from '../../utils/fileName.ts';
import { selectCurrentTime } from '../core/clockSelectors.ts';
import { selectDocumentLanguage } from '../core/language.ts';
import { loadPhotoPath } from '../media/photoThunks.ts';
import { selectOfferById } from './offerSelectors.ts';
import { selectLabeledCompartments, selectPlanLookup } from './planSelectors.ts';
import { unitSystemPreference } from '../core/preferences.ts';
import { selectPropertyRecords, selectRecord } from '../records/recordSelectors.ts';
import { selectTeam, selectUser } from '../core/sessionSelectors.ts';
import { selectStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

const PHOTO_WIDTH_PX = 640;

/** Android's print view drops a page of over about 15 MB. */
const MAX_PAGE_LENGTH = 14_000_000;
/** Leaves the rest of the page for the report's maps and text. */
const MAX_PHOTOS_LENGTH = 10_000_000;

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

export function shareProposal(proposalId: string): AppThunk {
  return async (dispatch, getState) => {
    const offer = selectOfferById(getState(), proposalId);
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
    const offer = selectOfferById(getState(), proposalId);
    const settlement = calculateSettlement(offer, selectPlanLookup(getState(), offer.propertyId).getAction);
    await dispatch(
      shareDocument(offer.propertyId, (context) => ({
        title: `${t('documents:settlement.title')} ${formatProposalReference(offer)}`,
        page: renderSettlementDocument(offer, settlement, context),
      })),
    );
  };
}

/** Every record's first photo precedes any second one, so that the limit leaves as few records as possible without. */
function listReportPhotoKeys(records: readonly DamageRecord[]): string[] {
  return records
    .flatMap(({ photoKeys }) => photoKeys.map((key, index) => ({ key, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ key }) => key);
}

/** Resolves to the number of photos left out: those past the limit, and those that could not be downloaded. */
export function shareDamageReport(propertyId: string): AppThunk<Promise<{ omittedPhotoCount: number }>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const records = [...selectPropertyRecords(state, 'damageRecord', propertyId)].sort(
      (first, second) => Date.parse(first.observedAt) - Date.parse(second.observedAt),
    );
    const photoKeys = listReportPhotoKeys(records);
    const photoUris = new Map<string, string>();
    let photosLength = 0;
    // Photos are decoded one at a time to bound memory.
    for (const key of photoKeys) {
      const uri = await dispatch(loadPhotoPath(key))
        .then((path) => services.files.readImageDataUri(path, PHOTO_WIDTH_PX))
        .catch(() => null);
      photosLength += uri?.length ?? 0;
      if (photosLength > MAX_PHOTOS_LENGTH) break;
      if (uri) photoUris.set(key, uri);
    }
    const ownerName = selectRecord(state, 'property', propertyId)?.ownerName ?? '';
    const authorName = selectUser(state)?.displayName ?? '';
    await dispatch(
      shareDocument(propertyId, (context) => ({
        title: t('documents:damage.title'),
        page: renderDamageReport({ ...context, records, photoUris, ownerName, authorName }),
      })),
    );
    return { omittedPhotoCount: photoKeys.filter((key) => !photoUris.has(key)).length };
  };
}
