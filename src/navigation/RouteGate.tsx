import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';

import { getOverwrittenRecord } from '../services/sync/queue/recordKeys.ts';
import { useAppSelector } from '../store/core/hooks.ts';
import type { RootState } from '../store/core/storeTypes.ts';
import { FirstSyncGate } from './FirstSyncGate.tsx';
import { PropertyGate } from './PropertyGate.tsx';
import type { StackParams } from './types.ts';

interface RouteGateProps {
  route: { name: string; params?: { propertyId?: string } };
  children: ReactElement;
}

const NOTICE_ROUTE_NAMES: string[] = ['Sync', 'OverwrittenVersion'] satisfies (keyof StackParams)[];

function selectRoutePropertyIds({ data }: RootState, { name, params }: RouteGateProps['route']): string[] {
  if (!NOTICE_ROUTE_NAMES.includes(name)) return params?.propertyId ? [params.propertyId] : [];
  return [
    ...new Set([...data.notices.values()].flatMap((notice) => getPropertyId(getOverwrittenRecord(notice)) ?? [])),
  ];
}

/** Wraps every screen of the stack, so that a screen finds the records of its `propertyId` parameter in the state. */
export function RouteGate({ route, children }: RouteGateProps): ReactElement {
  const propertyIds = useAppSelector((state) => selectRoutePropertyIds(state, route), shallowEqual);
  const propertyId = route.params?.propertyId;
  return (
    <PropertyGate scope={propertyIds}>
      {propertyId ? (
        <FirstSyncGate key={propertyId} propertyId={propertyId}>
          {children}
        </FirstSyncGate>
      ) : (
        children
      )}
    </PropertyGate>
  );
}
