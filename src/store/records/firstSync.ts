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

export function selectAvailability(state: RootState, propertyId: string): Availability {
  if (state.data.cursors.get(PULL_CURSOR_ID)?.lastSyncedAt) return 'complete';
  const isOnServer = Boolean(selectRecordVersion(state, 'property', propertyId)?.serverUpdatedAt);
  return selectStoredValue(state, availabilityByPropertyId)[propertyId] ?? (isOnServer ? 'waiting' : 'complete');
}

export function setAvailability(propertyId: string, availability: Availability): AppThunk {
  return setStoredValue(availabilityByPropertyId, (values) => ({ ...values, [propertyId]: availability }));
}

/** Fetches the property's records, unless the first sync or an earlier call has. */
export function completeProperty(propertyId: string): AppThunk {
  return async (dispatch, getState, { session: { engine } }) => {
    if (getState().data.cursors.get(PULL_CURSOR_ID)?.lastSyncedAt) return;
    if (selectAvailability(getState(), propertyId) !== 'complete') {
      if (!engine) throw createConnectionError();
      await engine.pullProperty(propertyId);
    }
    await dispatch(setAvailability(propertyId, 'complete'));
  };
}
