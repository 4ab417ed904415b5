import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n.ts';
import { InlineMessage } from '../InlineMessage.tsx';

/** For a form whose draft has outlived its record. */
export function DeletionNotice(): ReactElement {
  return <InlineMessage tone="amber" icon="delete-restore" message={t('common:deletedWhileEditing')} />;
}
