import type { ReactElement } from 'react';

import { StatusPill } from '../../components/StatusPill.tsx';
import { getOfflineStatusPill } from './layerText.ts';
import { useOfflineMapStatus } from './useOfflineMapStatus.ts';

export function OfflineMapPill({ propertyId }: { propertyId: string }): ReactElement | null {
  const status = useOfflineMapStatus(propertyId);
  return status === 'none' ? null : <StatusPill {...getOfflineStatusPill(status)} />;
}
