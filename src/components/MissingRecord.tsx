import type { ReactElement } from 'react';

import type { EntityWith } from '@latvus/domain/records/entities.ts';

import { t } from '../i18n/i18n.ts';
import { EmptyState } from './EmptyState.tsx';
import { Screen } from './Screen.tsx';

/** Replaces a screen whose record has been deleted. */
export function MissingRecord({ entity }: { entity: 'property' | EntityWith<{ scope: 'property' }> }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="delete-outline"
        title={t(`common:missingRecord.${entity}`)}
        message={t('common:missingRecord.message')}
      />
    </Screen>
  );
}
