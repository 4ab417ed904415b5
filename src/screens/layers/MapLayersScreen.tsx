import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { LoadingState } from '../../components/LoadingState.tsx';
import { Screen } from '../../components/Screen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectIsAdmin } from '../../store/core/sessionSelectors.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { LayerEntryCard } from './LayerEntryCard.tsx';
import { useLayerEntries, type LayerEntry } from './useLayerEntries.ts';
import { t } from '../../i18n/i18n.ts';

export function MapLayersScreen({ navigation }: ScreenProps<'MapLayers'>): ReactElement {
  const isAdmin = useAppSelector(selectIsAdmin);
  const isOnline = useAppSelector(selectIsOnline);
  const { entries, isLoading, errorMessage, reloadImports } = useLayerEntries(isOnline);
  const warning = isOnline ? errorMessage : t('layers:list.offline');

  const listSimilarIds = ({ latestImport }: LayerEntry): string[] =>
    latestImport?.question
      ? entries
          .filter((entry) => entry.latestImport?.question?.field === latestImport.question?.field)
          .map(({ id }) => id)
      : [];

  const footer = isAdmin ? (
    <>
      {warning !== null && <InlineMessage tone="warning" message={warning} />}
      <AppButton
        label={t('layers:addLayer')}
        icon="plus"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('LayerEditor', {})}
      />
    </>
  ) : (
    <InlineMessage tone="neutral" message={t('layers:list.adminOnly')} />
  );
  const emptyState = (
    <EmptyState icon="layers-outline" title={t('layers:list.emptyTitle')} message={t('layers:list.emptyMessage')} />
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        data={entries}
        renderItem={({ item }) => (
          <LayerEntryCard
            entry={item}
            canEdit={isAdmin && isOnline}
            similarIds={listSimilarIds(item)}
            onChanged={reloadImports}
          />
        )}
        keyExtractor={({ id }) => id}
        emptyState={isLoading ? <LoadingState label={t('layers:list.loading')} /> : emptyState}
      />
    </Screen>
  );
}
