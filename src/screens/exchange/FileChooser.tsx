import type { ReactElement } from 'react';

import { MAX_COMPARTMENTS_PER_PROPERTY, MAX_IMPORT_MEBIBYTES } from '@latvus/domain/limits.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { usePressHandler } from '../../hooks/usePressHandler.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { LastImportCard } from './LastImportCard.tsx';

interface FileChooserProps {
  propertyId: string;
  onChooseFile: () => Promise<void>;
}

export function FileChooser({ propertyId, onChooseFile }: FileChooserProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { handlePress } = usePressHandler(onChooseFile);
  const handleCardPress = isOnline ? handlePress : undefined;
  const footer = (
    <>
      {!isOnline && <InlineMessage tone="amber" icon="cloud-off-outline" message={t('exchange:start.offline')} />}
      <AppButton
        label={t('exchange:start.chooseFile')}
        icon="folder-open-outline"
        isDisabled={!isOnline}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <LastImportCard propertyId={propertyId} />
      <EmptyState icon="file-import-outline" title={t('exchange:start.title')} message={t('exchange:start.message')} />
      <ListCard
        onPress={handleCardPress}
        icon="vector-polygon"
        title={t('exchange:start.boundaries')}
        subtitle={t('exchange:start.boundaryFormats')}
      />
      <ListCard
        onPress={handleCardPress}
        icon="pine-tree"
        title={t('exchange:start.forestCentre')}
        subtitle={t('exchange:start.forestCentreFormats')}
      />
      <ListCard
        onPress={handleCardPress}
        icon="table"
        tone="amber"
        title={t('exchange:start.spreadsheet')}
        subtitle={t('exchange:start.spreadsheetFormats')}
      />
      <AppText variant="secondary">
        {t('exchange:start.limits', { mebibytes: MAX_IMPORT_MEBIBYTES, compartments: MAX_COMPARTMENTS_PER_PROPERTY })}
      </AppText>
    </Screen>
  );
}
