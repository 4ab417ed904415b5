import type { ReactElement } from 'react';

import { InlineMessage } from '../InlineMessage.tsx';

/** For a form whose draft has outlived its record. */
export function DeletionNotice(): ReactElement {
  return (
    <InlineMessage
      tone="amber"
      icon="delete-restore"
      message="This was deleted after you began to edit it. Saving restores it."
    />
  );
}
