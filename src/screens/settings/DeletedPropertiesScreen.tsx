import type { ReactElement } from 'react';

import type { Property } from '@latvus/domain/records/property.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectDeletedProperties } from '../../store/records/recordSelectors.ts';
import { restoreRecord } from '../../store/records/recordThunks.ts';
import { selectMembers } from '../../store/core/sessionSelectors.ts';
import { formatDateTime } from '../../utils/formatDate.ts';

function DeletedPropertyCard({ property: { id, name, updatedAt, updatedBy } }: { property: Property }): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const editor = useAppSelector((state) => selectMembers(state).find((member) => member.id === updatedBy));

  async function restoreProperty(): Promise<void> {
    await dispatch(restoreRecord('property', id));
    showMessage(`${name} is back, with everything in it.`);
  }

  return (
    <ListCard
      icon="forest"
      tone="neutral"
      title={name}
      subtitle={`Deleted ${formatDateTime(updatedAt)}${editor ? ` by ${editor.displayName}` : ''}`}
    >
      <AppButton
        label="Restore"
        accessibilityLabel={`Restore ${name}`}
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
            title="No deleted properties"
            message="If someone deletes a property, you can restore it here with all the work done on it."
          />
        }
      />
    </Screen>
  );
}
