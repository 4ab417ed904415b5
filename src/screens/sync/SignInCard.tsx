import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { sessionChanged } from '../../store/core/sessionSlice.ts';
import { selectUnsentCount } from '../../store/records/syncSelectors.ts';

/** Replaces the sync status while the user works with an expired session. */
export function SignInCard(): ReactElement {
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsentCount);
  return (
    <ListCard
      testID="sync-card"
      icon="account-lock-outline"
      tone="warning"
      title={t('accounts:expired.title')}
      subtitle={count > 0 ? t('accounts:expired.unsent', { count }) : t('accounts:expired.message')}
    >
      <AppButton
        label={t('accounts:signIn.submit')}
        variant="secondary"
        onPress={() => dispatch(sessionChanged({ isSignInDeferred: false }))}
      />
    </ListCard>
  );
}
