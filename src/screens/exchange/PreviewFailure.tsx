import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { t } from '../../i18n/i18n.ts';
import { getErrorMessage } from '../../services/api/getErrorMessage.ts';
import { isTransientError } from '../../services/api/retryPolicy.ts';

interface PreviewFailureProps {
  fileName: string;
  error: unknown;
  onRetry: () => void;
  onChooseFile: () => Promise<void>;
}

export function PreviewFailure({ fileName, error, onRetry, onChooseFile }: PreviewFailureProps): ReactElement {
  const isTemporary = isTransientError(error);
  const footer = (
    <>
      {isTemporary && <AppButton label={t('common:tryAgain')} onPress={onRetry} />}
      <AppButton
        label={t('exchange:chooseAnotherFile')}
        variant={isTemporary ? 'secondary' : 'primary'}
        onPress={onChooseFile}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ListCard icon="file-alert-outline" tone="error" title={fileName} subtitle={t('exchange:progress.failed')}>
        <InlineMessage tone="error" message={getErrorMessage(error)} />
      </ListCard>
    </Screen>
  );
}
