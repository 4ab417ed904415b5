import { type ReactElement, useEffect, useState } from 'react';

import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import type { DamageType } from '@latvus/domain/records/damageRecord.ts';
import type { DamageSuggestion } from '@latvus/domain/records/damageSuggestion.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { SuggestionLayer } from '../../components/map/layers/SuggestionLayer.tsx';
import { useMap, useMapPress } from '../../hooks/map/useMap.ts';
import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { featureVisibilityPreference } from '../../store/core/preferences.ts';
import { defineTransientValue } from '../../store/core/storedValues.ts';
import {
  confirmReshapedSuggestion,
  confirmSuggestions,
  setSuggestionDismissed,
} from '../../store/damage/suggestionThunks.ts';
import type { AppThunk } from '../../store/core/storeTypes.ts';
import { selectDraft, selectEditedRecord } from '../../store/records/drafts.ts';
import { mapColors } from '../../theme/theme.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { findFeatureAt } from '../../utils/map/featureHitTest.ts';
import { getReshapeDraftKey, ReshapeTools } from '../placement/ReshapeTools.tsx';
import { listTypeOptions } from './damageLabels.ts';
import { useSuggestions } from './useSuggestions.ts';

const FIT_PADDING = { top: 110, bottom: 230, left: 32 };

const confirmedType = defineTransientValue<DamageType>('confirmedDamageType', 'storm');

function useFitSuggestions(suggestions: readonly DamageSuggestion[]): void {
  const map = useMap();
  const [bounds] = useState(() => mergeBounds(suggestions.map(({ geometry }) => calculateBounds(geometry))));
  useEffect(() => {
    if (bounds) map.fitBounds(bounds, FIT_PADDING);
  }, [map, bounds]);
}

function describeSources(suggestions: readonly DamageSuggestion[]): string {
  const times = suggestions.flatMap(({ earlierAt, laterAt }) => [earlierAt, laterAt]).sort();
  return t('damage:suggestions.sources', { earlier: formatDate(times[0]), later: formatDate(times[times.length - 1]) });
}

/** Shows the suggestion `recordId`, or without one all of them, to be confirmed, reshaped or dismissed. */
export function ReviewDamageMode({ propertyId, recordId = '', onExit }: MapModeProps): ReactElement {
  const map = useMap();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const { showMessage } = useFeedback();
  const [type, setType] = useStoredValue(confirmedType);
  const [visibility] = useStoredValue(featureVisibilityPreference);
  const draftKey = getReshapeDraftKey(recordId);
  const [isReshaping, setIsReshaping] = useState(() => selectDraft(store.getState(), draftKey) !== undefined);
  const edited = useAppSelector((state) => selectEditedRecord(state, 'damageSuggestion', recordId, draftKey));
  const { suggestions, summary, describeAmounts } = useSuggestions(propertyId);
  const index = suggestions.findIndex(({ id }) => id === recordId);
  const selected = index < 0 ? undefined : suggestions[index];
  const shown = selected ? [selected] : suggestions;
  const next = suggestions.at(index + 1) ?? suggestions.find((suggestion) => suggestion !== selected);
  const selectSuggestion = (id?: string): void => openMap({ propertyId, mode: 'reviewDamage', recordId: id });
  useFitSuggestions(shown);
  useMapPress((position) => {
    const markedRecords = suggestions.map((record) => ({ entity: 'damageSuggestion' as const, record }));
    const features = { compartments: [], markedRecords, outlinedActions: [] };
    if (!isReshaping) selectSuggestion(findFeatureAt(map.viewport.getValue(), position, features)?.record.id);
  });

  function finishStep(text: string, undo: AppThunk): void {
    selectSuggestion(selected && next?.id);
    showMessage(text, { label: t('common:undo'), onPress: () => dispatch(undo) });
  }

  async function confirmShown(): Promise<void> {
    finishStep(
      t('damage:suggestions.confirmed', { count: shown.length }),
      await dispatch(confirmSuggestions(shown, type)),
    );
  }

  async function dismissSelected(): Promise<void> {
    await dispatch(setSuggestionDismissed(recordId, true));
    finishStep(t('damage:suggestions.dismissed'), setSuggestionDismissed(recordId, false));
  }

  if (isReshaping && edited) {
    return (
      <ReshapeTools
        record={edited}
        saveLabel={t('damage:suggestions.confirm')}
        onSave={(geometry) => dispatch(confirmReshapedSuggestion(edited, type, geometry))}
        onSaved={(undo) => finishStep(t('damage:suggestions.confirmed', { count: 1 }), undo)}
        onCancel={() => setIsReshaping(false)}
      />
    );
  }
  if (suggestions.length === 0) {
    return (
      <MapResultCard title={t('damage:suggestions.reviewed')} onClose={() => onExit()}>
        <AppButton
          label={t('damage:suggestions.openList')}
          onPress={() => navigation.navigate('DamageList', { propertyId })}
        />
      </MapResultCard>
    );
  }
  return (
    <>
      {visibility.damage === false && <SuggestionLayer propertyId={propertyId} />}
      {selected && (
        <GeometryLayer
          id="selected-suggestion"
          data={selected.geometry}
          color={mapColors.selection}
          casingColor={mapColors.darkCasing}
        />
      )}
      <MapResultCard
        title={selected ? `${index + 1}/${suggestions.length} · ${describeAmounts(shown)}` : summary}
        message={describeSources(shown)}
        tone="warning"
        onClose={() => onExit()}
      >
        <FilterChips label={t('common:type')} options={listTypeOptions()} value={type} onChange={setType} />
      </MapResultCard>
      <MapToolbar>
        {selected && (
          <>
            <ToolButton
              icon="select-group"
              label={t('damage:suggestions.showAll')}
              onPress={() => selectSuggestion()}
            />
            <ToolButton icon="cancel" label={t('damage:suggestions.dismiss')} onPress={dismissSelected} />
            <ToolButton
              icon="vector-square-edit"
              label={t('map:modes.relocate')}
              onPress={() => setIsReshaping(true)}
            />
          </>
        )}
        <ToolButton
          icon="arrow-right"
          label={selected ? t('common:next') : t('damage:suggestions.oneByOne')}
          isDisabled={!next}
          onPress={() => selectSuggestion(next?.id)}
        />
        <ToolButton
          isPrimary
          icon={selected ? 'check' : 'check-all'}
          label={selected ? t('damage:suggestions.confirm') : t('damage:suggestions.confirmAll')}
          onPress={confirmShown}
        />
      </MapToolbar>
    </>
  );
}
