import { filterDamage } from '@latvus/domain/damage/damageFilter.ts';
import { sortByDamageNumber } from '@latvus/domain/damage/damageNumbers.ts';
import { divideDamage } from '@latvus/domain/damage/damageTotals.ts';
import { DEFAULT_CURRENCY } from '@latvus/domain/api/accounts.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { t } from '../../i18n/i18n.ts';
import { type Claim, renderDamageReport } from '../../services/documents/damageReport.ts';
import { selectTeam, selectUser } from '../core/sessionSelectors.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { loadPhotoPath } from '../media/photoThunks.ts';
import { shareDocument } from '../planning/documentThunks.ts';
import { selectPriceList } from '../planning/planSelectors.ts';
import { selectPlanRecords } from '../planning/timberSelectors.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { selectDamageNumbers, selectDamageRecords, selectSalvageIndex } from './damageSelectors.ts';

const PHOTO_WIDTH_PX = 640;

/** Leaves the rest of the printable page length for the report's map and text. */
const MAX_PHOTOS_LENGTH = 10_000_000;

/** Every record's first photo precedes any second one, so that the limit leaves as few records as possible without. */
function listReportPhotoKeys(records: readonly DamageRecord[]): string[] {
  return records
    .flatMap(({ photoKeys }) => photoKeys.map((key, index) => ({ key, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ key }) => key);
}

/** Resolves to the number of photos left out: those past the limit, and those that could not be downloaded. */
export function shareDamageReport(propertyId: string, claim: Claim): AppThunk<Promise<{ omittedPhotoCount: number }>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const numbers = selectDamageNumbers(state, propertyId);
    const records = sortByDamageNumber(filterDamage(selectDamageRecords(state, propertyId), claim), numbers);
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
    const property = selectRecord(state, 'property', propertyId);
    const content = {
      claim,
      records,
      numbers,
      photoUris,
      parts: divideDamage(records, selectPlanRecords(getState(), propertyId)),
      salvageIndex: selectSalvageIndex(state, propertyId),
      priceList: selectPriceList(state),
      currency: selectTeam(state)?.currency ?? DEFAULT_CURRENCY,
      ownerName: property?.ownerName ?? '',
      registerNumber: property?.registerNumber ?? '',
      authorName: selectUser(state)?.displayName ?? '',
    };
    await dispatch(
      shareDocument(propertyId, (context) => ({
        title: t('documents:damage.title'),
        page: renderDamageReport({ ...context, ...content }),
      })),
    );
    return { omittedPhotoCount: photoKeys.filter((key) => !photoUris.has(key)).length };
  };
}
