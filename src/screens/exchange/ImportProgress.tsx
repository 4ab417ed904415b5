import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { ProgressRow } from '../../components/ProgressRow.tsx';
import { Screen } from '../../components/Screen.tsx';
import { t } from '../../i18n/i18n.ts';

interface ImportProgressProps {
  fileName: string;
  label: string;
  fraction: number;
  onCancel?: () => void;
}

export function ImportProgress({ fileName, label, fraction, onCancel }: ImportProgressProps): ReactElement {
  return (
    <Screen footer={onCancel && <AppButton label={t('common:cancel')} variant="secondary" onPress={onCancel} />}>
      <ListCard icon="file-outline" title={fileName}>
        <ProgressRow label={label} fraction={fraction} />
      </ListCard>
    </Screen>
  );
}
