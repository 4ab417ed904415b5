import type { ReactElement } from 'react';

import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';
import { getMissionLayerName } from '@latvus/domain/layers/missionLayerName.ts';
import { translateServerMessage } from '@latvus/domain/i18n/messages.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { hiddenLayersPreference } from '../../store/layers/layerSettings.ts';
import { selectRecords } from '../../store/records/recordSelectors.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import { formatLayerDate } from './layerText.ts';
import { t } from '../../i18n/i18n.ts';

export function LayerSwitch({ layer: { id, name, acquiredAt } }: { layer: MapLayer }): ReactElement {
  const [hiddenIds, setHiddenIds] = useStoredValue(hiddenLayersPreference);
  const mission = useAppSelector((state) =>
    selectRecords(state, 'flightMission').find(({ orthophotoKey }) => orthophotoKey === id),
  );
  const { qualityMessage, qualityDetail } = mission?.processingReport ?? {};
  const formatHint = (date: string): string => (mission ? t('layers:panel.flown', { date }) : date);
  const isVisible = !hiddenIds.includes(id);
  return (
    <>
      <SwitchRow
        label={mission ? getMissionLayerName(mission) : name}
        hint={acquiredAt ? formatHint(formatLayerDate(acquiredAt)) : undefined}
        value={isVisible}
        onChange={() => setHiddenIds((ids) => toggleItem(ids, id))}
      />
      {isVisible && qualityMessage ? (
        <InlineMessage tone="amber" message={translateServerMessage(qualityDetail, qualityMessage)} />
      ) : null}
    </>
  );
}
