import type { ReactElement } from 'react';

import type { RecordByEntity } from '@latvus/domain/records/entities.ts';

import { AppText } from '../../components/AppText.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectMembers } from '../../store/core/sessionSelectors.ts';
import type { PlacedEntity } from '../../types/placement.ts';
import { describeAerialSources } from '../../utils/damageTexts.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { PhotoGrid } from '../photos/PhotoGrid.tsx';
import { describePosition } from './placementText.ts';

/** The end of a sheet: photos, note, position, time and author. */
export function ObservationDetails({ record }: { record: RecordByEntity[PlacedEntity | 'samplePlot'] }): ReactElement {
  const { geometry, accuracyM } = record;
  const units = useUnits();
  const author = useAppSelector((state) => selectMembers(state).find((member) => member.id === record.createdBy));
  const time = formatDateTime(record.observedAt);
  const groundText = author
    ? t('damage:observedBy', { time, name: author.displayName })
    : t('damage:observed', { time });
  const observationText = ('intactAt' in record ? describeAerialSources(record) : null) ?? groundText;
  return (
    <>
      <PhotoGrid photoKeys={record.photoKeys} />
      {record.note ? <AppText>{record.note}</AppText> : null}
      <AppText variant="secondary">
        {geometry ? `${describePosition({ geometry, accuracyM }, units)}\n${observationText}` : observationText}
      </AppText>
    </>
  );
}
