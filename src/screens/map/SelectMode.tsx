import type { ReactElement } from 'react';

import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';

import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { CompartmentHighlight } from '../../components/map/layers/CompartmentHighlight.tsx';
import { useCompartmentPress } from '../../hooks/map/useCompartmentPress.ts';
import { useCompartments } from '../../hooks/useCompartments.ts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.ts';
import { useRequiredContext } from '../../hooks/useRequiredContext.ts';
import { useSelectedRecords } from '../../hooks/useSelectedRecords.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectActions } from '../../store/planning/planSelectors.ts';
import { mapColors } from '../../theme/theme.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { toggleSelected } from '../../utils/table/selection.ts';
import { ActionBulkTools } from '../actions/ActionBulkTools.tsx';
import { CompartmentBulkTools } from '../compartments/CompartmentBulkTools.tsx';
import { type MapSelection, MapSelectionContext } from './mapSelection.ts';

export function EntityChips({ selection }: { selection: MapSelection }): ReactElement {
  const options = createChipOptions({ compartment: t('actions:editor.compartments'), action: t('actions:title') });
  return (
    <FilterChips
      label={t('bulk:recordKind')}
      options={options}
      value={selection.entity}
      onChange={selection.setEntity}
    />
  );
}

/** A tap selects a compartment, or those of its open actions that pass the table's filters. */
export function SelectMode({ propertyId, onExit }: MapModeProps): ReactElement {
  const selection = useRequiredContext(MapSelectionContext, 'MapScreen');
  const { entity } = selection;
  const hasTable = useIsWideLayout();
  const actions = useAppSelector((state) => selectActions(state, propertyId));
  const { ids, compartmentIds, summary } = useSelectedRecords(entity, propertyId, selection.selectedIds);
  useCompartmentPress(propertyId, (compartment) =>
    toggleSelected(
      selection,
      entity === 'action'
        ? actions
            .filter((action) => isActionOpen(action) && action.compartmentIds.includes(compartment.id))
            .filter(({ id }) => selection.tableRef.current?.isActionListed(id) ?? true)
        : [compartment],
    ),
  );

  return (
    <>
      <CompartmentHighlight
        id="bulk-selection"
        compartments={useCompartments(compartmentIds)}
        color={mapColors.selection}
        casingColor={mapColors.darkCasing}
        fillOpacity={0.4}
      />
      <MapResultCard
        tone="amber"
        title={summary}
        message={ids.length === 0 ? t(`bulk:mapInstruction.${entity}`) : undefined}
        onClose={() => onExit()}
      >
        {!hasTable && <EntityChips selection={selection} />}
        {entity === 'action' ? (
          <ActionBulkTools ids={ids} />
        ) : (
          <CompartmentBulkTools propertyId={propertyId} ids={ids} />
        )}
      </MapResultCard>
    </>
  );
}
