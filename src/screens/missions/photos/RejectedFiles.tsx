import type { ReactElement } from 'react';

import { formatCount, formatNumber } from '@latvus/domain/units/format.ts';

import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import type { RejectedFile } from '../../../services/missions/photoSelection.ts';

const MAX_LISTED_NAME_COUNT = 6;

/** One card for each reason. */
export function RejectedFiles({ files }: { files: readonly RejectedFile[] }): ReactElement[] {
  return [...new Set(files.map(({ message }) => message))].map((reason) => {
    const names = files.flatMap(({ name, message }) => (message === reason ? name : [])).sort();
    const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
    return (
      <Card key={reason} tone="error">
        <AppText variant="heading">{formatCount(names.length, 'photo')} rejected</AppText>
        <AppText>{reason}</AppText>
        <AppText variant="secondary">
          {names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')}
          {unlistedCount > 0 && ` and ${formatNumber(unlistedCount)} more`}
        </AppText>
      </Card>
    );
  });
}
