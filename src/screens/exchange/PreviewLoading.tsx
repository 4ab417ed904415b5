import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { ProgressRow } from '../../components/ProgressRow.tsx';
import { Screen } from '../../components/Screen.tsx';
import type { PreviewProgress } from '../../store/importThunks.ts';

const PHASE_LABELS: Record<PreviewProgress['phase'], string> = {
  uploading: 'Sending the file…',
  reading: 'Reading the file…',
  checking: 'Checking the rows…',
};

interface PreviewLoadingProps {
  fileName: string;
  progress: PreviewProgress;
  onCancel: () => void;
}

export function PreviewLoading({ fileName, progress, onCancel }: PreviewLoadingProps): ReactElement {
  return (
    <Screen footer={<AppButton label="Cancel" variant="secondary" onPress={onCancel} />}>
      <ListCard icon="file-outline" title={fileName}>
        <ProgressRow label={PHASE_LABELS[progress.phase]} fraction={progress.fraction} />
      </ListCard>
    </Screen>
  );
}
