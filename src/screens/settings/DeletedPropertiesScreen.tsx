import type { ReactElement } from 'react';

import type { Property } from '@latvus/domain/records/property.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectDeletedProperties } from '../../store/records/recordSelectors.ts';
import { restoreRecord } from '../../store/records/recordThunks.ts';
import { selectMembers } from '../../store/core/sessionSelectors.ts';
import { formatDateTime } from '../../utils/formatDate.ts';

function DeletedPropertyCard({ property: { id, name, updatedAt, updatedBy } }: { property: Property }): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const editor = useAppSelector((state) => selectMembers(state).find((member) => member.id === updatedBy));
  const time = formatDateTime(updatedAt);

  async function restoreProperty(): Promise<void> {
    await dispatch(restoreRecord('property', id));
    showMessage(t('properties:deleted.restored', { name }));
  }

  return (
    <ListCard
      icon="forest"
      tone="neutral"
      title={name}
      subtitle={
        editor
          ? t('properties:deleted.timeAndUser', { time, userName: editor.displayName })
          : t('properties:deleted.time', { time })
      }
    >
      <AppButton
        label={t('properties:deleted.restore')}
        accessibilityLabel={t('properties:deleted.restoreNamed', { name })}
        icon="delete-restore"
        variant="secondary"
        onPress={restoreProperty}
      />
    </ListCard>
  );
}

export function DeletedPropertiesScreen(): ReactElement {
  const properties = useAppSelector(selectDeletedProperties);
  return (
    <Screen isScrollable={false}>
      <CardList
        data={[...properties].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeletedPropertyCard property={item} />}
        emptyState={
          <EmptyState
            icon="delete-restore"
            title={t('properties:deleted.emptyTitle')}
            message={t('properties:deleted.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
