import type { ReactElement } from 'react';

import { formatCount } from '@latvus/domain/units/format.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { selectDrafts } from '../../store/records/drafts.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { SyncStatusCard } from './SyncStatusCard.tsx';

export function SyncCard(): ReactElement {
  const navigation = useAppNavigation();
  const draftCount = useAppSelector((state) => selectDrafts(state).length);
  return (
    <>
      <SyncStatusCard onPress={() => navigation.navigate('Sync')} />
      {draftCount > 0 && (
        <ListCard
          icon="file-edit-outline"
          tone="amber"
          title={formatCount(draftCount, 'unfinished draft')}
          onPress={() => navigation.navigate('Drafts')}
        />
      )}
    </>
  );
}
