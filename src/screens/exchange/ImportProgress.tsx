import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { ProgressRow } from '../../components/ProgressRow.tsx';
import { Screen } from '../../components/Screen.tsx';

interface ImportProgressProps {
  fileName: string;
  label: string;
  fraction: number;
  onCancel?: () => void;
}

export function ImportProgress({ fileName, label, fraction, onCancel }: ImportProgressProps): ReactElement {
  return (
    <Screen footer={onCancel && <AppButton label="Cancel" variant="secondary" onPress={onCancel} />}>
      <ListCard icon="file-outline" title={fileName}>
        <ProgressRow label={label} fraction={fraction} />
      </ListCard>
    </Screen>
  );
}
