import { type ReactElement, useMemo, useState } from 'react';

import { findCompartmentAt } from '@latvus/domain/compartments/findCompartmentAt.ts';
import { createMergedCompartment } from '@latvus/domain/compartments/mergeCompartments.ts';
import { applyDisplayNumbers } from '@latvus/domain/compartments/numbering.ts';
import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { sumStandingVolumeM3 } from '@latvus/domain/timber/standingTimber.ts';
import type { UnknownVolumeRule } from '@latvus/domain/timber/mergeTimber.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';

import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { useClock } from '../../hooks/useClock.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useMapPress } from '../../hooks/map/useMap.ts';
import { type Units, useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { saveMergedCompartment } from '../../store/compartments/boundaryThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { mapColors } from '../../theme/theme.ts';
import { createFeatureCollection } from '../../utils/map/geoJson.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import { BoundaryToolCard } from './BoundaryToolCard.tsx';
import type { BoundaryToolProps } from './boundaryToolProps.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { selectActions } from '../../store/planning/planSelectors.ts';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';

function describeMerge(merged: Compartment, { formatQuantity }: Units): string {
  const { ageYears } = merged;
  const attributes = [
    formatQuantity(merged.areaHa, 'area'),
    merged.species && t(`records:species.${merged.species}`).toLowerCase(),
    ageYears !== null && t('compartments:yearCount', { count: ageYears }),
    merged.meanHeightM !== null && formatQuantity(merged.meanHeightM, 'length'),
    merged.volumeM3Ha !== null && formatQuantity(merged.volumeM3Ha, 'volumePerArea'),
    merged.isProtected && t('map:merge.protected'),
  ];
  return t('map:merge.result', { number: merged.number, attributes: attributes.filter(Boolean).join(', ') });
}

export function MergeTool({ compartment, compartments, onChangeTool, onExit }: BoundaryToolProps): ReactElement {
  const getDisplayNumber = useDisplayNumber();
  const dispatch = useAppDispatch();
  const clock = useClock();
  const navigation = useAppNavigation();
  const { propertyId } = compartment;
  const actions = useAppSelector((state) => selectActions(state, propertyId));
  const getTimber = useTimberLookup(propertyId);
  const units = useUnits();
  const { requestChoice } = useFeedback();
  const [otherIds, setOtherIds] = useState<string[]>([]);
  const parts = useMemo(
    () => [compartment, ...compartments.filter(({ id }) => otherIds.includes(id))],
    [compartment, compartments, otherIds],
  );
  const shapes = useMemo(() => createFeatureCollection(parts.map(({ geometry }) => ({ geometry }))), [parts]);
  const totalAreaHa = roundAreaHa(sumAreaM2(parts));
  const numberList = parts.map(getDisplayNumber).join(', ');

  useMapPress((position) => {
    const tappedId = findCompartmentAt(compartments, position)?.id;
    if (!tappedId || tappedId === compartment.id) return;
    setOtherIds(toggleItem(otherIds, tappedId));
  });

  async function saveMerge(): Promise<void> {
    const merged = createMergedCompartment(parts, actions, clock.now());
    const remaining = [merged, ...compartments.filter(({ id }) => parts.every((part) => part.id !== id))];
    const [result] = applyDisplayNumbers([merged], remaining);
    const unknownNumbers = parts.filter((part) => getTimber(part).volumeM3Ha === null).map(getDisplayNumber);
    const isVolumePartial = unknownNumbers.length > 0 && merged.volumeM3Ha !== null;
    const volume = units.formatQuantity(Math.round(sumStandingVolumeM3(parts, getTimber)), 'volume');
    const question = t('compartments:merge.question', { compartments: formatCompartmentNumbers(unknownNumbers) });
    const choice = await requestChoice<UnknownVolumeRule | 'enter'>({
      title: t('map:merge.confirmTitle', { numbers: numberList }),
      message: [describeMerge(result, units), ...(isVolumePartial ? [question] : [])].join('\n\n'),
      choices: isVolumePartial
        ? [
            { value: 'spread', label: t('compartments:merge.spread', { volume }) },
            { value: 'enter', label: t('compartments:merge.enter') },
            { value: 'unknown', label: t('compartments:merge.unknown') },
          ]
        : [{ value: 'spread', label: t('map:tools.merge') }],
    });
    if (choice === null) return;
    const compartmentId = await dispatch(saveMergedCompartment(parts, choice === 'enter' ? 'spread' : choice));
    onExit(compartmentId);
    if (choice === 'enter') navigation.navigate('CompartmentEditor', { propertyId, compartmentId });
  }

  return (
    <>
      <GeometryLayer
        id="merged-compartments"
        data={shapes}
        color={mapColors.selection}
        casingColor={mapColors.darkCasing}
        fillOpacity={0.35}
      />
      <BoundaryToolCard
        compartmentId={compartment.id}
        tool="merge"
        title={t('map:merge.title', { numbers: numberList, area: units.formatQuantity(totalAreaHa, 'area') })}
        message={t('map:merge.hint')}
        onChangeTool={onChangeTool}
        onClose={onExit}
      />
      <MapToolbar>
        <ToolButton
          isPrimary
          icon="vector-union"
          label={t('map:merge.submit')}
          isDisabled={parts.length < 2}
          onPress={saveMerge}
        />
      </MapToolbar>
    </>
  );
}
