import { useState } from 'react';

import { useAppSelector } from '../store/core/hooks.ts';
import { selectAccessToken } from '../store/core/sessionSelectors.ts';
import { selectIsOnline } from '../store/records/syncSelectors.ts';

/** Increases when requests that have failed may succeed: on reconnection, and with a new access token. */
export function useConnectionRevision(): number {
  const onlineToken = useAppSelector((state) => (selectIsOnline(state) ? selectAccessToken(state) : null));
  const [latest, setLatest] = useState({ onlineToken, revision: 0 });
  if (latest.onlineToken !== onlineToken) setLatest({ onlineToken, revision: latest.revision + (onlineToken ? 1 : 0) });
  return latest.revision;
}
