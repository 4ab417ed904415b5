import type { ReactElement } from 'react';

import type { PhotoGroup } from '@latvus/domain/flights/photoGroups.ts';

import { ListCard } from '../../../components/ListCard.tsx';
import { StatusPill } from '../../../components/StatusPill.tsx';
import { useUnits } from '../../../hooks/useUnits.ts';
import { t } from '../../../i18n/i18n.ts';
import { formatDateTime, formatTime } from '../../../utils/formatDate.ts';
import { formatDistance } from '../../../utils/map/scaleBar.ts';

interface PhotoGroupCardProps {
  group: PhotoGroup;
  isChecked: boolean;
  onPress: () => void;
}

export function PhotoGroupCard({ group: { photos, distanceM }, ...cardProps }: PhotoGroupCardProps): ReactElement {
  const { unitSystem } = useUnits();
  const [startedAt, endedAt] = [photos[0].takenAt, photos[photos.length - 1].takenAt];
  const tone = distanceM === null ? 'green' : 'warning';
  const location =
    distanceM === null
      ? t('missions:groups.near')
      : t('missions:groups.distant', { distance: formatDistance(distanceM, unitSystem) });
  return (
    <ListCard
      {...cardProps}
      testID="photo-group"
      tone={tone}
      title={t('common:photoCount', { count: photos.length })}
      subtitle={
        startedAt && endedAt ? `${formatDateTime(startedAt)}–${formatTime(endedAt)}` : t('missions:groups.undated')
      }
      pills={<StatusPill tone={tone} label={location} />}
    />
  );
}
