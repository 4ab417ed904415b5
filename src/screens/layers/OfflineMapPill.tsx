import type { ReactElement } from 'react';

import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectOfflineMapStatus } from '../../store/layers/offlineMapSelectors.ts';
import { getOfflineStatusPill } from './layerText.ts';

export function OfflineMapPill({ propertyId }: { propertyId: string }): ReactElement | null {
  const status = useAppSelector((state) => selectOfflineMapStatus(state, propertyId));
  return status === 'none' ? null : <StatusPill {...getOfflineStatusPill(status)} />;
}
