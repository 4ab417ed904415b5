import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState.tsx';
import { Screen } from './Screen.tsx';

/** Replaces a screen whose record has been deleted. */
export function MissingRecord({ recordLabel }: { recordLabel: string }): ReactElement {
  return (
    <Screen>
      <EmptyState icon="delete-outline" title={`This ${recordLabel} was deleted`} message="Go back to continue." />
    </Screen>
  );
}
