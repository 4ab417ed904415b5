import type { ReactElement } from 'react';

import { AppButton } from '../components/AppButton.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { LoadingState } from '../components/LoadingState.tsx';
import { useLoadedProperties } from '../hooks/useLoadedProperties.ts';
import { t } from '../i18n/i18n.ts';
import { getErrorMessage } from '../services/api/getErrorMessage.ts';
import type { PropertyScope } from '../services/sync/state/propertyRetention.ts';

/** Mounts `children` when the records of `scope` are in the state, and keeps them there. */
export function PropertyGate({ scope, children }: { scope: PropertyScope; children: ReactElement }): ReactElement {
  const { isLoaded, error, retryLoad } = useLoadedProperties(scope);
  if (isLoaded) return children;
  if (!error) return <LoadingState label={t('navigation:loading')} />;
  return (
    <EmptyState icon="database-alert-outline" title={t('navigation:startup.failed')} message={getErrorMessage(error)}>
      <AppButton label={t('common:tryAgain')} onPress={retryLoad} />
    </EmptyState>
  );
}
