import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { t } from '../../../i18n/i18n.ts';
import type { RejectedFile } from '../../../services/missions/photoSelection.ts';

const MAX_LISTED_NAME_COUNT = 6;

/** One card for each reason. */
export function RejectedFiles({ files }: { files: readonly RejectedFile[] }): ReactElement[] {
  return [...new Set(files.map(({ message }) => message))].map((reason) => {
    const names = files.flatMap(({ name, message }) => (message === reason ? name : [])).sort();
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
    return (
      <Card key={reason} tone="error">
        <AppText variant="heading">{t('missions:import.rejectedCount', { count: names.length })}</AppText>
        <AppText>{reason}</AppText>
        <AppText variant="secondary">
          {unlistedCount > 0 ? t('missions:import.moreNames', { listedNames, unlistedCount }) : listedNames}
        </AppText>
      </Card>
    );
  });
}
