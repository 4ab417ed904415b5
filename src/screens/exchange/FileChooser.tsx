import type { ReactElement } from 'react';

import { MAX_COMPARTMENTS_PER_PROPERTY, MAX_IMPORT_MEBIBYTES } from '@latvus/domain/limits.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { usePressHandler } from '../../hooks/usePressHandler.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';

export function FileChooser({ onChooseFile }: { onChooseFile: () => Promise<void> }): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { handlePress } = usePressHandler(onChooseFile);
  const handleCardPress = isOnline ? handlePress : undefined;
  const footer = (
    <>
      {!isOnline && (
        <InlineMessage
          tone="amber"
          icon="cloud-off-outline"
          message="You are offline. Importing needs a connection, but you can still draw compartments on the map."
        />
      )}
      <AppButton label="Choose file" icon="folder-open-outline" isDisabled={!isOnline} onPress={onChooseFile} />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon="file-import-outline"
        title="Bring in the forest plan"
        message="You check everything before it is saved. Importing a file again makes no duplicates."
      />
      <ListCard
        onPress={handleCardPress}
        icon="vector-polygon"
        title="Stand boundaries"
        subtitle="GeoJSON, zipped Shapefile, GeoPackage, KML or KMZ, in any coordinate system"
      />
      <ListCard
        onPress={handleCardPress}
        icon="pine-tree"
        title="Finnish Forest Centre data"
        subtitle="GeoPackage or standard XML, with the stand figures"
      />
      <ListCard
        onPress={handleCardPress}
        icon="table"
        tone="amber"
        title="Spreadsheet"
        subtitle="A CSV updates existing compartments by number"
      />
      <AppText variant="secondary">
        Up to {MAX_IMPORT_MEBIBYTES} MB and {formatNumber(MAX_COMPARTMENTS_PER_PROPERTY)} compartments.
      </AppText>
    </Screen>
  );
}
