import type { ReactElement } from 'react';

import { t } from '../i18n/i18n.ts';
import { useAppSelector } from '../store/core/hooks.ts';
import { selectEditorName } from '../store/records/syncSelectors.ts';
import { InlineMessage } from './InlineMessage.tsx';

/** The lock hint: names the colleague who has the record open. It blocks nothing. */
export function EditingHint({ recordId }: { recordId: string }): ReactElement | null {
  const editorName = useAppSelector((state) => selectEditorName(state, recordId));
  return editorName ? (
    <InlineMessage tone="amber" icon="account-lock-outline" message={t('common:editingHint', { editorName })} />
  ) : null;
}
