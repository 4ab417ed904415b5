import { useEffect } from 'react';

import { useFeedback } from '../hooks/useFeedback.ts';
import { useServices } from '../hooks/useServices.ts';
import { t } from '../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../store/core/hooks.ts';
import { sessionChanged } from '../store/core/sessionSlice.ts';

/** Asks a user whose session has expired to sign in when the network returns, without closing the open screen. */
export function useSignInReminder(): void {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const { showMessage } = useFeedback();
  const isDeferred = useAppSelector(({ session }) => session.phase === 'expired' && session.isSignInDeferred);

  useEffect(() => {
    if (!isDeferred) return undefined;
    let wasConnected = false;
    return network.addListener((isConnected) => {
      if (isConnected && !wasConnected) {
        const onPress = (): unknown => dispatch(sessionChanged({ isSignInDeferred: false }));
        showMessage(t('accounts:expired.title'), { label: t('accounts:expired.signInNow'), onPress });
      }
      wasConnected = isConnected;
    });
  }, [dispatch, network, showMessage, isDeferred]);
}
