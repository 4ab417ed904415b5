import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import type { AppThunk } from '../../store/core/storeTypes.ts';
import { saveDamageLocation } from '../../store/damage/damageThunks.ts';
import { saveMarkerLocation } from '../../store/markers/markerThunks.ts';
import { selectEditedRecord } from '../../store/records/drafts.ts';
import { selectSalvageIndex } from '../../store/damage/damageSelectors.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import type { PlacedEntity, RecordLocation } from '../../types/placement.ts';
import { MovePointTools } from './MovePointTools.tsx';
import { PLACEMENT_TARGETS } from './placementTargets.ts';
import { getReshapeDraftKey, ReshapeTools } from './ReshapeTools.tsx';

type PlacedRecord = EntityRecord<PlacedEntity>;

function RelocateTools({ placed, onExit }: { placed: PlacedRecord; onExit: () => void }): ReactElement {
  const { id, propertyId, geometry } = placed.record;
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const hasSalvage = useAppSelector((state) => selectSalvageIndex(state, propertyId).has(id));
  useEditingHint(placed.entity, id);

  function saveLocation(location: RecordLocation, changeId = placed.record.changeId): Promise<AppThunk> {
    const version = { changeId, deleted: false };
    return dispatch(
      placed.entity === 'damageRecord'
        ? saveDamageLocation({ ...placed.record, ...version }, location)
        : saveMarkerLocation({ ...placed.record, ...version }, location),
    );
  }

  function finishRelocation(undo: AppThunk): void {
    onExit();
    showMessage(hasSalvage ? t('damage:relocation.savedWithSalvage') : t('damage:relocation.saved'), {
      label: t('common:undo'),
      onPress: () => dispatch(undo),
    });
  }

  return geometry.type === 'Point' ? (
    <MovePointTools
      onMove={(coordinates, accuracyM) =>
        saveLocation({ geometry: { type: 'Point', coordinates }, accuracyM }).then(finishRelocation)
      }
      onCancel={onExit}
    />
  ) : (
    <ReshapeTools
      record={{ ...placed.record, geometry }}
      saveLabel={t('common:save')}
      onSave={(shape, baseChangeId) => saveLocation({ geometry: shape, accuracyM: null }, baseChangeId)}
      onSaved={finishRelocation}
      onCancel={onExit}
    />
  );
}

/** Moves or reshapes the saved damage record or site marker `recordId`. */
export function RelocateMode({ recordId = '', onExit }: MapModeProps): ReactElement {
  const placed = useAppSelector(
    (state) =>
      (Object.keys(PLACEMENT_TARGETS) as PlacedEntity[])
        .map((entity) => ({
          entity,
          record: selectEditedRecord(state, entity, recordId, getReshapeDraftKey(recordId)),
        }))
        .find((candidate): candidate is PlacedRecord => candidate.record !== undefined),
    shallowEqual,
  );
  return placed ? (
    <RelocateTools placed={placed} onExit={() => onExit(recordId)} />
  ) : (
    <MapResultCard title={t('damage:relocation.deleted')} onClose={() => onExit()} />
  );
}
