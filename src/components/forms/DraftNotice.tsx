import type { ReactElement } from 'react';

import type { FormDraftControls } from '../../hooks/forms/useDraftForm.ts';
import { t } from '../../i18n/i18n.ts';
import { AppButton } from '../AppButton.tsx';
import { InlineMessage } from '../InlineMessage.tsx';

export function DraftNotice({ draft }: { draft: FormDraftControls }): ReactElement | null {
  if (!draft.isRestored) return null;
  return (
    <InlineMessage tone="information" icon="history" message={t('common:draftRestored')}>
      <AppButton label={t('common:discard')} variant="text" onPress={draft.discardChanges} />
    </InlineMessage>
  );
}
