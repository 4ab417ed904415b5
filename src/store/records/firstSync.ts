import { createConnectionError } from '../../services/api/ApiError.ts';
import { PULL_CURSOR_ID } from '../../services/storage/storageFormat.ts';
import { defineTransientValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectRecordVersion } from './recordSelectors.ts';

/** `partial` is a property that the user chose to open before all its records had arrived. */
type Availability = 'complete' | 'partial' | 'waiting';

const availabilityByPropertyId = defineTransientValue<Record<string, Availability | undefined>>(
  'propertyAvailability',
  {},
);

/** The share of the team's records that has arrived; null unless a first sync of several pages is under way. */
export function selectFirstSyncFraction({ data }: RootState): number | null {
  const { receivedCount = 0, remainingCount = 0 } = data.cursors.get(PULL_CURSOR_ID)?.progress ?? {};
  return remainingCount > 0 ? receivedCount / (receivedCount + remainingCount) : null;
}

function selectHasSynced({ data }: RootState): boolean {
  return Boolean(data.cursors.get(PULL_CURSOR_ID)?.lastSyncedAt);
}

export function selectAvailability(state: RootState, propertyId: string): Availability {
  if (selectHasSynced(state)) return 'complete';
  const isOnServer = Boolean(selectRecordVersion(state, 'property', propertyId)?.serverUpdatedAt);
  return selectStoredValue(state, availabilityByPropertyId)[propertyId] ?? (isOnServer ? 'waiting' : 'complete');
}

export function setAvailability(propertyId: string, availability: Availability): AppThunk {
  return setStoredValue(availabilityByPropertyId, (values) => ({ ...values, [propertyId]: availability }));
}

/** Fetches a waiting property. One that was created on this phone is marked too, so that it stays complete once sent. */
export function completeProperty(propertyId: string): AppThunk {
  return async (dispatch, getState, { session: { engine } }) => {
    const availability = selectAvailability(getState(), propertyId);
    if (selectHasSynced(getState()) || availability === 'partial') return;
    if (availability === 'waiting') {
      if (!engine) throw createConnectionError();
      await engine.pullProperty(propertyId);
    }
    await dispatch(setAvailability(propertyId, 'complete'));
  };
}
