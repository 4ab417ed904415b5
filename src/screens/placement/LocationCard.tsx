import type { ReactElement } from 'react';

import { isAccuracyPoor } from '@latvus/domain/tracks/locationFix.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { Tone } from '../../theme/theme.ts';
import type { Placement } from '../../types/placement.ts';
import { describePosition } from './placementText.ts';

export function LocationCard({
  title,
  placement,
  tone,
}: {
  title: string;
  placement: Placement;
  tone: Tone;
}): ReactElement {
  const units = useUnits();
  return (
    <ListCard title={title} subtitle={describePosition(placement, units)} tone={tone} testID="record-location">
      {isAccuracyPoor(placement.accuracyM) && <InlineMessage tone="amber" message={t('damage:extent.poorAccuracy')} />}
    </ListCard>
  );
}
