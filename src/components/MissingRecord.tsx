import type { ReactElement } from 'react';

import { t } from '../i18n/i18n.ts';
import { EmptyState } from './EmptyState.tsx';
import { Screen } from './Screen.tsx';

/** Replaces a screen whose record has been deleted. */
export function MissingRecord({
  recordLabel,
}: {
  recordLabel: 'property' | 'compartment' | 'damage record' | 'action' | 'proposal' | 'flight';
}): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="delete-outline"
        title={t(`common:missingRecord.${recordLabel}`)}
        message={t('common:missingRecord.message')}
      />
    </Screen>
  );
}
