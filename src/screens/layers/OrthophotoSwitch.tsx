import type { ReactElement } from 'react';

import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { hiddenOrthophotosPreference } from '../../store/layers/layerSettings.ts';
import { selectRecords } from '../../store/records/recordSelectors.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import { formatLayerDate } from './layerText.ts';

export function OrthophotoSwitch({ layer: { id, name, acquiredAt } }: { layer: MapLayer }): ReactElement {
  const [hiddenIds, setHiddenIds] = useStoredValue(hiddenOrthophotosPreference);
  const qualityMessage = useAppSelector(
    (state) =>
      selectRecords(state, 'flightMission').find(({ orthophotoKey }) => orthophotoKey === id)?.processingReport
        ?.qualityMessage,
  );
  const isVisible = !hiddenIds.includes(id);
  return (
    <>
      <SwitchRow
        label={name}
        hint={acquiredAt ? `Flown ${formatLayerDate(acquiredAt)}` : undefined}
        value={isVisible}
        onChange={() => setHiddenIds((ids) => toggleItem(ids, id))}
      />
      {isVisible && qualityMessage ? <InlineMessage tone="amber" message={qualityMessage} /> : null}
    </>
  );
}
