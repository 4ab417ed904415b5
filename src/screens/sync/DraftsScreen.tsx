import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import type { Draft } from '../../services/storage/storageFormat.ts';
import { deleteDraft, selectDrafts } from '../../store/records/drafts.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectRecordVersion } from '../../store/records/recordSelectors.ts';
import { colors } from '../../theme/theme.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

function DraftCard({ draft: { key, title, route, updatedAt } }: { draft: Draft }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const { propertyId = '' }: { propertyId?: string } = route.params ?? {};
  const property = useAppSelector((state) => selectRecordVersion(state, 'property', propertyId));

  async function confirmDiscard(): Promise<void> {
    const message = t('sync:drafts.discardMessage');
    const isConfirmed = await requestConfirmation({
      title: t('sync:drafts.discardTitle'),
      message,
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteDraft(key));
  }

  return (
    <ListCard
      testID="draft-card"
      icon="file-edit-outline"
      tone="amber"
      title={title}
      subtitle={joinDetails(property?.name, formatDateTime(updatedAt))}
      pills={property?.deleted && <StatusPill tone="neutral" label={t('sync:drafts.propertyDeleted')} />}
      onPress={() =>
        property?.deleted
          ? navigation.navigate('DeletedProperties')
          : navigation.dispatch(StackActions.replace(route.name, route.params))
      }
      trailing={
        <IconButton
          icon="delete-outline"
          label={t('sync:drafts.discardLabel', { title })}
          color={colors.error}
          onPress={confirmDiscard}
        />
      }
    />
  );
}

export function DraftsScreen(): ReactElement {
  const drafts = useAppSelector(selectDrafts);
  return (
    <Screen isScrollable={false}>
      <CardList
        data={drafts}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <DraftCard draft={item} />}
        header={drafts.length > 0 && <AppText variant="secondary">{t('sync:drafts.hint')}</AppText>}
        emptyState={
          <EmptyState
            icon="file-check-outline"
            title={t('sync:drafts.emptyTitle')}
            message={t('sync:drafts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
