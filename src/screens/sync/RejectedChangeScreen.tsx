import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { getChangedRecord, getRecordKey } from '../../services/sync/queue/recordKeys.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { RejectedGroupActions } from './RejectionActions.tsx';
import { VersionComparison } from './VersionComparison.tsx';

export function RejectedChangeScreen({ route, navigation }: ScreenProps<'RejectedChange'>): ReactElement | null {
  const isFocused = useIsFocused();
  const group = useAppSelector(({ data }) => data.groups.get(route.params.groupId));
  const ownVersions = useMemo(() => group?.changes.map(getChangedRecord) ?? [], [group]);
  const serverVersions = useAppSelector(
    ({ data }) =>
      ownVersions.flatMap(
        ({ entity, record }) => data.records.get(getRecordKey(entity, record.id)) ?? [],
      ) as RecordEdit[],
    shallowEqual,
  );

  // Fix, Retry and Discard all end the group.
  useEffect(() => {
    if (!group && isFocused) navigation.goBack();
  }, [group, isFocused, navigation]);

  if (!group?.rejectionMessage) return null;
  return (
    <Screen footer={<RejectedGroupActions groups={[group]} />}>
      <InlineMessage tone="error" message={group.rejectionMessage} />
      <VersionComparison ownVersions={ownVersions} currentVersions={serverVersions} />
    </Screen>
  );
}
