import type { ReactElement } from 'react';

import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import { isAccuracyPoor } from '@latvus/domain/tracks/locationFix.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { t } from '../../i18n/i18n.ts';
import { useDamageLocation } from './useDamageLocation.ts';

export function DamageLocationCard({ damage }: { damage: DamageRecord }): ReactElement {
  const { extentText, positionText } = useDamageLocation(damage);
  return (
    <ListCard title={extentText} subtitle={positionText} tone="error" testID="damage-location">
      {isAccuracyPoor(damage.accuracyM) && <InlineMessage tone="amber" message={t('damage:extent.poorAccuracy')} />}
    </ListCard>
  );
}
